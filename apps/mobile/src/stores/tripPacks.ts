import type { Booking, WeatherCache } from '@goreto/core';
import { useToday } from '../data/useNow';
import { createSavedStore } from '../offline/createSavedStore';

/** Everything that a traveller needs on the trail with no signal. */
export interface TripPack {
  booking: Booking;
  forecast: WeatherCache | null;
  packedItems: string[];
}

const store = createSavedStore<TripPack[]>('tripPacks', []);

/** The packs whose last day has not passed, the soonest trip first. */
export function useTripPacks(): TripPack[] {
  const today = useToday();
  return store.useValue().filter(({ booking }) => booking.endDate >= today);
}

/** Keeps a pack for each of `bookings`, and no others. */
export function setPackBookings(bookings: Booking[]): void {
  store.update((packs) =>
    bookings
      .map((booking) => ({
        forecast: null,
        packedItems: [],
        ...packs.find((pack) => pack.booking.id === booking.id),
        booking,
      }))
      .sort((first, second) => first.booking.startAt - second.booking.startAt),
  );
}

export function updateTripPack(bookingId: string, changes: Partial<TripPack>): void {
  store.update((packs) =>
    packs.map((pack) => (pack.booking.id === bookingId ? { ...pack, ...changes } : pack)),
  );
}
