import type { Departure } from '@goreto/core';
import type { Resource } from '../../data/resource';
import { useLiveQuery } from '../../data/useLiveQuery';

/** Loads nothing while `departureId` is empty. */
export function useDeparture(departureId: string): Resource<Departure | null> {
  return useLiveQuery<Departure | null>(['departure', departureId], (client, observer) =>
    departureId ? client.listings.watchDeparture(departureId, observer) : () => undefined,
  );
}
