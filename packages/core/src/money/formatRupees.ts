export const PAISA_PER_RUPEE = 100;

/** Nepali in any region, and any language in India. English in Nepal groups by thousands. */
const LAKH_LOCALE_PATTERN = /^(ne|hi)\b|-IN\b/i;

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(locale: string): Intl.NumberFormat {
  const groupingLocale = LAKH_LOCALE_PATTERN.test(locale) ? 'en-IN' : 'en-US';
  const formatter = formatters.get(groupingLocale) ?? new Intl.NumberFormat(groupingLocale);
  formatters.set(groupingLocale, formatter);
  return formatter;
}

/** Always uses ASCII digits and commas, so that a displayed number can be typed back in. */
export function formatNumber(value: number, locale = 'en'): string {
  return getFormatter(locale).format(value);
}

/** `NPR 100,000`, or `NPR 1,00,000` in a lakh locale. Paisa appear only when not zero. */
export function formatRupees(amountPaisa: number, locale = 'en'): string {
  const absolutePaisa = Math.abs(amountPaisa);
  const rupees = formatNumber(Math.floor(absolutePaisa / PAISA_PER_RUPEE), locale);
  const paisa = absolutePaisa % PAISA_PER_RUPEE;
  const fraction = paisa === 0 ? '' : `.${String(paisa).padStart(2, '0')}`;
  return `${amountPaisa < 0 ? '-' : ''}NPR ${rupees}${fraction}`;
}

/** The amount as someone would type it into a field. */
export function formatRupeesForInput(amountPaisa: number): string {
  return formatRupees(amountPaisa).replace('NPR ', '');
}
