import {
  ActionError,
  countSeatsLeft,
  DAY_MS,
  findSaleError,
  getEndOfDay,
  getSavedItemId,
} from '@goreto/core';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { queryRecords, requireRecord } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { addNotice } from '../notices/addNotice';
import { consumeQuota } from '../security/quotas';

const JOIN_QUOTA = { name: 'waitlistJoins', limit: 30, windowMs: DAY_MS };
const BATCH_SIZE = 200;

/** Tells everyone whose party now fits. An entry is deleted with its notice, so each is told once. */
export async function notifyWaitlist(context: Context, departureId: string): Promise<void> {
  const { departures, listings, waitlistEntries } = context.collections;
  const departure = await requireRecord(departures.doc(departureId));
  if (countSeatsLeft(departure) === 0) return;
  const listing = await requireRecord(listings.doc(departure.listingId));
  if (findSaleError(listing, departure, 1, context.clock.now())) return;

  const fittingEntries = waitlistEntries
    .where('departureId', '==', departureId)
    .where('travellers', '<=', countSeatsLeft(departure));
  const notice = {
    key: 'account.seats_free',
    values: { title: listing.title, startDate: departure.startDate },
    link: `listings/${listing.id}/book?departureId=${departureId}`,
    topic: 'bookings',
  } as const;
  const notifiedCount = await runQueuedTransaction(
    context,
    `waitlist/${departureId}`,
    async (transaction) => {
      const entries = await queryRecords(fittingEntries.limit(BATCH_SIZE), transaction);
      for (const { id, userId } of entries) {
        transaction.delete(waitlistEntries.doc(id));
        addNotice(context, transaction, { ...notice, userId });
      }
      return entries.length;
    },
  );
  if (notifiedCount === BATCH_SIZE) await notifyWaitlist(context, departureId);
}

export const joinWaitlist: Handler<'bookings.joinWaitlist'> = async (
  context,
  { departureId, travellers },
  { id: userId },
) => {
  const { departures, listings, waitlistEntries } = context.collections;
  const departure = await requireRecord(departures.doc(departureId));
  const listing = await requireRecord(listings.doc(departure.listingId));
  const saleError = findSaleError(listing, departure, travellers, context.clock.now());
  if (saleError?.code !== 'sold_out') throw saleError ?? new ActionError('seats_available');

  await consumeQuota(context, JOIN_QUOTA, userId);
  const id = getSavedItemId(userId, departureId);
  await waitlistEntries.doc(id).set({
    id,
    userId,
    departureId,
    travellers,
    purgeAt: new Date(getEndOfDay(departure.startDate)),
  });
  // Seats may have come free between the check and the write.
  await notifyWaitlist(context, departureId);
};

export const leaveWaitlist: Handler<'bookings.leaveWaitlist'> = async (
  context,
  { departureId },
  caller,
) => {
  await context.collections.waitlistEntries.doc(getSavedItemId(caller.id, departureId)).delete();
};
