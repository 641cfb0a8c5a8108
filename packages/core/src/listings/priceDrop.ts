import { DAY_MS, type EpochMs } from '../dates/durations';
import type { Listing, PastPrice } from './records';

const PRICE_HISTORY_MS = 30 * DAY_MS;
const MAX_PAST_PRICES = 30;

function listRecentPrices({ pastPrices }: Listing, now: EpochMs): PastPrice[] {
  return pastPrices.filter(({ endedAt }) => endedAt > now - PRICE_HISTORY_MS);
}

/** The listing's past prices once it costs `newPricePaisa`. Only prices that were on sale count. */
export function recordPriceChange(
  listing: Listing,
  newPricePaisa: number,
  now: EpochMs,
): PastPrice[] {
  const { pricePaisa, status } = listing;
  const recentPrices = listRecentPrices(listing, now);
  if (status !== 'published' || pricePaisa === newPricePaisa) return recentPrices;
  // An older price that is not lower than this one can never be the lowest again.
  const lowerPrices = recentPrices.filter((pastPrice) => pastPrice.pricePaisa < pricePaisa);
  return [...lowerPrices, { pricePaisa, endedAt: now }].slice(0, MAX_PAST_PRICES);
}

/** The lowest price of the last 30 days, if today's is below it. Raising a price first fakes no drop. */
export function findPriceBeforeDrop(listing: Listing, now: EpochMs): number | null {
  const prices = listRecentPrices(listing, now).map(({ pricePaisa }) => pricePaisa);
  const lowestPaisa = Math.min(...prices);
  return prices.length > 0 && listing.pricePaisa < lowestPaisa ? lowestPaisa : null;
}
