import { collapseWhitespace, toAsciiDigits } from '../text/normalizeText';

const MAX_TEXT_LENGTH = 60;
const PAISA_EXPONENT = 2;

/** Powers of ten for the multiplier words that follow a number. */
export const MULTIPLIER_EXPONENTS: ReadonlyMap<string, number> = new Map([
  ...['k', 'thousand', 'hajar', 'hajaar', 'hazar', 'हजार'].map((word) => [word, 3] as const),
  ...['l', 'lakh', 'lakhs', 'lac', 'lacs', 'लाख'].map((word) => [word, 5] as const),
  ...['crore', 'karod', 'करोड'].map((word) => [word, 7] as const),
]);

const CURRENCY = '(?:npr|nrs|rs|rupees?|rupaiyan?|रुपैयाँ|रुपैया|रू|रु)[.:]?';
const AMOUNT_PATTERN = new RegExp(
  `^(?:${CURRENCY})? ?(\\d(?:[\\d, ]*\\d)?)(?:\\.(\\d+))? ?([^\\s\\d/]*?) ?(?:${CURRENCY})? ?(?:/[-=]?)?$`,
);
/** Ungrouped, grouped by thousands, or grouped by lakhs. `45,00` and `1,5` are ambiguous. */
const GROUPING_PATTERN = /^(?:\d+|\d{1,3}(?:[, ]\d{3})+|\d{1,2}(?:[, ]\d{2})+[, ]\d{3})$/;

/** Returns paisa, or null when `text` is not exactly one amount in rupees. */
export function parseRupees(text: string): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const normalized = collapseWhitespace(toAsciiDigits(text.normalize('NFKC'))).toLowerCase();
  const [, whole = '', fraction = '', multiplier = ''] =
    AMOUNT_PATTERN.exec(normalized.replace(/, /g, ',')) ?? [];
  const exponent = multiplier ? MULTIPLIER_EXPONENTS.get(multiplier) : 0;
  if (!GROUPING_PATTERN.test(whole) || exponent === undefined) return null;

  // Shifting the decimal point in the string avoids floating-point error.
  const fractionLength = exponent + PAISA_EXPONENT;
  if (fraction.length > fractionLength) return null;
  const amountPaisa = Number(whole.replace(/\D/g, '') + fraction.padEnd(fractionLength, '0'));
  return Number.isSafeInteger(amountPaisa) ? amountPaisa : null;
}
