import { queryLiveBookings } from '../bookings/cancelBooking';
import type { Context } from '../context';
import { calculateStatement } from '../ledger/getStatement';

/** Whether the user has a live booking, an undecided payment or problem, or money coming to them. */
export async function hasOpenBusiness(context: Context, userId: string): Promise<boolean> {
  const { payments, problems, refunds } = context.collections;
  const queries = [
    queryLiveBookings(context, 'travellerId', userId),
    queryLiveBookings(context, 'operatorId', userId),
    payments.where('travellerId', '==', userId).where('state', '==', 'initiated'),
    problems.where('travellerId', '==', userId).where('state', '==', 'open'),
    refunds.where('travellerId', '==', userId).where('state', 'in', ['pending', 'needs_person']),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.limit(1).get()));
  const { heldPaisa, owedPaisa } = await calculateStatement(context, userId);
  return snapshots.some((snapshot) => !snapshot.empty) || heldPaisa + owedPaisa > 0;
}
