import { addCalendarDays, type NepalDate } from '@goreto/core';
import { createRandom } from '../sample/random';

const LAPSE_RATE_C_PER_M = 0.0058;
// January first.
const SEA_LEVEL_MEAN_C = [17, 19, 24, 28, 30, 31, 30, 30, 29, 27, 22, 18];
const WET_DAY_CHANCE = [0.25, 0.25, 0.25, 0.3, 0.45, 0.75, 0.9, 0.9, 0.6, 0.2, 0.1, 0.15];

function createDay(date: NepalDate, place: string, altitudeM: number): Record<string, number> {
  const random = createRandom(`${place} ${date}`);
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const meanC =
    (SEA_LEVEL_MEAN_C[monthIndex] ?? 0) - altitudeM * LAPSE_RATE_C_PER_M + random.between(-2, 2);
  const wetChance = WET_DAY_CHANCE[monthIndex] ?? 0;
  const isWet = random.between(0, 1) < wetChance;
  const wetCodes = meanC < 1 ? [71, 73, 85] : [51, 61, 63, 80, 95];
  const roundToTenth = (value: number): number => Math.round(value * 10) / 10;
  return {
    temperature_2m_max: roundToTenth(meanC + (isWet ? 3 : 6)),
    temperature_2m_min: roundToTenth(meanC - (isWet ? 3 : 6)),
    precipitation_sum: isWet ? roundToTenth(random.between(1, 30 * wetChance)) : 0,
    weather_code: random.pick(isWet ? wetCodes : [0, 0, 1, 2, 2, 3]),
  };
}

/** An Open-Meteo reply with invented weather that is plausible for the height and season. */
export function createForecastReply(query: Record<string, unknown>, today: NepalDate): object {
  const time = Array.from({ length: Number(query.forecast_days) }, (_, index) =>
    addCalendarDays(today, index),
  );
  const days = time.map((date) =>
    createDay(date, `${query.latitude},${query.longitude}`, Number(query.elevation)),
  );
  const series = String(query.daily)
    .split(',')
    .map((name) => [name, days.map((day) => day[name] ?? null)]);
  return {
    daily_units: { temperature_2m_max: '°C', temperature_2m_min: '°C', precipitation_sum: 'mm' },
    daily: { time, ...Object.fromEntries(series) },
  };
}
