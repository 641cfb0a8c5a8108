import type { i18n as I18n, ResourceLanguage } from 'i18next';
import type { Language } from '../accounts/records';
import { formatBikramSambat, formatBothCalendars } from '../dates/formatBikramSambat';
import {
  formatDate,
  formatDateTime,
  formatDateWithWeekday,
  formatDeadline,
  formatTime,
} from '../dates/formatDate';
import { formatNumber, formatRupees } from '../money/formatRupees';

/**
 * Initialises `instance` with the English catalogue and the formats that catalogues use, such as
 * `{{totalPaisa, money}}`. `deviceLocale` chooses the digit grouping for English.
 */
export function configureI18n(
  instance: I18n,
  english: ResourceLanguage,
  deviceLocale = 'en',
): void {
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Every consumer renders the result as plain text.
    interpolation: { escapeValue: false },
  });

  const getLocale = (language: Language): string => (language === 'en' ? deviceLocale : language);
  const formats: Record<string, (value: never, language: Language) => string> = {
    money: (amountPaisa, language) => formatRupees(amountPaisa, getLocale(language)),
    number: (value, language) => formatNumber(value, getLocale(language)),
    date: formatDate,
    weekdate: formatDateWithWeekday,
    bikramsambat: formatBikramSambat,
    bothcalendars: formatBothCalendars,
    time: formatTime,
    datetime: formatDateTime,
    deadline: formatDeadline,
  };
  for (const [name, format] of Object.entries(formats)) {
    instance.services.formatter?.add(name, (value, language) =>
      format(value as never, language as Language),
    );
  }
}
