import type { Departure } from '@goreto/core';
import type { Handler } from '../actions/types';
import { cancelBookings, queryLiveBookings } from '../bookings/cancelBooking';
import type { Context } from '../context';
import { sweepQuery } from '../database/sweepQuery';
import { requireOperatorRecord } from '../operators/requireOperatorRecord';
import { updateOpenDates } from './updateOpenDates';

async function refundDeparture(
  context: Context,
  { id, listingId, startDate, cancelReason }: Departure,
): Promise<void> {
  const bookings = queryLiveBookings(context, 'departureId', id);
  const failureCount = await cancelBookings(
    context,
    bookings,
    'operator_cancelled',
    cancelReason ?? undefined,
  );
  await updateOpenDates(context, listingId, startDate);
  if (failureCount === 0)
    await context.collections.departures.doc(id).update({ isRefundPending: false });
}

export const cancelDeparture: Handler<'catalogue.cancelDeparture'> = async (
  context,
  input,
  user,
) => {
  const reference = context.collections.departures.doc(input.departureId);
  const departure = await requireOperatorRecord(reference, user.id);
  const changes = {
    status: 'cancelled',
    cancelReason: input.reason,
    isRefundPending: true,
  } as const;
  await reference.update(changes);
  await refundDeparture(context, { ...departure, ...changes });
};

/** Finishes the cancellations that a failure interrupted. */
export async function refundCancelledDepartures(context: Context): Promise<void> {
  const pending = context.collections.departures.where('isRefundPending', '==', true);
  await sweepQuery('refundCancelledDepartures', pending, (departure) =>
    refundDeparture(context, departure),
  );
}
