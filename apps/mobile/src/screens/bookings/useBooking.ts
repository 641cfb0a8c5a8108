import type { Booking } from '@goreto/core';
import type { Resource } from '../../data/resource';
import { useLiveRecord } from '../../data/useLiveQuery';
import { useNewestCopy } from '../../data/useNewestCopy';
import { openSavedCopy } from '../../data/useSavedCopy';
import { BOOKING_LIST_KEYS } from './useBookingList';

/** Lets Booking detail draw `booking` before its listener answers. */
export function saveBookingCopy(booking: Booking): void {
  openSavedCopy(['booking', booking.id]).save(booking);
}

export function useBooking(bookingId: string): Resource<Booking | null> {
  const resource = useLiveRecord('booking', bookingId, (client) => client.bookings.watchBooking);
  return useNewestCopy(resource, bookingId, BOOKING_LIST_KEYS);
}
