import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupees } from './formatRupees';
import { parseRupees } from './parseRupees';

// prettier-ignore
test.each([
  '45000', '45,000', 'Rs. 45,000/-', '४५०००', ' NPR  45 000 ', 'rs45000', '45k', '45 K', '0.45 lakh',
  'रु. ४५,०००', '45 hajar', '45000.00', '45,000 rupees', 'NRs 45, 000', '４５０００', '45\u00a0000',
])('parseRupees reads "%s" as NPR 45,000', (text) => {
  expect(parseRupees(text)).toBe(4_500_000);
});

// prettier-ignore
test.each([
  '', 'free', '-500', '45.000', '45,00', '1,5 lakh', '$300', '300 USD', 'INR 500', '100-200', '1e5', '40000 50000',
])('parseRupees refuses "%s"', (text) => {
  expect(parseRupees(text)).toBeNull();
});

test.each([
  [10_000_000, 'en-NP', 'NPR 100,000'],
  [10_000_000, 'ne-NP', 'NPR 1,00,000'],
  [10_000_000, 'en-IN', 'NPR 1,00,000'],
  [33_305, 'de-DE', 'NPR 333.05'],
])('formatRupees(%i, %s) is %s', (amountPaisa, locale, expected) => {
  expect(formatRupees(amountPaisa, locale)).toBe(expected);
});

test('every formatted amount parses back to itself', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 1e12 }),
    fc.constantFrom('en', 'ne'),
    (amountPaisa, locale) => {
      expect(parseRupees(formatRupees(amountPaisa, locale))).toBe(amountPaisa);
    },
  );
  fc.assert(property, { seed: 1 });
});
