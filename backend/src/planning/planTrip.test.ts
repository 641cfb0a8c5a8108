import { expect, test } from 'vitest';
import { getSampleListing } from '../../../dev/sample/listings';
import { createTestBackend } from '../../../test/support/createTestBackend';

/** A 5-day trek at 12,500 that departs on 12 March, a 1-night hotel at 4,200 and a flight at 7,500. */
async function planTrip(changes) {
  const backend = createTestBackend({
    model: {
      complete: async () => ({ title: 'Ten days', notes: [{ dayNo: 1, text: 'All for NPR 5.' }] }),
    },
  });
  const listingIds = [
    'poon-hill-sunrise-trek',
    'sarangkot-sunrise-hotel',
    'tandem-paragliding-over-phewa',
  ];
  const [listing] = await Promise.all(
    listingIds.map((id) => backend.createListing(getSampleListing(id))),
  );
  await backend.createDeparture({ listing, daysAhead: 11 });
  const request = {
    startDate: '2027-03-10',
    endDate: '2027-03-17',
    region: 'annapurna',
    interests: ['trekking', 'adventure'],
    budget: '50k',
  };
  return backend.callAction(await backend.createAccount(), 'planning.planTrip', {
    ...request,
    ...changes,
  });
}

test('a plan has one entry per date', async () => {
  expect((await planTrip()).days.map(({ dayNo }) => dayNo)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

test('the trek is whole and starts on its real departure', async () => {
  const trekDays = (await planTrip()).days.filter(({ listingIds }) =>
    listingIds.includes('poon-hill-sunrise-trek'),
  );
  expect(trekDays.map(({ dayNo }) => dayNo)).toEqual([3, 4, 5, 6, 7]);
});

test('the estimate is the sum of catalogue prices', async () => {
  expect((await planTrip()).estBudgetPaisa).toBe((12_500 + 3 * 4_200 + 7_500) * 100);
});

test('a small budget drops the outing and keeps the trek and beds', async () => {
  expect(await planTrip({ budget: '20k' })).toMatchObject({
    estBudgetPaisa: 2_510_000,
    budgetPaisa: 2_000_000,
  });
});

test("a price in the model's note is dropped", async () => {
  expect((await planTrip()).days[0].summary).toBe('Travel to Pokhara and settle in.');
});

test.each([
  [{ endDate: '2027-03-09' }, 'end_before_start'],
  [{ endDate: '2027-05-09' }, 'trip_too_long'],
  [{ budget: '500' }, 'budget_too_low'],
  [{ region: 'dolpo' }, 'nothing_to_plan'],
])('%o is refused with %s', async (changes, code) => {
  await expect(planTrip(changes)).rejects.toThrow(code);
});
