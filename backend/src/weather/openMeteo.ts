import type { ForecastDay } from '@goreto/core';
import * as z from 'zod';
import { fetchJson } from '../fetchJson';
import type { ForecastSource } from './ForecastSource';

const seriesSchema = z.array(z.number().nullable()).default([]);

/** Other units are refused, because a Fahrenheit value shown as Celsius would mislead. */
const replySchema = z.object({
  daily_units: z.object({
    temperature_2m_max: z.literal('°C').optional(),
    temperature_2m_min: z.literal('°C').optional(),
    precipitation_sum: z.literal('mm').optional(),
  }),
  daily: z.object({
    time: z.array(z.iso.date()).min(1),
    temperature_2m_max: seriesSchema,
    temperature_2m_min: seriesSchema,
    precipitation_sum: seriesSchema,
    weather_code: seriesSchema,
  }),
});

interface OpenMeteoOptions {
  /** The server's origin, before `/v1/forecast`. */
  baseUrl: string;
  apiKey?: string;
  credit?: string;
  timeoutMs?: number;
}

export function createOpenMeteoSource({
  baseUrl,
  apiKey,
  credit = 'Open-Meteo.com (CC BY 4.0)',
  timeoutMs = 8000,
}: OpenMeteoOptions): ForecastSource {
  return {
    credit,
    async fetchForecast({ lat, lon, altitudeM }): Promise<ForecastDay[]> {
      const query = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lon),
        elevation: String(altitudeM),
        timezone: 'Asia/Kathmandu',
        forecast_days: '7',
        daily: 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum',
        ...(apiKey && { apikey: apiKey }),
      });
      const { daily } = replySchema.parse(
        await fetchJson(`${baseUrl}/v1/forecast?${query}`, timeoutMs),
      );
      return daily.time.map((date, index) => ({
        date,
        tMaxC: daily.temperature_2m_max[index] ?? null,
        tMinC: daily.temperature_2m_min[index] ?? null,
        precipMm: daily.precipitation_sum[index] ?? null,
        code: daily.weather_code[index] ?? null,
      }));
    },
  };
}
