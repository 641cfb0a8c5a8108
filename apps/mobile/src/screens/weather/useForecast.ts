import { FORECAST_LIFETIME_MS, type WeatherCache } from '@goreto/core';
import { callAction } from '../../data/client';
import type { Resource } from '../../data/resource';
import { openSavedCopy } from '../../data/useSavedCopy';
import { useServerQuery } from '../../data/useServerQuery';
import { getServices } from '../../services';

/** Asks the server only when the phone's copy is over 3 hours old. */
export async function fetchForecast(listingId: string): Promise<WeatherCache> {
  const copy = openSavedCopy<WeatherCache>(['forecast', listingId]);
  const saved = copy.initial?.value;
  if (saved && getServices().clock.now() < saved.fetchedAt + FORECAST_LIFETIME_MS) return saved;
  const forecast = await callAction('planning.getForecast', { listingId });
  copy.save(forecast);
  return forecast;
}

export function useForecast(listingId: string): Resource<WeatherCache> {
  return useServerQuery(['forecast', listingId], () => fetchForecast(listingId));
}
