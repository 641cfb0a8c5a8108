import type { ForecastDay, GeoPoint } from '@goreto/core';

export interface ForecastSource {
  /** Shown under every forecast. */
  credit: string;
  /** Seven Nepal calendar days from today. Rejects when the source fails. */
  fetchForecast(point: GeoPoint): Promise<ForecastDay[]>;
}
