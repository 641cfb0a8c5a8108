import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { ActionError, FORECAST_LIFETIME_MS, type GeoPoint, type WeatherCache } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireService, type Context } from '../context';
import { readRecords } from '../database/readRecords';
import { createKeyedQueue } from '../database/runInQueue';
import { logFailure } from '../logFailure';

/** Longer than the source's timeout. */
const LEASE_MS = 10_000;
const POLL_INTERVAL_MS = 250;

/** Requests that queue up in one process share one refresh. */
const runInListingQueue = createKeyedQueue<{ refresh?: Promise<WeatherCache> }>(() => ({}));

function isFresh(context: Context, cache: WeatherCache, point: GeoPoint): boolean {
  return (
    isDeepStrictEqual(cache.point, point) &&
    context.clock.now() < cache.fetchedAt + FORECAST_LIFETIME_MS
  );
}

/** Returns a fresh forecast that another instance stored, or null once this one holds the lease. */
async function waitForCacheOrLease(
  context: Context,
  listingId: string,
  point: GeoPoint,
): Promise<WeatherCache | null> {
  const { weatherCaches, weatherLeases } = context.collections;
  for (;;) {
    const outcome = await context.db.runTransaction(async (transaction) => {
      const [cache, lease] = await readRecords(transaction, [
        weatherCaches.doc(listingId),
        weatherLeases.doc(listingId),
      ]);
      const now = context.clock.now();
      if (cache && isFresh(context, cache, point)) return cache;
      if (lease && now < lease.expiresAt) return 'busy';
      transaction.set(weatherLeases.doc(listingId), { expiresAt: now + LEASE_MS });
      return null;
    });
    if (outcome !== 'busy') return outcome;
    await sleep(POLL_INTERVAL_MS);
  }
}

async function refreshForecast(
  context: Context,
  listingId: string,
  point: GeoPoint,
): Promise<WeatherCache> {
  const source = requireService(context, 'forecasts');
  const storedCache = await waitForCacheOrLease(context, listingId, point);
  if (storedCache) return storedCache;
  try {
    const days = await source.fetchForecast(point);
    const cache = { listingId, point, days, credit: source.credit, fetchedAt: context.clock.now() };
    await context.collections.weatherCaches.doc(listingId).set(cache);
    return cache;
  } finally {
    await context.collections.weatherLeases.doc(listingId).delete();
  }
}

/** When the source fails, the previous forecast is returned with its own `fetchedAt`. */
export const getForecast: Handler<'planning.getForecast'> = async (
  context,
  { listingId },
  caller,
) => {
  const { listings, weatherCaches } = context.collections;
  const [listing, cache] = await readRecords(context.db, [
    listings.doc(listingId),
    weatherCaches.doc(listingId),
  ]);
  if (!listing || (listing.status !== 'published' && listing.operatorId !== caller.id))
    throw new ActionError('not_found');
  const point = {
    name: listing.placeName,
    lat: listing.lat,
    lon: listing.lon,
    altitudeM: listing.altitudeM,
  };
  if (cache && isFresh(context, cache, point)) return cache;

  try {
    return await runInListingQueue(
      listingId,
      (shared) => (shared.refresh ??= refreshForecast(context, listingId, point)),
    );
  } catch (error) {
    logFailure('forecasts.fetchForecast', error, { listingId });
    if (cache) return cache;
    throw new ActionError('forecast_unavailable');
  }
};
