import {
  ActionError,
  buildDeparture,
  countDaysBetween,
  DAY_MS,
  listSeriesDates,
  toNepalDate,
  type Departure,
} from '@goreto/core';
import type { Handler } from '../actions/types';
import { queryRecords } from '../database/readRecords';
import { requireOperatorRecord } from '../operators/requireOperatorRecord';
import { consumeQuota } from '../security/quotas';
import { queryDepartures, updateOpenDates } from './updateOpenDates';

const MAX_DAYS_AHEAD = 731;
/** One call touches up to 367 documents, and an operator needs no approval to make it. */
const SERIES_QUOTA = { name: 'departureSeries', limit: 200, windowMs: DAY_MS };

/** An archived or cancelled date can be added again once its bookings have been cancelled. */
function isInUse({ status, seatsTaken, isRefundPending }: Departure): boolean {
  return status === 'open' || status === 'closed' || seatsTaken > 0 || isRefundPending;
}

/** Skips the dates that already have a departure. */
export const addDepartures: Handler<'catalogue.addDepartures'> = async (context, input, user) => {
  const { listingId, fromDate } = input;
  const dates = listSeriesDates(input);
  const lastDate = dates.at(-1) ?? fromDate;
  const today = toNepalDate(context.clock.now());
  if (fromDate < today) throw new ActionError('date_in_past', { field: 'fromDate' });
  if (countDaysBetween(today, lastDate) > MAX_DAYS_AHEAD) throw new ActionError('date_too_far');
  const listing = await requireOperatorRecord(context.collections.listings.doc(listingId), user.id);
  await consumeQuota(context, SERIES_QUOTA, user.id);

  const addedCount = await context.db.runTransaction(async (transaction) => {
    const existing = await queryRecords(
      queryDepartures(context, listingId, fromDate, lastDate),
      transaction,
    );
    const usedDates = new Set(existing.filter(isInUse).map(({ startDate }) => startDate));
    const departures = dates
      .filter((date) => !usedDates.has(date))
      .map((date) => buildDeparture(listing, date, input.capacity));
    for (const departure of departures)
      transaction.set(context.collections.departures.doc(departure.id), departure);
    return departures.length;
  });
  await updateOpenDates(context, listingId, fromDate, lastDate);
  if (addedCount === 0) throw new ActionError('departure_exists', { field: 'fromDate' });
  return { addedCount };
};
