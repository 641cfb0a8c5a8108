import { LIVE_STATUSES, findSaleError, isEventAllowed, type Booking } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { readRecords } from '../database/readRecords';
import { findAvailableVoucher } from '../rewards/vouchers';

/** Whether an expired booking, with its late deposit credited, can take its seats back. */
export async function canReviveBooking(
  context: Context,
  transaction: Transaction,
  booking: Booking,
): Promise<boolean> {
  const { collections } = context;
  const now = context.clock.now();
  if (!isEventAllowed(booking, 'deposit_covered', now)) return false;

  const [listing, departure, operator, traveller] = await readRecords(transaction, [
    collections.listings.doc(booking.listingId),
    collections.departures.doc(booking.departureId),
    collections.operators.doc(booking.operatorId),
    collections.users.doc(booking.travellerId),
  ]);
  if (!listing || !departure || !traveller || operator?.kycStatus !== 'verified') return false;
  if (findSaleError(listing, departure, booking.travellers, now)) return false;

  const { voucherId } = booking;
  if (voucherId && !(await findAvailableVoucher(context, transaction, voucherId, traveller.id)))
    return false;

  const rebookings = await transaction.get(
    collections.bookings
      .where('travellerId', '==', booking.travellerId)
      .where('listingId', '==', booking.listingId)
      .where('status', 'in', LIVE_STATUSES)
      .where('createdAt', '>', booking.createdAt)
      .limit(1),
  );
  return rebookings.empty;
}
