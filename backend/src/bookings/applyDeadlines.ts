import { applyBookingEvent, isEventAllowed, type Booking } from '@goreto/core';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { sweepQuery } from '../database/sweepQuery';
import { lookUpPayment } from '../payments/lookUpPayment';
import { commitBookingChange } from './commitBookingChange';

async function expireHold(context: Context, { id, openPaymentId }: Booking): Promise<void> {
  const { bookings, payments } = context.collections;
  if (openPaymentId) await lookUpPayment(context, await requireRecord(payments.doc(openPaymentId)));

  await context.db.runTransaction(async (transaction) => {
    const booking = await requireRecord(bookings.doc(id), transaction);
    const now = context.clock.now();
    if (!isEventAllowed(booking, 'hold_expired', now)) return;
    commitBookingChange(context, transaction, applyBookingEvent(booking, 'hold_expired', now));
  });
}

export async function applyDeadlines(context: Context): Promise<void> {
  const dueBookings = context.collections.bookings.where('deadlineAt', '<=', context.clock.now());
  await sweepQuery('applyDeadlines', dueBookings, (booking) => expireHold(context, booking));
}
