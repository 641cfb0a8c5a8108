import type { Booking } from '@goreto/core';
import type { Resource } from '../../data/resource';
import { useLiveRecord } from '../../data/useLiveQuery';

export function useBooking(bookingId: string): Resource<Booking | null> {
  return useLiveRecord('booking', bookingId, (client) => client.bookings.watchBooking);
}
