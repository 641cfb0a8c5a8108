import { listLastOpenDates, type Departure, type NepalDate } from '@goreto/core';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { queryRecords, requireRecord } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';

export function queryDepartures(
  context: Context,
  listingId: string,
  fromDate: NepalDate,
  toDate: NepalDate,
): Query<Departure> {
  return context.collections.departures
    .where('listingId', '==', listingId)
    .where('startDate', '>=', fromDate)
    .where('startDate', '<=', toDate);
}

/** Recomputes the listing's `lastOpenDates` for the months from `fromDate` to `toDate`. */
export function updateOpenDates(
  context: Context,
  listingId: string,
  fromDate: NepalDate,
  toDate = fromDate,
): Promise<void> {
  const reference = context.collections.listings.doc(listingId);
  const [firstDate, lastDate] = [`${fromDate.slice(0, 7)}-01`, `${toDate.slice(0, 7)}-31`];
  return runQueuedTransaction(context, reference.path, async (transaction) => {
    const listing = await requireRecord(reference, transaction);
    // Read without locks, so that bookings never wait. A change of seats triggers another update.
    const departures = await queryRecords(queryDepartures(context, listingId, firstDate, lastDate));
    const otherDates = listing.lastOpenDates.filter((date) => date < firstDate || date > lastDate);
    const lastOpenDates = [...otherDates, ...listLastOpenDates(departures)].sort();
    if (lastOpenDates.join() !== listing.lastOpenDates.join())
      transaction.update(reference, { lastOpenDates });
  });
}
