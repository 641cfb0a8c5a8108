import type { BookingChange } from '@goreto/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { recordRefund } from '../payments/recordRefund';
import { releaseHold } from './holdLimits';

/** Writes a transition with all of its effects. Every change of status goes through here. */
export function commitBookingChange(
  context: Context,
  transaction: Transaction,
  change: BookingChange,
): void {
  const { after: booking, seatDelta } = change;
  transaction.set(context.collections.bookings.doc(booking.id), booking);
  if (seatDelta !== 0) {
    transaction.update(context.collections.departures.doc(booking.departureId), {
      seatsTaken: FieldValue.increment(seatDelta),
    });
  }
  releaseHold(context, transaction, change);
  for (const share of change.refunds) {
    recordRefund(context, transaction, booking, share, change.event);
  }
}
