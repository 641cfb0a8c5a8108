import {
  matchesFilters,
  searchListings,
  SORT_ORDERS,
  uniqueBy,
  type Listing,
  type SearchFilters,
  type SearchRequest,
  type SortOrder,
} from '@goreto/core';
import { useConnectivity } from '../../data/connectivity';
import type { ListResource } from '../../data/resource';
import { useToday } from '../../data/useNow';
import { usePagedQuery } from '../../data/usePagedQuery';
import { openSavedCopy } from '../../data/useSavedCopy';
import { NEWEST_LISTINGS_KEY } from '../home/HomeScreen';

const SEEN_LISTINGS_KEY = ['seenListings'] as const;
const MAX_SEEN_LISTINGS = 80;

function rememberListings(listings: Listing[]): void {
  const copy = openSavedCopy<Listing[]>(SEEN_LISTINGS_KEY);
  copy.save(
    uniqueBy([...listings, ...(copy.initial?.value ?? [])], ({ id }) => id).slice(
      0,
      MAX_SEEN_LISTINGS,
    ),
  );
}

/** Answers a search that was never made online from the listings that earlier ones returned. */
function searchSavedListings({ filters, sort, today }: SearchRequest): Listing[] {
  const { field, direction } = SORT_ORDERS[sort];
  const savedListings = [SEEN_LISTINGS_KEY, NEWEST_LISTINGS_KEY].flatMap(
    (key) => openSavedCopy<Listing[]>(key).initial?.value ?? [],
  );
  return uniqueBy(savedListings, ({ id }) => id)
    .filter((listing) => matchesFilters(listing, filters, today))
    .sort(
      (first, second) =>
        (Number(first[field]) - Number(second[field])) * (direction === 'asc' ? 1 : -1),
    );
}

export function useSearchResults(filters: SearchFilters, sort: SortOrder): ListResource<Listing> {
  const request = { filters, sort, today: useToday() };
  const isConnected = useConnectivity((state) => state.isConnected);
  const resource = usePagedQuery(['search', filters, sort], async (client, cursor) => {
    const page = await searchListings(client.listings.runQuery, { ...request, cursor });
    if (!cursor) rememberListings(page.items);
    return page;
  });
  const needsFallback = !resource.data && (resource.error || !isConnected);
  const savedMatches = needsFallback ? searchSavedListings(request) : [];
  return savedMatches.length > 0 ? { ...resource, data: savedMatches } : resource;
}
