import type { Listing } from '@goreto/core';
import { StackActions } from '@react-navigation/native';
import { queryClient } from '../../data/queryClient';
import type { Resource } from '../../data/resource';
import { useLiveRecord } from '../../data/useLiveQuery';
import { navigationRef } from '../../navigation/navigationRef';

/** Opens Listing detail, which draws `listing` until the server's copy arrives. */
export function showListing(listing: Listing): void {
  queryClient.setQueryData(['cardListing', listing.id], listing);
  navigationRef.dispatch(StackActions.push('ListingDetail', { listingId: listing.id }));
}

/** The data is null for a listing that has been withdrawn. */
export function useListing(listingId: string | undefined): Resource<Listing | null> {
  const resource = useLiveRecord('listing', listingId, (client) => client.listings.watchListing);
  if (resource.data !== undefined) return resource;
  return { ...resource, data: queryClient.getQueryData<Listing>(['cardListing', listingId]) };
}
