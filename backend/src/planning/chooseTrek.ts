import { addCalendarDays, countDaysBetween, type Listing, type NepalDate } from '@goreto/core';
import type { Context } from '../context';
import { listDatesOnSale } from '../listings/listDatesOnSale';

const MAX_CANDIDATES = 6;

export interface ChosenTrek {
  listing: Listing;
  dayNo: number;
  /** False when no departure fits the trip's dates, so the traveller must ask the operator. */
  hasDeparture: boolean;
}

interface TripWindow {
  startDate: NepalDate;
  dayCount: number;
  budgetPaisa: number;
}

async function placeTrek(
  context: Context,
  listing: Listing,
  { startDate, dayCount }: TripWindow,
): Promise<ChosenTrek> {
  const spareDayCount = dayCount - listing.days;
  const dates = (await listDatesOnSale(context, listing, startDate)).filter(
    (date) => date <= addCalendarDays(startDate, spareDayCount),
  );
  // A later date leaves the first day for arriving.
  const date = dates.find((candidate) => candidate > startDate) ?? dates[0];
  const dayOffset = date ? countDaysBetween(startDate, date) : Math.min(spareDayCount, 1);
  return { listing, dayNo: dayOffset + 1, hasDeparture: date !== undefined };
}

/** Prefers an affordable trek on a real departure, the longer the better; failing that, the cheapest. */
export async function chooseTrek(
  context: Context,
  treks: Listing[],
  window: TripWindow,
): Promise<ChosenTrek | null> {
  const fitting = treks.filter(({ days }) => days <= window.dayCount);
  const affordable = fitting.filter(({ pricePaisa }) => pricePaisa <= window.budgetPaisa);
  const candidates =
    affordable.length > 0
      ? affordable.sort((first, second) => second.days - first.days)
      : fitting.sort((first, second) => first.pricePaisa - second.pricePaisa);
  const placed = await Promise.all(
    candidates.slice(0, MAX_CANDIDATES).map((listing) => placeTrek(context, listing, window)),
  );
  return placed.find(({ hasDeparture }) => hasDeparture) ?? placed[0] ?? null;
}
