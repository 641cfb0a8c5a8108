import type { BookingChange } from '@goreto/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { recordRefund } from '../payments/recordRefund';
import { updateVoucher } from '../rewards/vouchers';
import { addBookingNotice } from './addBookingNotice';
import { releaseHold } from './holdLimits';
import { saveBooking } from './saveBooking';

/** Writes a transition with all of its effects. Every change of status goes through here. */
export function commitBookingChange(
  context: Context,
  transaction: Transaction,
  change: BookingChange,
): void {
  const { after: booking, event, seatDelta, refundPaisa } = change;
  saveBooking(context, transaction, booking);
  if (seatDelta !== 0) {
    transaction.update(context.collections.departures.doc(booking.departureId), {
      seatsTaken: FieldValue.increment(seatDelta),
    });
  }
  releaseHold(context, transaction, change);
  updateVoucher(context, transaction, change);
  for (const share of change.refunds) {
    recordRefund(context, transaction, booking, share, event);
  }
  addBookingNotice(context, transaction, booking, `traveller.${event}`, refundPaisa);
  addBookingNotice(context, transaction, booking, `operator.${event}`, refundPaisa);
}
