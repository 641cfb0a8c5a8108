import { isEventAllowed } from '@goreto/core';
import { FieldPath, type DocumentData } from 'firebase-admin/firestore';
import { isMissingAccountError } from '../accounts/isMissingAccountError';
import { cancelBookings, queryLiveBookings } from '../bookings/cancelBooking';
import { changeBooking } from '../bookings/changeBooking';
import { queryMessages } from '../chat/threadQueries';
import type { Context } from '../context';
import { sweepQuery } from '../database/sweepQuery';
import { assertNoFailures } from './assertNoFailures';
import { eraseTitleCopies } from './eraseTitleCopies';
import { ERASURE_RULES } from './erasureRules';

/** Returns false when the request has been withdrawn or is already done. */
function beginErasure(context: Context, userId: string): Promise<boolean> {
  const reference = context.collections.deletionRequests.doc(userId);
  return context.db.runTransaction(async (transaction) => {
    const request = (await transaction.get(reference)).data();
    if (!request || request.state === 'done') return false;
    transaction.update(reference, { state: 'erasing', nextCheckAt: context.clock.now() });
    return true;
  });
}

/** Avoids `deleteUsers`, which allows one call a second and does not reject when a deletion fails. */
async function deleteAuthAccount({ auth }: Context, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!isMissingAccountError(error)) throw error;
  }
}

async function endLiveBookings(context: Context, userId: string): Promise<void> {
  assertNoFailures(
    await cancelBookings(
      context,
      queryLiveBookings(context, 'operatorId', userId),
      'operator_cancelled',
    ),
  );
  const event = 'traveller_cancelled';
  const failureCount = await sweepQuery(
    event,
    queryLiveBookings(context, 'travellerId', userId),
    async (booking) => {
      // A trip that has started runs to completion.
      if (isEventAllowed(booking, event, context.clock.now()))
        await changeBooking(context, { bookingId: booking.id, event });
    },
  );
  assertNoFailures(failureCount);
}

async function deleteMessages(context: Context, threadId: string): Promise<void> {
  const { messages } = context.collections;
  assertNoFailures(
    await sweepQuery('erase messages', queryMessages(context, threadId), (_message, id) =>
      messages.doc(id).delete(),
    ),
  );
}

async function applyRule(
  context: Context,
  userId: string,
  collectionName: string,
  { field, changes }: { field: string; changes: 'delete' | DocumentData },
): Promise<void> {
  const collection = context.db.collection(collectionName);
  const fieldPath = field === 'documentId' ? FieldPath.documentId() : field;
  const matches = collection
    .where(fieldPath, field.endsWith('Ids') ? 'array-contains' : '==', userId)
    .select();
  const failureCount = await sweepQuery(`erase ${collectionName}`, matches, async (_record, id) => {
    if (collectionName === 'threads') await deleteMessages(context, id);
    await (changes === 'delete' ? collection.doc(id).delete() : collection.doc(id).update(changes));
  });
  assertNoFailures(failureCount);
}

/** Carries out a deletion request. Every step can be repeated, and the sweep resumes after a failure. */
export async function eraseUser(context: Context, userId: string): Promise<boolean> {
  const { deletionRequests, operators, users } = context.collections;
  if (!(await beginErasure(context, userId))) return false;
  await deleteAuthAccount(context, userId);
  // Without these two records, no booking can be made by or with the user from here on.
  await Promise.all([users.doc(userId).delete(), operators.doc(userId).delete()]);
  await endLiveBookings(context, userId);
  await eraseTitleCopies(context, userId);

  for (const [collectionName, rules] of Object.entries(ERASURE_RULES)) {
    for (const rule of Array.isArray(rules) ? rules : [])
      await applyRule(context, userId, collectionName, rule);
  }
  await deletionRequests.doc(userId).update({ state: 'done', nextCheckAt: null });
  return true;
}
