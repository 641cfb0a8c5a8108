import type { Booking, PaymentShare, Refund } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';

/** Records that money is owed back. The wallet is called later, outside any transaction. */
export function recordRefund(
  context: Context,
  transaction: Transaction,
  booking: Booking,
  share: PaymentShare,
  cause: Refund['cause'],
): void {
  const reference = context.collections.refunds.doc(share.paymentId);
  const now = context.clock.now();
  transaction.create(reference, {
    id: reference.id,
    bookingId: booking.id,
    travellerId: booking.travellerId,
    ...share,
    cause,
    state: 'pending',
    attemptCount: 0,
    nextAttemptAt: now,
    transferReference: null,
    createdAt: now,
  });
}
