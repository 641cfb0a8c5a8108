import { parseSearchText, toAsciiDigits, type User } from '@goreto/core';

/** A phone number has 9 or more digits. The lookaheads spare dates and price ranges. */
const PHONE_PATTERN = /(?<![\d-])(?!\d{4}-\d\d-\d\d|\d+000 ?-? ?\d+000\b)\+?\d(?:[ -]?\d){8,}/g;
const ADDRESS_PATTERN = /\S+@\S+|https?:\S+|www\.\S+/g;
const CURRENCY_AMOUNT_PATTERN =
  /(?:\b(?:npr|rs)|रु|रू)\.? ?\d[\d,]*(?:\.\d+)?(?: ?(?:k|lakh)\b)?|\d[\d,]*(?:\.\d+)? ?(?:(?:k|lakh|npr|rupees)\b|रुपैयाँ|हजार|लाख)|\d{1,3}(?:,\d{2,3})+(?![\d,]| ?(?:m\b|met|मि))/gi;

export function removeContactDetails(text: string): string {
  return toAsciiDigits(text).replace(PHONE_PATTERN, '…').replace(ADDRESS_PATTERN, '…');
}

/** Removes what would identify the user from text that they typed. */
export function anonymizeText(text: string, { name }: User): string {
  const nameWords = name.toLowerCase().split(' ');
  return removeContactDetails(text).replace(/[\p{L}\p{M}]+/gu, (word) =>
    nameWords.includes(word.toLowerCase()) ? '…' : word,
  );
}

/** Drops each sentence that has contact details, or a price that is not in `knownAmountsPaisa`. */
export function keepGroundedSentences(text: string, knownAmountsPaisa: number[]): string {
  const isKnownAmount = (amount: string): boolean =>
    knownAmountsPaisa.includes(parseSearchText(`under ${amount}`).maxPricePaisa ?? NaN);
  return toAsciiDigits(text)
    .split(/(?<=[.!?।])(?<!\b[Rr]s\.|रु\.)\s+/)
    .filter(
      (sentence) =>
        removeContactDetails(sentence) === sentence &&
        !parseSearchText(sentence).hasForeignCurrency,
    )
    .filter((sentence) => (sentence.match(CURRENCY_AMOUNT_PATTERN) ?? []).every(isKnownAmount))
    .join(' ')
    .trim();
}
