import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs this process's tasks for one key one at a time, sharing a state
 * while any are queued. Concurrent transactions on one document abort each other, so queuing
 * them is faster. Correctness must rest on the transaction alone.
 */
export function createKeyedQueue<State>(createState: () => State) {
  const queues = new Map<string, { mutex: Mutex; state: State }>();
  return async function runTask<Result>(
    key: string,
    task: (state: State) => Promise<Result>,
  ): Promise<Result> {
    const queue = queues.get(key) ?? { mutex: new Mutex(), state: createState() };
    queues.set(key, queue);
    try {
      return await queue.mutex.runExclusive(() => task(queue.state));
    } finally {
      if (!queue.mutex.isLocked()) queues.delete(key);
    }
  };
}

export const runInQueue = createKeyedQueue(() => undefined);
