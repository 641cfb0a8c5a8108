import { HOUR_MS, type EpochMs } from '../dates/durations';
import { addCalendarDays, toInstant, toNepalDate } from '../dates/nepalDate';
import type { Booking } from './records';

const REMINDER_DAYS_BEFORE = [3, 1, 0];
const REMINDER_TIME = '09:00';
const MIN_NOTICE_MS = 2 * HOUR_MS;

/** The first balance reminder after `now`, or null when none is left. */
export function getNextReminderTime({ status, payBy }: Booking, now: EpochMs): EpochMs | null {
  if (status !== 'confirmed') return null;
  const lastDay = toNepalDate(payBy - 1);
  const times = REMINDER_DAYS_BEFORE.map((dayCount) =>
    Math.min(toInstant(addCalendarDays(lastDay, -dayCount), REMINDER_TIME), payBy - MIN_NOTICE_MS),
  );
  return times.find((time) => time > now) ?? null;
}
