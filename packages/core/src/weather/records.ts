import { HOUR_MS, type EpochMs } from '../dates/durations';
import type { NepalDate } from '../dates/nepalDate';
import { declareType } from '../declareType';
import type { GeoPoint } from '../places/regionCentres';

export const FORECAST_LIFETIME_MS = 3 * HOUR_MS;

/** A value that the source lacks is null, never 0. */
export interface ForecastDay {
  date: NepalDate;
  tMaxC: number | null;
  tMinC: number | null;
  precipMm: number | null;
  /** The WMO weather code. */
  code: number | null;
}

/** Keyed by listing id. */
export interface WeatherCache {
  listingId: string;
  fetchedAt: EpochMs;
  point: GeoPoint;
  credit: string;
  days: ForecastDay[];
}

export const weatherCollections = {
  weatherCaches: declareType<WeatherCache>(),
  /** Keyed by listing id. The holder fetches the forecast, and other instances wait for it. */
  weatherLeases: declareType<{ expiresAt: EpochMs }>(),
};
