import type { EpochMs } from '../dates/durations';
import { addCalendarDays, getEndOfDay } from '../dates/nepalDate';
import type { Booking } from './records';

export const PROBLEM_WINDOW_DAYS = 3;

export function getProblemDeadline({ endDate }: Booking): EpochMs {
  return getEndOfDay(addCalendarDays(endDate, PROBLEM_WINDOW_DAYS));
}

/** A paid trip takes one report, from its start time until the deadline. */
export function canReportProblem(booking: Booking, now: EpochMs): boolean {
  const isPaid = booking.status === 'fully_paid' || booking.status === 'completed';
  return (
    isPaid && !booking.problemState && now >= booking.startAt && now < getProblemDeadline(booking)
  );
}
