import type { Language } from '../accounts/records';
import type { EpochMs } from './durations';
import { toLocalDate, toNepalDate, toNepalTime, type NepalDate, type NepalTime } from './nepalDate';

// date-fns has no Nepali locale, and Intl's output differs between Hermes, browsers and Node.
// prettier-ignore
const MONTH_NAMES: Record<Language, string[]> = {
  en: ['January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October', 'November', 'December'],
  ne: ['जनवरी', 'फेब्रुअरी', 'मार्च', 'अप्रिल', 'मे', 'जुन', 'जुलाई', 'अगस्ट', 'सेप्टेम्बर', 'अक्टोबर', 'नोभेम्बर', 'डिसेम्बर'],
};

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Sunday first. */
export const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  ne: ['आइत', 'सोम', 'मङ्गल', 'बुध', 'बिही', 'शुक्र', 'शनि'],
};

/** `month` is 1 for January. */
export function formatMonthName(month: number, language: Language = 'en'): string {
  return MONTH_NAMES[language][month - 1] ?? '';
}

export function formatShortMonthName(month: number, language: Language = 'en'): string {
  const name = formatMonthName(month, language);
  return language === 'en' ? name.slice(0, 3) : name;
}

/** `7 Feb 2027` */
export function formatDate(date: NepalDate, language: Language = 'en'): string {
  const localDate = toLocalDate(date);
  const monthName = formatShortMonthName(localDate.getMonth() + 1, language);
  return `${localDate.getDate()} ${monthName} ${localDate.getFullYear()}`;
}

/** `Sun, 7 Feb 2027` */
export function formatDateWithWeekday(date: NepalDate, language: Language = 'en'): string {
  return `${WEEKDAY_NAMES[language][toLocalDate(date).getDay()]}, ${formatDate(date, language)}`;
}

/** `6:30 am` in English; the 24-hour time in Nepali. */
export function formatTime(time: NepalTime, language: Language = 'en'): string {
  if (language !== 'en') return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** In Nepal time, whatever the device's zone. */
export function formatDateTime(instant: EpochMs, language: Language = 'en'): string {
  return `${formatDate(toNepalDate(instant), language)}, ${formatTime(toNepalTime(instant), language)}`;
}

/** Shows the last minute before `deadline`, so that midnight reads as the day that it ends. */
export function formatDeadline(deadline: EpochMs, language: Language = 'en'): string {
  return formatDateTime(deadline - 1, language);
}
