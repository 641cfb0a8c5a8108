import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { HOUR_MS, MINUTE_MS, type EpochMs } from './durations';

/** A calendar date in Nepal, as `YYYY-MM-DD`. String order is date order. */
export type NepalDate = string;
/** A time of day in Nepal, as `HH:mm`. */
export type NepalTime = string;

/** Nepal has no daylight saving time, and Hermes has no named time zones. */
const NEPAL_OFFSET_MS = 5 * HOUR_MS + 45 * MINUTE_MS;

export function toNepalDate(instant: EpochMs): NepalDate {
  return new Date(instant + NEPAL_OFFSET_MS).toISOString().slice(0, 10);
}

export function toNepalTime(instant: EpochMs): NepalTime {
  return new Date(instant + NEPAL_OFFSET_MS).toISOString().slice(11, 16);
}

export function toInstant(date: NepalDate, time: NepalTime = '00:00'): EpochMs {
  return Date.parse(`${date}T${time}:00Z`) - NEPAL_OFFSET_MS;
}

/** The same calendar day in the device's zone, for date-fns and date pickers. */
export function toLocalDate(date: NepalDate): Date {
  return parseISO(date);
}

/** The calendar day that `localDate` shows in the device's zone. */
export function fromLocalDate(localDate: Date): NepalDate {
  return formatISO(localDate, { representation: 'date' });
}

/** The same time of day in the device's zone, for time pickers. */
export function toLocalTime(time: NepalTime): Date {
  return parseISO(`2000-01-01T${time}`);
}

export function fromLocalTime(localDate: Date): NepalTime {
  return formatISO(localDate, { representation: 'time' }).slice(0, 5);
}

export function addCalendarDays(date: NepalDate, dayCount: number): NepalDate {
  return fromLocalDate(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(from: NepalDate, to: NepalDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** The first instant after `date`; a deadline on `date` has passed from this instant on. */
export function getEndOfDay(date: NepalDate): EpochMs {
  return toInstant(addCalendarDays(date, 1));
}
