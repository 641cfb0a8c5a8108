import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listLengthTerms } from './searchTerms';

test('a range of days has the term of every length inside it', () => {
  const dayCounts = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 3, maxLength: 3 });
  const property = fc.property(dayCounts, (counts) => {
    const [minDays, days, maxDays] = counts.toSorted((first, second) => first - second);
    const [term] = listLengthTerms('facets', days, days);
    expect(listLengthTerms('facets', minDays, maxDays)).toContain(term);
  });
  fc.assert(property, { seed: 1 });
});

test('a range of days has no term for a length outside it', () => {
  expect(listLengthTerms('facets', 6, 7)).toEqual(['facets:6', 'facets:7']);
});

test("the widest range fits in a query's 30 values", () => {
  expect(listLengthTerms('facets').length).toBeLessThanOrEqual(30);
});
