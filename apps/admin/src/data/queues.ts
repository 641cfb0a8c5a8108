import type { RecordOf } from '@goreto/core';
import { useQueries } from '@tanstack/react-query';
import { usePathname } from 'next/navigation';
import { useEffect } from 'react';
import { useServices } from '../services';
import { refetchServerQueries, SERVER_KEY } from './queryClient';
import type { ListResource } from './resource';
import { useLiveList } from './useLiveQuery';

export const QUEUE_NAMES = [
  'operators',
  'reports',
  'deletionRequests',
  'problems',
  'refunds',
  'payments',
] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];
export type QueueCounts = Partial<Record<QueueName, number>>;

const COUNT_KEY = 'queueCount';

export function useQueue<Name extends QueueName>(name: Name): ListResource<RecordOf<Name>> {
  const queue = useLiveList<RecordOf<Name>>(name, (client, maxCount, observer) =>
    client.staff.watchQueue(name, maxCount, observer),
  );
  useEffect(() => {
    if (queue.data) refetchServerQueries(COUNT_KEY, name);
  }, [name, queue.data]);
  return queue;
}

/** A count is missing until it has loaded. */
export function useQueueCounts(): QueueCounts {
  const { client } = useServices();
  const results = useQueries({
    queries: QUEUE_NAMES.map((name) => ({
      queryKey: [SERVER_KEY, COUNT_KEY, name],
      queryFn: () => client.staff.countQueue(name),
    })),
  });
  return Object.fromEntries(QUEUE_NAMES.map((name, index) => [name, results[index]?.data]));
}

/** Firestore cannot listen to a count, so queues are recounted on navigation and on new work. */
export function useQueueRecounts(): void {
  const { client } = useServices();
  const pathname = usePathname();
  useEffect(() => refetchServerQueries(COUNT_KEY), [pathname]);
  useEffect(() => {
    const unsubscribers = QUEUE_NAMES.map((name) => {
      const recountQueue = (): void => refetchServerQueries(COUNT_KEY, name);
      return client.staff.watchQueueTail(name, { onData: recountQueue, onError: recountQueue });
    });
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [client]);
}
