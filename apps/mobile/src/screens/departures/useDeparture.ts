import type { Departure } from '@goreto/core';
import type { Resource } from '../../data/resource';
import { useLiveRecord } from '../../data/useLiveQuery';

/** Loads nothing while `departureId` is empty. */
export function useDeparture(departureId: string): Resource<Departure | null> {
  return useLiveRecord('departure', departureId, (client) => client.listings.watchDeparture);
}
