import type { GoretoClient, Observer, Unsubscribe } from '@goreto/client';
import type { CollectionName, RecordOf } from '@goreto/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../services';
import { PAGE_SIZE, type ListResource, type Resource } from './resource';

/** Subscribes again when `key` changes, and keeps the old data until the new data arrives. */
export function useLiveQuery<Data>(
  key: string,
  subscribe: (client: GoretoClient, observer: Observer<Data>) => Unsubscribe,
): Resource<Data> {
  const { client } = useServices();
  const [data, setData] = useState<Data>();
  const [error, setError] = useState<Error | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  const startListener = useEffectEvent(() =>
    subscribe(client, {
      onData(latestData) {
        setData(latestData);
        setError(null);
      },
      onError: setError,
    }),
  );
  useEffect(() => startListener(), [key, retryCount]);

  function restartListener(): void {
    setError(null);
    setRetryCount(retryCount + 1);
    void client.reconnect();
  }
  return { data, error, retry: restartListener };
}

export function useLiveList<Item>(
  key: string,
  subscribe: (client: GoretoClient, maxCount: number, observer: Observer<Item[]>) => Unsubscribe,
): ListResource<Item> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const resource = useLiveQuery<Item[]>(`${key}/${maxCount}`, (client, observer) =>
    subscribe(client, maxCount, observer),
  );
  const isFull = resource.data?.length === maxCount;
  return { ...resource, loadMore: isFull ? () => setMaxCount(maxCount + PAGE_SIZE) : undefined };
}

export function useRecord<Name extends CollectionName>(
  name: Name,
  id: string,
): Resource<RecordOf<Name> | null> {
  return useLiveQuery(`${name}/${id}`, (client, observer) =>
    client.staff.watchRecord(name, id, observer),
  );
}
