import { sumBy } from '../collectionUtils';
import type { EpochMs } from '../dates/durations';
import type { NepalDate } from '../dates/nepalDate';
import { declareType } from '../declareType';
import type { Listing } from '../listings/records';
import type { RegionId } from '../places/regions';

export const MAX_TRIP_DAYS = 60;
export const MAX_SUMMARY_LENGTH = 600;

export interface PlanDay {
  dayNo: number;
  summary: string;
  listingIds: string[];
}

/** One booking that a plan calls for. It repeats what the plan must show offline. */
export type PlanItem = Pick<
  Listing,
  'title' | 'category' | 'region' | 'days' | 'pricePaisa' | 'inclusionKinds'
> & {
  listingId: string;
  photoId: string | null;
  dayNo: number;
};

export interface TripPlanContent {
  title: string;
  startDate: NepalDate;
  days: PlanDay[];
  items: PlanItem[];
  /** Per person: the sum of the items' prices. */
  estBudgetPaisa: number;
  /** Per person: what the traveller wanted to spend. */
  budgetPaisa: number;
}

export interface TripPlan extends TripPlanContent {
  id: string;
  userId: string;
  createdAt: EpochMs;
}

export const NATIONALITIES = ['nepali', 'saarc', 'other'] as const;
export type Nationality = (typeof NATIONALITIES)[number];

/** An estimate that staff maintain. Fees are per person. */
export interface PermitFee {
  id: string;
  name: string;
  region: RegionId;
  feesPaisa: Record<Nationality, number>;
  checkedOn: NepalDate;
}

export function toPlanItem(listing: Listing, dayNo: number): PlanItem {
  const { id: listingId, title, category, region, days, pricePaisa, inclusionKinds } = listing;
  return {
    listingId,
    title,
    category,
    region,
    days,
    pricePaisa,
    inclusionKinds,
    dayNo,
    photoId: listing.photos[0] ?? null,
  };
}

export function coversDay(item: PlanItem, dayNo: number): boolean {
  return dayNo >= item.dayNo && dayNo < item.dayNo + item.days;
}

/** Replaces the plan's items, and derives each day's listing ids and the estimate from them. */
export function setPlanItems<Plan extends Pick<TripPlanContent, 'days'>>(
  plan: Plan,
  items: PlanItem[],
): Plan & Pick<TripPlanContent, 'items' | 'estBudgetPaisa'> {
  const days = plan.days.map((day) => ({
    ...day,
    listingIds: items
      .filter((item) => coversDay(item, day.dayNo))
      .map(({ listingId }) => listingId),
  }));
  return { ...plan, days, items, estBudgetPaisa: sumBy(items, ({ pricePaisa }) => pricePaisa) };
}

export const planningCollections = {
  tripPlans: declareType<TripPlan>(),
  permitFees: declareType<PermitFee>(),
};
