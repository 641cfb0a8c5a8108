import type { EpochMs } from '../dates/durations';
import type { NepalDate, NepalTime } from '../dates/nepalDate';
import { declareType } from '../declareType';
import type { RegionId } from '../places/regions';

export const CATEGORIES = ['trek', 'hotel', 'homestay', 'tour', 'activity'] as const;
export type Category = (typeof CATEGORIES)[number];

export const DIFFICULTIES = ['easy', 'moderate', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const INCLUSION_KINDS = [
  'guide',
  'porter',
  'permits',
  'lodging',
  'meals',
  'breakfast',
  'transport',
  'flights',
  'gear',
] as const;
export type InclusionKind = (typeof INCLUSION_KINDS)[number];

export type ListingStatus = 'draft' | 'published' | 'archived';

/** Where one day of a trek ends. */
export interface RouteDay {
  place: string;
  sleepAltitudeM: number;
}

export interface PastPrice {
  pricePaisa: number;
  endedAt: EpochMs;
}

export interface Listing {
  id: string;
  operatorId: string;
  /** Copied from the operator, so that a listing costs one read. */
  operatorName: string;
  category: Category;
  title: string;
  region: RegionId;
  /** The known route that a trek follows. */
  routeId: string | null;
  /** The point that the forecast is for. */
  placeName: string;
  altitudeM: number;
  lat: number;
  lon: number;
  description: string;
  /** The final price per person. */
  pricePaisa: number;
  pastPrices: PastPrice[];
  /** For a stay, the number of nights. */
  days: number;
  maxAltitudeM: number | null;
  difficulty: Difficulty | null;
  /** 1 is January. */
  bestMonths: number[];
  route: RouteDay[];
  inclusionKinds: InclusionKind[];
  /** Free text, shown after `inclusionKinds`. */
  inclusions: string[];
  /** For a stay, the latest check-in. */
  startTime: NepalTime;
  meetingPoint: string;
  /** Photo ids, cover first. */
  photos: string[];
  /** Only a verified operator's listing can be `published`. */
  status: ListingStatus;
  publishedAt: EpochMs | null;
  ratingAvg: number;
  ratingCount: number;
  ratingSum: number;
  /** The number of visible reviews with 1 star, 2 stars and so on. */
  ratingCounts: number[];
  /** Why staff took the listing off sale. It blocks publishing until an edit clears it. */
  unpublishReason: string | null;
  /** What search queries match. */
  terms: string[];
  /** Each month's last departure on sale, so that search can filter by month without more reads. */
  lastOpenDates: NepalDate[];
  updatedAt: EpochMs;
}

export interface Departure {
  id: string;
  listingId: string;
  operatorId: string;
  startDate: NepalDate;
  capacity: number;
  seatsTaken: number;
  /** Only an `open` departure is on sale. */
  status: 'open' | 'closed' | 'cancelled' | 'archived';
  cancelReason: string | null;
  /** It is cancelled, and some of its bookings are not yet. */
  isRefundPending: boolean;
}

/** A region's published listings, kept by the server so that a tile costs one read. */
export interface RegionSummary {
  id: RegionId;
  listingCount: number;
  photoId: string | null;
}

export const listingCollections = {
  regions: declareType<RegionSummary>(),
  listings: declareType<Listing>(),
  departures: declareType<Departure>(),
};

/** A listing has one departure a day at most. */
export function getDepartureId(listingId: string, startDate: NepalDate): string {
  return `${listingId}_${startDate}`;
}

export function buildDeparture(
  { id: listingId, operatorId }: Listing,
  startDate: NepalDate,
  capacity: number,
): Departure {
  return {
    id: getDepartureId(listingId, startDate),
    listingId,
    operatorId,
    startDate,
    capacity,
    seatsTaken: 0,
    status: 'open',
    cancelReason: null,
    isRefundPending: false,
  };
}

/** A stay's departure is a check-in day, its seats are beds, and its length is in nights. */
export function isStay(category: Category): boolean {
  return category === 'hotel' || category === 'homestay';
}

export function calculateAverageRating({
  ratingSum,
  ratingCount,
}: Pick<Listing, 'ratingSum' | 'ratingCount'>): number {
  return ratingCount === 0 ? 0 : ratingSum / ratingCount;
}
