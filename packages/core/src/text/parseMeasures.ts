import { toAsciiDigits } from './normalizeText';

const MAX_ALTITUDE_M = 8849;

/** Reads `3440`, `3,440 m` or `३४४०`. Feet and decimals give null, because they are ambiguous. */
export function parseAltitude(text: string): number | null {
  const [, digits] =
    /^(\d{1,4}|\d[, ]\d{3}) ?(?:m\.?|met(?:er|re)s?|मि\.?|मिटर)?$/i.exec(
      toAsciiDigits(text).trim(),
    ) ?? [];
  const altitudeM = Number(digits?.replace(/\D/g, ''));
  return altitudeM <= MAX_ALTITUDE_M ? altitudeM : null;
}

/** Reads decimal degrees such as `27.98`, `27,98` or `27.98° N`. */
export function parseDegrees(text: string): number | null {
  const [, number] = /^(-?\d{1,3}(?:[.,]\d+)?) ?°? ?[NE]?$/i.exec(toAsciiDigits(text).trim()) ?? [];
  return number ? Number(number.replace(',', '.')) : null;
}

/** Reads a whole number such as `12`, `1,500` or `१२`. */
export function parseCount(text: string): number | null {
  const digits = toAsciiDigits(text).trim();
  return /^(\d{1,7}|\d{1,3},\d{3})$/.test(digits) ? Number(digits.replace(',', '')) : null;
}
