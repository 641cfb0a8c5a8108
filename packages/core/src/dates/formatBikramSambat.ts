import { toBik } from 'bikram-sambat';
import type { Language } from '../accounts/records';
import { formatDateWithWeekday } from './formatDate';
import type { NepalDate } from './nepalDate';

// prettier-ignore
const MONTH_NAMES: Record<Language, string[]> = {
  en: ['Baisakh', 'Jestha', 'Asar', 'Shrawan', 'Bhadra', 'Asoj', 'Kartik', 'Mangsir', 'Poush', 'Magh', 'Falgun', 'Chaitra'],
  ne: ['वैशाख', 'जेठ', 'असार', 'साउन', 'भदौ', 'असोज', 'कात्तिक', 'मङ्सिर', 'पुस', 'माघ', 'फागुन', 'चैत'],
};

/** `24 Poush 2083`. For display only: published tables differ, so records hold Gregorian dates. */
export function formatBikramSambat(date: NepalDate, language: Language = 'en'): string {
  const { year, month, day } = toBik(date);
  return `${day} ${MONTH_NAMES[language][month - 1]} ${year}`;
}

/** `Fri, 8 Jan 2027 (24 Poush 2083)`. A line can break only before the bracket. */
export function formatBothCalendars(date: NepalDate, language: Language = 'en'): string {
  const bikramSambat = formatBikramSambat(date, language).replaceAll(' ', '\u00a0');
  return `${formatDateWithWeekday(date, language)} (${bikramSambat})`;
}
