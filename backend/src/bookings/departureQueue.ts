import { Mutex } from 'async-mutex';

/** What earlier requests in the queue saw. A hint only: another instance may have changed it. */
export interface SeatHint {
  seatsLeft: number;
}

const queues = new Map<string, { mutex: Mutex; hint: SeatHint }>();

/**
 * Runs this process's requests for one departure one at a time. Concurrent transactions on one
 * document abort each other, so queuing is faster. Correctness rests on the transaction alone.
 */
export async function runInDepartureQueue<Result>(
  departureId: string,
  task: (hint: SeatHint) => Promise<Result>,
): Promise<Result> {
  const queue = queues.get(departureId) ?? { mutex: new Mutex(), hint: { seatsLeft: Infinity } };
  queues.set(departureId, queue);
  try {
    return await queue.mutex.runExclusive(() => task(queue.hint));
  } finally {
    if (!queue.mutex.isLocked()) queues.delete(departureId);
  }
}
