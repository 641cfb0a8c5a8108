import type { Booking } from '@goreto/core';
import type { Context } from '../context';
import { sweepQuery } from '../database/sweepQuery';
import { assertNoFailures } from './assertNoFailures';
import { ERASED_TITLE } from './erasureRules';

const SWEEP_NAME = 'erase title copies';

async function retitleNotices(context: Context, { id, travellerId, trip }: Booking): Promise<void> {
  const { notices } = context.collections;
  const candidates = notices
    .where('userId', '==', travellerId)
    .where('link', 'in', [`bookings/${id}`, 'rewards']);
  const failureCount = await sweepQuery(SWEEP_NAME, candidates, async (notice) => {
    if (notice.values.title === trip.title)
      await notices.doc(notice.id).update({ 'values.title': ERASED_TITLE });
  });
  assertNoFailures(failureCount);
}

/** Deletes the listing's price alerts, and its notices of a lower price or of free seats. */
async function deleteAlerts(context: Context, listingId: string): Promise<void> {
  const { notices, priceAlerts } = context.collections;
  const link = `listings/${listingId}`;
  const noticeQueries = [
    notices.where('link', '==', link),
    notices.where('link', '>=', `${link}/`).where('link', '<', `${link}/\uf8ff`),
  ];
  for (const query of noticeQueries)
    assertNoFailures(await sweepQuery(SWEEP_NAME, query, ({ id }) => notices.doc(id).delete()));
  const alerts = priceAlerts.where('listingId', '==', listingId);
  assertNoFailures(await sweepQuery(SWEEP_NAME, alerts, ({ id }) => priceAlerts.doc(id).delete()));
}

/**
 * Erases an operator's listing titles from travellers' records that hold no `operatorId`. It matches
 * on each booking's title, so it must run before `ERASURE_RULES` replaces that.
 */
export async function eraseTitleCopies(context: Context, operatorId: string): Promise<void> {
  const bookings = context.collections.bookings.where('operatorId', '==', operatorId);
  const listings = context.collections.listings.where('operatorId', '==', operatorId);
  assertNoFailures(
    await sweepQuery(SWEEP_NAME, bookings, (booking) => retitleNotices(context, booking)),
  );
  assertNoFailures(await sweepQuery(SWEEP_NAME, listings, ({ id }) => deleteAlerts(context, id)));
}
