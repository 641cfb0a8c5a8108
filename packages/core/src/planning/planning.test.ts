import { describe, expect, test } from 'vitest';
import { getSampleListing, SAMPLE_LISTINGS } from '../../../../dev/sample/listings';
import { formatBikramSambat } from '../dates/formatBikramSambat';
import { calculateBudget, listNeededPermits } from './calculateBudget';
import { checkAscent } from './checkAscent';
import { listPackingItems } from './listPackingItems';
import { rankTreks } from './rankTreks';
import { toPlanItem } from './records';

describe('checkAscent', () => {
  test.each([
    [[], 'low'],
    [[1520, 2870, 2630], 'low'],
    [[2700, 3100, 3500, 3900, 3900, 4400, 4850], 'low'],
    [[2800], 'moderate'],
    [[150, 2990], 'moderate'],
    [[2610, 3440, 3440, 3860, 4410, 4410, 4910, 5160], 'moderate'],
    [[3501], 'high'],
    [[1966, 3250, 3910, 4380], 'high'],
  ])('%j is %s risk', (altitudesM, risk) => {
    expect(checkAscent(altitudesM).risk).toBe(risk);
  });

  test('names a fast night and a height for an extra one', () => {
    expect(checkAscent([2610, 3440]).warnings).toEqual([
      { kind: 'fastGain', night: 2, altitudeM: 3440, gainM: 830, extraNightAtM: 3000 },
    ]);
  });

  test('returning to a height already slept at is no gain', () => {
    expect(checkAscent([2700, 3200, 3700, 2500, 3700]).warnings).toEqual([]);
  });
});

describe('rankTreks', () => {
  const treks = SAMPLE_LISTINGS.filter(({ category }) => category === 'trek');
  const rank = (changes) =>
    rankTreks(treks, {
      fitness: 'high',
      days: 20,
      month: 10,
      maxAltitudeM: 6000,
      illness: 'none',
      ...changes,
    });

  test('in July, Mustang ranks above Everest', () => {
    const candidates = ['everest-base-camp-trek', 'upper-mustang-trek'].map(getSampleListing);
    const { recommendations } = rankTreks(candidates, {
      fitness: 'high',
      days: 20,
      month: 7,
      maxAltitudeM: 6000,
      illness: 'none',
    });
    expect(recommendations.map(({ listing }) => listing.region)).toEqual(['mustang', 'everest']);
  });

  test('days and height are hard limits', () => {
    expect(rank({ days: 5, maxAltitudeM: 3500 }).recommendations).toMatchObject([
      { listing: { routeId: 'poon-hill' } },
    ]);
  });

  test('each route is offered once', () => {
    const routeIds = rank().recommendations.map(({ listing }) => listing.routeId);
    expect(new Set(routeIds).size).toBe(5);
  });

  test('with no fit, it names the answer to relax', () => {
    expect(rank({ days: 2 }).relaxation).toMatchObject({ answer: 'days', days: 5 });
  });
});

describe('the budget', () => {
  const [withPermits, withoutPermits] = ['everest-base-camp-trek', 'upper-mustang-trek'].map((id) =>
    toPlanItem(getSampleListing(id), 1),
  );

  test('multiplies per-person amounts, and counts food only on days without meals', () => {
    const extras = {
      permits: { amountPaisa: 100, basis: 'person' },
      transport: { amountPaisa: 1000, basis: 'group' },
      gear: { amountPaisa: 0, basis: 'person' },
      food: { amountPaisa: 10, basis: 'person' },
    };
    const { lines } = calculateBudget({ items: [withoutPermits], travellers: 3, days: 12, extras });
    expect(lines.map(({ amountPaisa }) => amountPaisa)).toEqual([13_800_000, 300, 1000, 0, 60]);
  });

  test('suggests no permit that a listing includes', () => {
    const fees = [
      { name: 'Sagarmatha', region: 'everest' },
      { name: 'ACAP', region: 'mustang' },
    ];
    expect(listNeededPermits([withPermits, withoutPermits], fees)).toEqual([fees[1]]);
  });
});

test.each([
  ['2027-01-10', 'microspikes', 'leechSocks'],
  ['2027-07-10', 'leechSocks', 'microspikes'],
])('packing for Poon Hill on %s has %s and not %s', (startDate, included, excluded) => {
  const items = listPackingItems({ trip: getSampleListing('poon-hill-sunrise-trek'), startDate });
  expect([items.includes(included), items.includes(excluded)]).toEqual([true, false]);
});

test.each([
  ['2026-07-17', '1 Shrawan 2083'],
  ['2026-11-15', '29 Kartik 2083'],
])('%s is %s', (date, expected) => {
  expect(formatBikramSambat(date)).toBe(expected);
});
