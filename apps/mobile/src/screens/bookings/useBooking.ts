import type { Booking } from '@goreto/core';
import type { Resource } from '../../data/resource';
import { useLiveQuery } from '../../data/useLiveQuery';

export function useBooking(bookingId: string): Resource<Booking | null> {
  return useLiveQuery<Booking | null>(['booking', bookingId], (client, observer) =>
    client.bookings.watchBooking(bookingId, observer),
  );
}
