import {
  addSuggestedFilters,
  buildListing,
  CATEGORIES,
  DAY_MS,
  findPriceBeforeDrop,
  getListingFormSchema,
  searchListings,
  SORT_ORDERS,
  toListingFormValues,
} from '@goreto/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAMPLE_LISTINGS } from '../../../dev/sample/listings';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { createListingQueryRunner } from './createListingQueryRunner';

const today = '2027-03-10';

async function listAllPages(backend, request) {
  const page = await searchListings(createListingQueryRunner(backend.context), {
    today,
    sort: 'rating',
    pageSize: 7,
    maxReadCount: 14,
    ...request,
  });
  return page.nextCursor
    ? [...page.items, ...(await listAllPages(backend, { ...request, cursor: page.nextCursor }))]
    : page.items;
}

test('paging returns exactly the listings that satisfy every chip, once each', async () => {
  const backend = createTestBackend();
  await Promise.all(SAMPLE_LISTINGS.map((listing) => backend.createListing(listing)));
  const anyFilters = fc.record(
    {
      category: fc.constantFrom(...CATEGORIES),
      region: fc.constantFrom('everest', 'pokhara'),
      maxPricePaisa: fc.integer({ min: 1e5, max: 8e6 }),
      maxDays: fc.integer({ min: 1, max: 14 }),
    },
    { requiredKeys: [] },
  );
  const property = fc.asyncProperty(
    anyFilters,
    fc.constantFrom(...Object.keys(SORT_ORDERS)),
    async (filters, sort) => {
      const expected = SAMPLE_LISTINGS.filter((listing) => {
        const limits = { ...listing, maxPricePaisa: Infinity, maxDays: Infinity, ...filters };
        return (
          listing.category === limits.category &&
          listing.region === limits.region &&
          listing.pricePaisa <= limits.maxPricePaisa &&
          listing.days <= limits.maxDays
        );
      });
      const results = await listAllPages(backend, { filters, sort });
      expect(results.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a month keeps only listings with a departure still open in it', async () => {
  const backend = createTestBackend();
  for (const date of ['2027-03-09', '2027-03-20', '2027-04-01'])
    await backend.createListing({ id: date, lastOpenDates: [date] });
  expect(await listAllPages(backend, { filters: { month: 3 } })).toMatchObject([
    { id: '2027-03-20' },
  ]);
});

test("a typed number wins over the model's", () => {
  const filters = addSuggestedFilters(
    { maxPricePaisa: 100, maxDays: 5 },
    { maxPricePaisa: 900, minDays: 8, region: 'everest' },
  );
  expect(filters).toEqual({ maxPricePaisa: 100, maxDays: 5, region: 'everest' });
});

test.each([
  [['70000'], 0, 7_800_000],
  [['70000'], 31, null],
  [['99000', '78000'], 0, null],
])('after the prices %j, the drop shown %i days later is from %s', (prices, dayCount, expected) => {
  const changePrice = (stored, price) =>
    buildListing(
      stored,
      getListingFormSchema().parse({ ...toListingFormValues(stored), price }),
      0,
      stored,
    );
  expect(
    findPriceBeforeDrop(prices.reduce(changePrice, SAMPLE_LISTINGS[0]), dayCount * DAY_MS),
  ).toBe(expected);
});
