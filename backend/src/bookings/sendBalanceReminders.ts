import { getNextReminderTime } from '@goreto/core';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { sweepQuery } from '../database/sweepQuery';
import { addBookingNotice } from './addBookingNotice';

function sendReminder(context: Context, bookingId: string): Promise<void> {
  const reference = context.collections.bookings.doc(bookingId);
  return context.db.runTransaction(async (transaction) => {
    const booking = await requireRecord(reference, transaction);
    const now = context.clock.now();
    if (now < (booking.nextReminderAt ?? Infinity)) return;
    transaction.update(reference, { nextReminderAt: getNextReminderTime(booking, now) });
    if (now < booking.payBy)
      addBookingNotice(context, transaction, booking, 'traveller.balance_reminder');
  });
}

export async function sendBalanceReminders(context: Context): Promise<void> {
  const dueBookings = context.collections.bookings.where(
    'nextReminderAt',
    '<=',
    context.clock.now(),
  );
  await sweepQuery('sendBalanceReminders', dueBookings, ({ id }) => sendReminder(context, id));
}
