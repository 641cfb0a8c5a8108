import { cancelBookings, queryLiveBookings } from '../bookings/cancelBooking';
import type { Context } from '../context';
import { sweepQuery } from '../database/sweepQuery';

/** Brings the operator's listings and bookings in line with the latest decision. Resumable. */
export async function syncOperator(context: Context, operatorId: string): Promise<void> {
  const { listings, operators } = context.collections;
  const snapshot = await operators.doc(operatorId).get();
  const operator = snapshot.data();
  if (!operator?.isSyncPending) return;

  const ownListings = listings.where('operatorId', '==', operatorId);
  let failureCount: number;
  if (operator.kycStatus === 'verified') {
    failureCount = await sweepQuery('renameListings', ownListings, ({ id }) =>
      listings.doc(id).update({ operatorName: operator.businessName }),
    );
  } else {
    const published = ownListings.where('status', '==', 'published');
    failureCount = await sweepQuery('unpublishListings', published, ({ id }) =>
      listings.doc(id).update({ status: 'draft' }),
    );
    failureCount += await cancelBookings(
      context,
      queryLiveBookings(context, 'operatorId', operatorId),
      'admin_cancelled',
    );
  }
  if (failureCount > 0) return;

  await context.db.runTransaction(async (transaction) => {
    const latest = (await transaction.get(snapshot.ref)).data();
    // A decision made meanwhile needs a pass of its own.
    const isCurrent =
      latest?.kycStatus === operator.kycStatus && latest.businessName === operator.businessName;
    if (isCurrent) transaction.update(snapshot.ref, { isSyncPending: false });
  });
}

export async function syncOperators(context: Context): Promise<void> {
  const pending = context.collections.operators.where('isSyncPending', '==', true);
  await sweepQuery('syncOperators', pending, ({ id }) => syncOperator(context, id));
}
