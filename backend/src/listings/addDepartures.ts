import {
  ActionError,
  buildDeparture,
  countDaysBetween,
  listSeriesDates,
  toNepalDate,
  type Departure,
} from '@goreto/core';
import type { Handler } from '../actions/types';
import { queryRecords } from '../database/readRecords';
import { requireOperatorRecord } from '../operators/requireOperatorRecord';
import { queryDepartures, updateOpenDates } from './updateOpenDates';

const MAX_DAYS_AHEAD = 731;

/** An archived or cancelled date can be added again once its bookings have been cancelled. */
function isInUse({ status, seatsTaken }: Departure): boolean {
  return status === 'open' || status === 'closed' || seatsTaken > 0;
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
