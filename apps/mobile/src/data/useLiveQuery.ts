import type { GoretoClient, Observer, Unsubscribe } from '@goreto/client';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { getServices } from '../services';
import { subscribeWithClient } from './client';
import type { ListResource, Resource, ResourceKey } from './resource';
import { useSavedCopy, type SavedCopy } from './useSavedCopy';

const FIRST_PAGE_SIZE = 20;

type Subscribe<Data> = (client: GoretoClient, observer: Observer<Data>) => Unsubscribe;
type LiveState<Data> = Omit<Resource<Data>, 'refresh'> & { source: SavedCopy<Data> };

function getSavedState<Data>(source: SavedCopy<Data>): LiveState<Data> {
  return { source, data: source.initial?.value, updatedAt: source.initial?.savedAt, error: null };
}

/**
 * Draws the offline copy at once, then follows a listener. A change of `revision` resubscribes
 * and keeps the current data on screen.
 */
export function useLiveQuery<Data>(
  key: ResourceKey,
  subscribe: Subscribe<Data>,
  revision = '',
): Resource<Data> {
  const source = useSavedCopy<Data>(key);
  const [state, setState] = useState(() => getSavedState(source));
  const [refreshCount, setRefreshCount] = useState(0);
  const subscribeLatest = useEffectEvent(subscribe);

  useEffect(() => {
    let previousData: Data | undefined;
    const observer: Observer<Data> = {
      onData(receivedData) {
        const data = replaceEqualDeep(previousData, receivedData);
        if (data !== previousData) source.save(data);
        previousData = data;
        setState({
          source,
          data,
          updatedAt: getServices().clock.now(),
          error: null,
          isFromServer: true,
        });
      },
      onError(error) {
        setState((current) => ({
          ...(current.source === source ? current : getSavedState(source)),
          error,
          isFromServer: false,
        }));
      },
    };
    return subscribeWithClient((client) => subscribeLatest(client, observer));
  }, [source, revision, refreshCount]);

  const currentState = state.source === source ? state : getSavedState(source);
  return { ...currentState, refresh: async () => setRefreshCount((count) => count + 1) };
}

/** A live list whose limit doubles on `loadMore`, which keeps total reads linear in its length. */
export function useLiveList<Item>(
  key: ResourceKey,
  subscribe: (client: GoretoClient, maxCount: number, observer: Observer<Item[]>) => Unsubscribe,
  revision = '',
): ListResource<Item> {
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
  const resource = useLiveQuery<Item[]>(
    key,
    (client, observer) => subscribe(client, maxCount, observer),
    `${revision}:${maxCount}`,
  );
  const hasMore = (resource.data?.length ?? 0) >= maxCount;
  return {
    ...resource,
    hasMore,
    loadMore() {
      if (hasMore) setMaxCount(maxCount * 2);
    },
  };
}

/** One live record. Nothing loads while `id` is missing. */
export function useLiveRecord<Data>(
  name: string,
  id: string | null | undefined,
  selectWatcher: (client: GoretoClient) => (id: string, observer: Observer<Data>) => Unsubscribe,
): Resource<Data> {
  return useLiveQuery<Data>([name, id], (client, observer) =>
    id ? selectWatcher(client)(id, observer) : () => undefined,
  );
}
