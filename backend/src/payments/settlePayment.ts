import {
  applyBookingEvent,
  creditBooking,
  isEventAllowed,
  type Booking,
  type Payment,
} from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import { canReviveBooking } from '../bookings/canReviveBooking';
import { commitBookingChange } from '../bookings/commitBookingChange';
import type { Context } from '../context';
import { recordRefund } from './recordRefund';

function closeAttempt(booking: Booking, payment: Payment): Booking {
  return booking.openPaymentId === payment.id ? { ...booking, openPaymentId: null } : booking;
}

/** Whether `credited`, the booking with `payment` added, may keep the money. */
async function isPaymentOwed(
  context: Context,
  transaction: Transaction,
  credited: Booking,
  payment: Payment,
): Promise<boolean> {
  if (payment.receivedPaisa !== payment.amountPaisa) return false;
  if (payment.kind === 'balance') {
    return credited.status === 'confirmed' && credited.paidPaisa <= credited.totalPaisa;
  }
  if (credited.paidPaisa > credited.depositPaisa) return false;
  return credited.status === 'pending_payment' || canReviveBooking(context, transaction, credited);
}

/** Credits the money to the booking, or refunds it when it is late, double or the wrong amount. */
export async function settleCompletedPayment(
  context: Context,
  transaction: Transaction,
  storedBooking: Booking,
  payment: Payment,
): Promise<void> {
  const reference = context.collections.bookings.doc(storedBooking.id);
  const booking = closeAttempt(storedBooking, payment);
  const share = { paymentId: payment.id, amountPaisa: payment.receivedPaisa };
  const credited = creditBooking(booking, share);
  const event = payment.kind === 'deposit' ? 'deposit_covered' : 'balance_covered';
  const now = context.clock.now();

  if (!(await isPaymentOwed(context, transaction, credited, payment))) {
    const refundedPaisa = booking.refundedPaisa + share.amountPaisa;
    transaction.set(reference, { ...booking, refundedPaisa });
    recordRefund(context, transaction, booking, share, 'not_owed');
  } else if (isEventAllowed(credited, event, now)) {
    commitBookingChange(context, transaction, applyBookingEvent(credited, event, now));
  } else {
    transaction.set(reference, credited);
  }
}

export function settleFailedPayment(
  context: Context,
  transaction: Transaction,
  storedBooking: Booking,
  payment: Payment,
): void {
  const booking = closeAttempt(storedBooking, payment);
  const now = context.clock.now();
  if (payment.providerRef && isEventAllowed(booking, 'payment_refused', now)) {
    commitBookingChange(context, transaction, applyBookingEvent(booking, 'payment_refused', now));
  } else {
    transaction.set(context.collections.bookings.doc(booking.id), booking);
  }
}
