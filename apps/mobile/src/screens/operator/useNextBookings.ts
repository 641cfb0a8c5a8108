import type { Booking } from '@goreto/core';
import type { Resource } from '../../data/resource';
import { useLiveQuery } from '../../data/useLiveQuery';
import { useToday } from '../../data/useNow';
import { useUser } from '../../stores/session';

/** The operator's confirmed bookings that start soonest. */
export function useNextBookings(): Resource<Booking[]> {
  const operatorId = useUser().id;
  const today = useToday();
  return useLiveQuery<Booking[]>(
    ['nextBookings'],
    (client, observer) => client.operators.watchNextBookings(operatorId, today, observer),
    today,
  );
}
