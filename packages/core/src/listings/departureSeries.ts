import * as z from 'zod';
import { addCalendarDays, countDaysBetween, toLocalDate, type NepalDate } from '../dates/nepalDate';
import { dateField } from '../fields';

export const MAX_CAPACITY = 500;
const MAX_SERIES_DAYS = 366;

export const capacityField = z.int('capacity_out_of_range').min(0).max(MAX_CAPACITY);

export const departureSeriesSchema = z
  .object({
    repeat: z.enum(['once', 'daily', 'weekdays']),
    fromDate: dateField,
    /** Ignored when `repeat` is `once`. */
    toDate: dateField,
    /** 0 is Sunday. Used only when `repeat` is `weekdays`. */
    weekdays: z.array(z.int().min(0).max(6)).max(7),
    capacity: capacityField.min(1),
  })
  .superRefine(({ repeat, fromDate, toDate, weekdays }, context) => {
    if (repeat === 'once') return;
    const spanDays = countDaysBetween(fromDate, toDate);
    if (spanDays < 0)
      context.addIssue({ code: 'custom', path: ['toDate'], message: 'end_before_start' });
    if (spanDays > MAX_SERIES_DAYS)
      context.addIssue({ code: 'custom', path: ['toDate'], message: 'series_too_long' });
    if (repeat === 'weekdays' && weekdays.length === 0)
      context.addIssue({ code: 'custom', path: ['weekdays'], message: 'choose_one' });
  });

export function listSeriesDates({
  repeat,
  fromDate,
  toDate,
  weekdays,
}: z.output<typeof departureSeriesSchema>): NepalDate[] {
  if (repeat === 'once') return [fromDate];
  const dates = Array.from({ length: countDaysBetween(fromDate, toDate) + 1 }, (_, index) =>
    addCalendarDays(fromDate, index),
  );
  return dates.filter(
    (date) => repeat === 'daily' || weekdays.includes(toLocalDate(date).getDay()),
  );
}
