import type { PointsEntry } from '@goreto/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';

export function getPointsEntryId(reason: PointsEntry['reason'], refId: string): string {
  return `${reason}_${refId}`;
}

/** The only writer of `pointsBalance`, which keeps it equal to the sum of the ledger. */
export function addPointsEntry(
  context: Context,
  transaction: Transaction,
  entry: Omit<PointsEntry, 'id' | 'createdAt'>,
): void {
  const id = getPointsEntryId(entry.reason, entry.refId);
  transaction.create(context.collections.pointsEntries.doc(id), {
    ...entry,
    id,
    createdAt: context.clock.now(),
  });
  transaction.update(context.collections.users.doc(entry.userId), {
    pointsBalance: FieldValue.increment(entry.delta),
  });
}
