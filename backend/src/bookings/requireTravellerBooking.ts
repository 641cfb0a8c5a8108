import { ActionError, type Booking } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';

/** Another traveller's booking is reported as missing, so that its existence stays private. */
export async function requireTravellerBooking(
  context: Context,
  transaction: Transaction,
  bookingId: string,
  travellerId: string,
): Promise<Booking> {
  const booking = await requireRecord(context.collections.bookings.doc(bookingId), transaction);
  if (booking.travellerId !== travellerId) throw new ActionError('not_found');
  return booking;
}
