import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { runInQueue } from './runInQueue';

/** A transaction on documents that many requests contend for, named by `contentionKey`. */
export function runQueuedTransaction<Result>(
  context: Context,
  contentionKey: string,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runInQueue(contentionKey, () => context.db.runTransaction(update));
}
