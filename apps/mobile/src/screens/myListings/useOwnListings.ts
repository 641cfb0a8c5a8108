import type { Listing } from '@goreto/core';
import type { ListResource } from '../../data/resource';
import { useLiveList } from '../../data/useLiveQuery';
import { useUser } from '../../stores/session';

/** The last edited first. */
export function useOwnListings(): ListResource<Listing> {
  const operatorId = useUser().id;
  return useLiveList<Listing>(['myListings'], (client, ...page) =>
    client.operators.watchListings({ operatorId }, ...page),
  );
}
