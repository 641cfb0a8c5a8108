import type { NepalDate } from '../dates/nepalDate';
import { INCLUSION_KINDS, type Listing } from '../listings/records';
import { getRequiredDifficulty, matchesFilters, type SearchFilters } from './filters';
import {
  getFacetTerm,
  getFeatureTerm,
  getRouteTerm,
  getTitleTerm,
  listLengthTerms,
} from './searchTerms';
import { SORT_ORDERS, type SortOrder } from './sortOrders';

type Cursor = (string | number | null)[];

/** Published listings that have any of `terms`, ordered by the sort field and then by id. */
export interface ListingQuery {
  terms: string[];
  sort: SortOrder;
  /** Set only when sorting by price, the one range that the indexes serve. */
  maxPricePaisa?: number;
  cursor?: Cursor | null;
  maxCount: number;
}

/** Implemented with the client SDK in the app, and with the Admin SDK on the server. */
export type RunListingQuery = (query: ListingQuery) => Promise<Listing[]>;

export interface SearchRequest {
  filters: SearchFilters;
  sort: SortOrder;
  today: NepalDate;
  cursor?: Cursor | null;
  pageSize?: number;
  maxReadCount?: number;
}

/** The terms that are likely to match the fewest listings. */
function selectTerms(filters: SearchFilters): string[] {
  const { routeId, minDays, maxDays } = filters;
  if (routeId) return [getRouteTerm(routeId)];
  const commonFeatures: readonly string[] = [...INCLUSION_KINDS, 'teahouse'];
  const rareFeature = filters.features?.find((feature) => !commonFeatures.includes(feature));
  if (rareFeature && !filters.region) return [getFeatureTerm(rareFeature)];
  const facetTerm = getFacetTerm({ ...filters, difficulty: getRequiredDifficulty(filters) });
  return minDays || maxDays ? listLengthTerms(facetTerm, minDays, maxDays) : [facetTerm];
}

/** With a budget, a price order lets the index skip everything above it. */
export function getDefaultSort({ maxPricePaisa }: SearchFilters): SortOrder {
  return maxPricePaisa === undefined ? 'rating' : 'priceLow';
}

/** Reads until a page is full or `maxReadCount` is spent. A short page can still have a cursor. */
export async function searchListings(
  runQuery: RunListingQuery,
  request: SearchRequest,
): Promise<{ items: Listing[]; nextCursor: Cursor | null }> {
  const { filters, sort, today, pageSize = 20, maxReadCount = 100 } = request;
  const { field } = SORT_ORDERS[sort];
  const maxPricePaisa = field === 'pricePaisa' ? filters.maxPricePaisa : undefined;
  const items: Listing[] = [];
  let cursor = request.cursor ?? null;
  for (
    let readCount = 0;
    readCount < maxReadCount && items.length < pageSize;
    readCount += pageSize
  ) {
    const batch = await runQuery({
      terms: selectTerms(filters),
      sort,
      maxPricePaisa,
      cursor,
      maxCount: pageSize,
    });
    items.push(...batch.filter((listing) => matchesFilters(listing, filters, today)));
    const last = batch[pageSize - 1];
    if (!last) return { items, nextCursor: null };
    cursor = [last[field], last.id];
  }
  return { items, nextCursor: cursor };
}

const MAX_TITLE_WORDS = 10;
const MAX_TITLE_MATCHES = 8;

/** Listings that pass the filters and have one of `words` in their title. */
export async function searchTitles(
  runQuery: RunListingQuery,
  words: string[],
  filters: SearchFilters,
  today: NepalDate,
): Promise<Listing[]> {
  if (words.length === 0) return [];
  const terms = words.slice(0, MAX_TITLE_WORDS).map(getTitleTerm);
  const listings = await runQuery({ terms, sort: 'rating', maxCount: MAX_TITLE_MATCHES });
  return listings.filter((listing) => matchesFilters(listing, filters, today));
}
