import type { EpochMs } from '../dates/durations';
import { findKnownRoute } from '../places/knownRoutes';
import { buildSearchTerms } from '../search/searchTerms';
import type { ListingContent } from './listingForm';
import { recordPriceChange } from './priceDrop';
import type { Listing } from './records';

type ListingIdentity = Pick<Listing, 'id' | 'operatorId' | 'operatorName'>;

const NEW_LISTING_STATE = {
  status: 'draft',
  publishedAt: null,
  ratingAvg: 0,
  ratingCount: 0,
  ratingSum: 0,
  ratingCounts: [0, 0, 0, 0, 0],
  lastOpenDates: [],
} satisfies Partial<Listing>;

/** The record for `content`. Passing the `stored` record keeps its status, rating and price history. */
export function buildListing(
  identity: ListingIdentity,
  content: ListingContent,
  now: EpochMs,
  stored?: Listing,
): Listing {
  const { price: pricePaisa, ...fields } = content;
  const trekFields =
    content.category === 'trek'
      ? {
          routeId: findKnownRoute(content.routeId)?.id ?? null,
          difficulty: content.difficulty,
          maxAltitudeM: content.maxAltitudeM,
          bestMonths: [...new Set(content.bestMonths)].sort((first, second) => first - second),
          route: content.route,
          days: content.route.length,
        }
      : {
          routeId: null,
          difficulty: null,
          maxAltitudeM: null,
          bestMonths: [],
          route: [],
          days: content.days,
        };
  const pastPrices = stored ? recordPriceChange(stored, pricePaisa, now) : [];
  const listing = {
    ...(stored ?? NEW_LISTING_STATE),
    ...identity,
    ...fields,
    ...trekFields,
    pricePaisa,
    pastPrices,
    unpublishReason: null,
    updatedAt: now,
  };
  return { ...listing, terms: buildSearchTerms(listing) };
}
