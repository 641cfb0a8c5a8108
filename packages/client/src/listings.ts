import type { Departure, Listing, NepalDate, RegionSummary } from '@goreto/core';
import { documentId, limit, orderBy, where, type Firestore } from 'firebase/firestore';
import { fetchPage, fetchRecord, fetchRecords } from './firestore/fetch';
import { buildQuery, getReference } from './firestore/references';
import type { Observer, Page, PageCursor, Unsubscribe } from './firestore/types';
import { createRecordWatcher, watchRecords } from './firestore/watch';
import { createListingQueryRunner } from './search';

const LISTING_PAGE_SIZE = 12;

export interface ListingFilter {
  operatorId?: string;
}

interface DepartureRange {
  listingId: string;
  statuses: Departure['status'][];
  fromDate: NepalDate;
  maxCount: number;
}

export function createListingQueries(db: Firestore) {
  return {
    /** Published listings, newest first. */
    fetchPublished(filter: ListingFilter, cursor: PageCursor | null): Promise<Page<Listing>> {
      const equalities = Object.entries({ ...filter, status: 'published' }).map(([field, value]) =>
        where(field, '==', value),
      );
      const order = [orderBy('publishedAt', 'desc'), orderBy(documentId(), 'desc')];
      return fetchPage(buildQuery(db, 'listings', ...equalities, ...order), {
        pageSize: LISTING_PAGE_SIZE,
        cursor,
        getCursor: (listing) => [listing.publishedAt, listing.id],
      });
    },

    runQuery: createListingQueryRunner(db),

    /** Null for a listing that has been withdrawn. */
    fetchListing: (listingId: string): Promise<Listing | null> =>
      fetchRecord(getReference(db, 'listings', listingId)),

    /** Regions that have listings, the largest first. */
    fetchRegions: (maxCount: number): Promise<RegionSummary[]> =>
      fetchRecords(
        buildQuery(
          db,
          'regions',
          where('listingCount', '>', 0),
          orderBy('listingCount', 'desc'),
          limit(maxCount),
        ),
      ),

    watchDeparture: createRecordWatcher(db, 'departures'),

    watchListing: createRecordWatcher(db, 'listings'),

    watchDepartures: (range: DepartureRange, observer: Observer<Departure[]>): Unsubscribe =>
      watchRecords(
        buildQuery(
          db,
          'departures',
          where('listingId', '==', range.listingId),
          where('status', 'in', range.statuses),
          where('startDate', '>=', range.fromDate),
          orderBy('startDate'),
          limit(range.maxCount),
        ),
        observer,
      ),
  };
}
