import { applyBookingEvent, isEventAllowed, TIMEOUT_EVENTS, type Booking } from '@goreto/core';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { sweepQuery } from '../database/sweepQuery';
import { lookUpPayment } from '../payments/lookUpPayment';
import { commitBookingChange } from './commitBookingChange';

async function applyDeadline(context: Context, { id, openPaymentId }: Booking): Promise<void> {
  const { bookings, payments } = context.collections;
  if (openPaymentId) await lookUpPayment(context, await requireRecord(payments.doc(openPaymentId)));

  await context.db.runTransaction(async (transaction) => {
    const booking = await requireRecord(bookings.doc(id), transaction);
    const event = TIMEOUT_EVENTS[booking.status];
    const now = context.clock.now();
    if (!event || !isEventAllowed(booking, event, now)) return;
    // A deposit is never forfeited while a payment that began in time is undecided.
    if (event === 'balance_overdue' && booking.openPaymentId) return;
    commitBookingChange(context, transaction, applyBookingEvent(booking, event, now));
  });
}

/** Expires holds, times out silent operators, cancels unpaid balances and completes trips. */
export async function applyDeadlines(context: Context): Promise<void> {
  const dueBookings = context.collections.bookings.where('deadlineAt', '<=', context.clock.now());
  await sweepQuery('applyDeadlines', dueBookings, (booking) => applyDeadline(context, booking));
}
