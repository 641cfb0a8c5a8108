import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLexicon } from './grammar/lexicon';
import { MAX_SEARCH_TEXT_LENGTH, parseSearchText } from './parseSearchText';

function parseFilters(text) {
  const {
    unplacedWords: _words,
    hasForeignCurrency: _currency,
    ...filters
  } = parseSearchText(text);
  return filters;
}

// prettier-ignore
test.each([
  ['7-day trek under 60,000 with tea houses', { category: 'trek', minDays: 7, maxDays: 7, maxPricePaisa: 6_000_000, features: ['teahouse'] }],
  ['short trek under 30000', { category: 'trek', maxDays: 7, maxPricePaisa: 3_000_000 }],
  ['EBC in October for 2 people', { category: 'trek', region: 'everest', routeId: 'everest-base-camp', month: 10 }],
  ['पोखरामा ५ हजारसम्मको होटल', { category: 'hotel', region: 'pokhara', maxPricePaisa: 500_000 }],
  ['5 din ko sajilo trek', { category: 'trek', minDays: 5, maxDays: 5, difficulty: 'easy' }],
  ['trek, not too hard and not Everest', { category: 'trek', excludedDifficulty: 'hard', excludedRegion: 'everest' }],
  ['trek from Kathmandu to Langtang', { category: 'trek', region: 'langtang' }],
  ['hotel in Ghorepani', { category: 'hotel', region: 'annapurna' }],
  ['please show me something really nice', {}],
])('reads "%s"', (text, expected) => {
  expect(parseFilters(text)).toEqual(expected);
});

// prettier-ignore
test.each([
  ['60k', 60_000], ['1.5 lakh', 150_000], ['1.1L', 110_000], ['50 hajar', 50_000], ['my budget is 40000', 40_000],
  ['forty five thousand', 45_000], ['one and a half lakh', 150_000], ['1 lakh 20 thousand', 120_000],
  ['Rs.25,000/-', 25_000], ['30-50k', 50_000], ['between 20000 and 35000', 35_000], ['under 2027', 2027],
  ['I don’t want to spend more than 1,20,000', 120_000], ['बजेट ५० हजार छ', 50_000], ['7 days max 50k', 50_000],
])('reads the budget in "%s"', (text, rupees) => {
  expect(parseSearchText(text).maxPricePaisa).toBe(rupees * 100);
});

// prettier-ignore
test.each([
  ['5-7 days', 5, 7], ['two weeks', 14, 14], ['I have 10 days', undefined, 10], ['10+ days', 10, undefined],
  ['trek of 4 nights', 5, 5], ['hotel for 4 nights', 4, 4], ['2n/3d tour', 3, 3], ['day hike', 1, 1],
  ['at least 5 days but under 9 days', 5, 9],
])('reads the length in "%s"', (text, minDays, maxDays) => {
  const parsed = parseSearchText(text);
  expect([parsed.minDays, parsed.maxDays]).toEqual([minDays, maxDays]);
});

// prettier-ignore
test.each([
  'for 4 people', 'group of 12', 'below 4000m', 'altitude under 4,500', 'in 2027', 'on 15 March', '2027-10-12',
  '12/10/2027', 'next week', '5 star', 'above 20000', 'under $500', 'budget 800 euros', 'under 30000 INR', '9841234567',
])('takes no price or length from "trek %s"', (text) => {
  const { maxPricePaisa, minDays, maxDays } = parseSearchText(`trek ${text}`);
  expect({ maxPricePaisa, minDays, maxDays }).toEqual({});
});

test.each([
  ['Anapurna', 'annapurna'],
  ['Gosainkunda', 'langtang'],
  ['pokahra', 'pokhara'],
  ['evrest', 'everest'],
])('finds the region of "%s"', (text, region) => {
  expect(parseSearchText(text).region).toBe(region);
});

test('any text up to the limit gives sane filters', () => {
  const word = fc.oneof(
    fc.constantFrom(...getLexicon().meaningsByPhrase.keys()),
    fc.nat().map(String),
    fc.string({ unit: 'binary' }),
  );
  const property = fc.property(fc.array(word, { maxLength: 80, size: 'max' }), (words) => {
    const { maxPricePaisa = 1, minDays = 1, maxDays = 1 } = parseSearchText(words.join(' '));
    expect(
      [maxPricePaisa, minDays, maxDays].every((value) => Number.isInteger(value) && value > 0),
    ).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each(['1,', '1 k ', 'not ', 'मा', 'under '])(
  'finishes on "%s" repeated past the limit',
  (unit) => {
    expect(parseSearchText(unit.repeat(MAX_SEARCH_TEXT_LENGTH * 100)).category).toBeUndefined();
  },
);
