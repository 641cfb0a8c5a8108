import { HOUR_MS, type EpochMs } from '../dates/durations';
import { addCalendarDays, toInstant, type NepalDate } from '../dates/nepalDate';
import { ActionError } from '../errors';
import { isStay, type Departure, type Listing } from './records';

const SALES_CUTOFF_MS = 2 * HOUR_MS;

export function countSeatsLeft(departure: Departure): number {
  return Math.max(0, departure.capacity - departure.seatsTaken);
}

export function isOnSale(
  listing: Pick<Listing, 'startTime'>,
  departure: Departure,
  now: EpochMs,
): boolean {
  const salesCloseAt = toInstant(departure.startDate, listing.startTime) - SALES_CUTOFF_MS;
  return departure.status === 'open' && now < salesCloseAt;
}

/** The last day of a trip; for a stay, the check-out day. */
export function getEndDate(
  listing: Pick<Listing, 'category' | 'days'>,
  startDate: NepalDate,
): NepalDate {
  return addCalendarDays(startDate, isStay(listing.category) ? listing.days : listing.days - 1);
}

export function findSeatError(departure: Departure, travellers: number): ActionError | null {
  const seatsLeft = countSeatsLeft(departure);
  if (travellers <= seatsLeft) return null;
  return new ActionError('sold_out', {
    field: seatsLeft === 0 ? 'departureId' : 'travellers',
    values: { count: seatsLeft },
  });
}

/** Why `travellers` seats cannot be sold on `departure`, or null when they can. */
export function findSaleError(
  listing: Listing,
  departure: Departure,
  travellers: number,
  now: EpochMs,
): ActionError | null {
  if (listing.status !== 'published') return new ActionError('listing_unavailable');
  if (!isOnSale(listing, departure, now)) {
    return new ActionError('sales_closed', { field: 'departureId' });
  }
  return findSeatError(departure, travellers);
}

/** Each month's last open departure that has a seat left. */
export function listLastOpenDates(departures: Departure[]): NepalDate[] {
  const dates = departures
    .filter((departure) => departure.status === 'open' && countSeatsLeft(departure) > 0)
    .map(({ startDate }) => startDate)
    .sort();
  return [...new Map(dates.map((date) => [date.slice(0, 7), date])).values()];
}
