import { catalogue as englishCatalogue } from './en';
import { catalogue as nepaliCatalogue } from './ne';

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const LETTER_PATTERN = /[a-z]/i;
const DEVANAGARI_PATTERN = /\p{Script=Devanagari}/u;

/** Returns each string in `catalogue` with its dot-separated i18next key. */
function flattenCatalogue(catalogue: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(catalogue).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${name}`, value]]
      : flattenCatalogue(value, `${keyPrefix}${name}.`),
  );
}

/** Sorts each key's placeholders, because word order differs between the languages. */
function listPlaceholdersByKey(strings: Map<string, string>): Record<string, string[]> {
  return Object.fromEntries(
    [...strings].map(([key, text]) => [key, (text.match(PLACEHOLDER_PATTERN) ?? []).sort()]),
  );
}

function hasLettersOutsidePlaceholders(text: string): boolean {
  return LETTER_PATTERN.test(text.replace(PLACEHOLDER_PATTERN, ''));
}

const englishStrings = new Map(flattenCatalogue(englishCatalogue));
const nepaliStrings = new Map(flattenCatalogue(nepaliCatalogue));

test('English and Nepali have the same keys', () => {
  expect([...nepaliStrings.keys()].sort()).toEqual([...englishStrings.keys()].sort());
});

test('each Nepali string has the same placeholders as its English string', () => {
  expect(listPlaceholdersByKey(nepaliStrings)).toEqual(listPlaceholdersByKey(englishStrings));
});

test('each Nepali string contains Devanagari if its English has letters outside placeholders', () => {
  const untranslatedKeys = [...englishStrings]
    .filter(([, englishText]) => hasLettersOutsidePlaceholders(englishText))
    .map(([key]) => key)
    .filter((key) => !DEVANAGARI_PATTERN.test(nepaliStrings.get(key) ?? ''));

  expect(untranslatedKeys).toEqual([]);
});
