const DEVANAGARI_ZERO = 0x0966;

/** `Number()`, `\d` and NFKC all ignore Devanagari digits, so they need an explicit mapping. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Lower-case words. `\p{M}` keeps Devanagari vowel signs inside their word. */
export function splitWords(text: string): string[] {
  const normalized = toAsciiDigits(text.normalize('NFKC')).toLowerCase();
  return normalized.match(/[\p{L}\p{M}\d]+/gu) ?? [];
}
