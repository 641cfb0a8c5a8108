import { sumBy } from '../collectionUtils';
import { isStay, type Listing } from '../listings/records';
import type { Feature } from '../search/features';
import { getFeatureTerm } from '../search/searchTerms';
import { coversDay, toPlanItem, type PlanItem } from './records';

export const INTERESTS = [
  'trekking',
  'culture',
  'wildlife',
  'adventure',
  'scenery',
  'villageLife',
] as const;
export type Interest = (typeof INTERESTS)[number];

const FEATURES_BY_INTEREST: Record<Interest, Feature[]> = {
  trekking: [],
  culture: ['temples'],
  wildlife: ['wildlife', 'birds'],
  adventure: ['rafting', 'paragliding', 'biking', 'bungee', 'zipline', 'canyoning', 'caves'],
  scenery: ['lake', 'sunrise', 'boating', 'hotSprings'],
  villageLife: [],
};

export interface ItineraryRequest {
  dayCount: number;
  budgetPaisa: number;
  interests: Interest[];
  /** The trek that the plan is built around, already placed on its first day. */
  trek: PlanItem | null;
  /** Stays, tours and activities in the town where the other days are spent, best first. */
  townListings: Listing[];
}

function listDayNumbers(firstDayNo: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => firstDayNo + index);
}

/** The first and last days are for travelling, when the trip is long enough to spare them. */
export function isTravelDay(dayNo: number, dayCount: number): boolean {
  return dayCount >= 3 && (dayNo === 1 || dayNo === dayCount);
}

/** Covers each night that no trek or tour covers with the first of `stays` that fits. */
function addStays(trips: PlanItem[], stays: Listing[], dayCount: number): PlanItem[] {
  const needsBed = (dayNo: number): boolean =>
    dayNo < dayCount && !trips.some((trip) => coversDay(trip, dayNo) && coversDay(trip, dayNo + 1));
  const items = [...trips];
  for (let dayNo = 1; dayNo < dayCount;) {
    const firstNight = dayNo;
    const stay = stays.find(({ days }) => listDayNumbers(firstNight, days).every(needsBed));
    if (stay) items.push(toPlanItem(stay, dayNo));
    dayNo += stay?.days ?? 1;
  }
  return items;
}

function findFreeDay(trips: PlanItem[], length: number, dayCount: number): number | undefined {
  const isFree = (dayNo: number): boolean =>
    dayNo <= dayCount &&
    !isTravelDay(dayNo, dayCount) &&
    !trips.some((trip) => coversDay(trip, dayNo));
  return listDayNumbers(1, dayCount).find((dayNo) => listDayNumbers(dayNo, length).every(isFree));
}

function sortStays(listings: Listing[], interests: Interest[]): Listing[] {
  const isPreferred = ({ category }: Listing): number =>
    Number(category === 'homestay' && interests.includes('villageLife'));
  return listings
    .filter(({ category }) => isStay(category))
    .sort(
      (first, second) =>
        isPreferred(second) - isPreferred(first) ||
        first.pricePaisa / first.days - second.pricePaisa / second.days,
    );
}

function sortOutings(listings: Listing[], interests: Interest[]): Listing[] {
  const terms = interests.flatMap((interest) => FEATURES_BY_INTEREST[interest]).map(getFeatureTerm);
  const countMatches = (listing: Listing): number =>
    terms.filter((term) => listing.terms.includes(term)).length;
  return listings
    .filter(({ category }) => category === 'tour' || category === 'activity')
    .sort((first, second) => countMatches(second) - countMatches(first));
}

/** The trek and the beds are always included. Outings are added only while the budget holds. */
export function buildItinerary({
  dayCount,
  budgetPaisa,
  interests,
  trek,
  townListings,
}: ItineraryRequest): PlanItem[] {
  const stays = sortStays(townListings, interests);
  let trips = trek ? [trek] : [];
  for (const outing of sortOutings(townListings, interests)) {
    const dayNo = findFreeDay(trips, outing.days, dayCount);
    if (dayNo === undefined) continue;
    const withOuting = [...trips, toPlanItem(outing, dayNo)];
    if (sumBy(addStays(withOuting, stays, dayCount), ({ pricePaisa }) => pricePaisa) <= budgetPaisa)
      trips = withOuting;
  }
  return addStays(trips, stays, dayCount).sort((first, second) => first.dayNo - second.dayNo);
}
