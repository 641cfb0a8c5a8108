import {
  applyBookingEvent,
  creditBooking,
  isEventAllowed,
  type Booking,
  type Payment,
} from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import { addBookingNotice } from '../bookings/addBookingNotice';
import { canReviveBooking } from '../bookings/canReviveBooking';
import { commitBookingChange } from '../bookings/commitBookingChange';
import { saveBooking } from '../bookings/saveBooking';
import type { Context } from '../context';
import { createInvoice } from '../invoices/createInvoice';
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
  const booking = closeAttempt(storedBooking, payment);
  const share = { paymentId: payment.id, amountPaisa: payment.receivedPaisa };
  const credited = creditBooking(booking, share);
  const event = payment.kind === 'deposit' ? 'deposit_covered' : 'balance_covered';
  const now = context.clock.now();

  if (!(await isPaymentOwed(context, transaction, credited, payment))) {
    const refundedPaisa = booking.refundedPaisa + share.amountPaisa;
    saveBooking(context, transaction, { ...booking, refundedPaisa });
    recordRefund(context, transaction, booking, share, 'not_owed');
    addBookingNotice(
      context,
      transaction,
      booking,
      'traveller.payment_not_owed',
      share.amountPaisa,
    );
  } else if (isEventAllowed(credited, event, now)) {
    const { id, number, kind } = await createInvoice(context, transaction, credited, payment.kind);
    const invoiced = { ...credited, invoices: [...credited.invoices, { id, number, kind }] };
    commitBookingChange(context, transaction, applyBookingEvent(invoiced, event, now));
  } else {
    saveBooking(context, transaction, credited);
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
    saveBooking(context, transaction, booking);
  }
}
