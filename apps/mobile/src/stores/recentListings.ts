import type { Listing } from '@goreto/core';
import { createSavedStore } from '../offline/createSavedStore';

const MAX_RECENT_LISTINGS = 8;

const store = createSavedStore<Listing[]>('recentListings', []);

export const useRecentListings = store.useValue;

/** Moves the listing to the front. A null `listing` has been withdrawn, and is removed. */
export function recordListingView(listingId: string, listing: Listing | null): void {
  store.update((listings) => {
    const otherListings = listings.filter(({ id }) => id !== listingId);
    return listing ? [listing, ...otherListings].slice(0, MAX_RECENT_LISTINGS) : otherListings;
  });
}
