const NO_BREAK_SPACE = '\u00a0';
/** A space after the currency, or before a unit of time or height. */
const UNIT_PATTERN = /NPR \d|\d (?:[ap]?m\b|मि)/g;
/** Shorter text wraps only in a narrow cell, where it would otherwise break inside the number. */
const MIN_TEXT_LENGTH = 24;

/** Keeps "NPR 12,500", "11:48 am" and "500 m" each on one line of a sentence. For display only. */
export function insertNoBreakSpaces(text: string): string {
  if (text.length < MIN_TEXT_LENGTH) return text;
  return text.replace(UNIT_PATTERN, (match) => match.replace(' ', NO_BREAK_SPACE));
}
