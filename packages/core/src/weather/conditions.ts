import type { ForecastDay } from './records';

const HARD_FROST_C = -10;

const CODES_BY_CONDITION = {
  clear: [0, 1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  rain: [51, 53, 55, 61, 63, 65, 80, 81, 82],
  freezingRain: [56, 57, 66, 67],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

export type WeatherCondition = keyof typeof CODES_BY_CONDITION;

export function getCondition({ code }: ForecastDay): WeatherCondition | null {
  const conditions = Object.keys(CODES_BY_CONDITION) as WeatherCondition[];
  return (
    conditions.find((condition) => code !== null && CODES_BY_CONDITION[condition].includes(code)) ??
    null
  );
}

export function hasHardFrost({ tMinC }: ForecastDay): boolean {
  return tMinC !== null && tMinC <= HARD_FROST_C;
}
