import type { Booking } from '@goreto/core';
import { useEffect } from 'react';
import { useConnectivity } from '../data/connectivity';
import { useBookingList } from '../screens/bookings/useBookingList';
import { fetchForecast } from '../screens/weather/useForecast';
import { setPackBookings, updateTripPack } from '../stores/tripPacks';

function hasTripPack({ status }: Booking): boolean {
  return status === 'confirmed' || status === 'fully_paid' || status === 'completed';
}

/** Saves a pack for every confirmed booking, and refreshes its forecast whenever there is signal. */
export function useTripPackSync(): void {
  const { data, isFromServer } = useBookingList('travellerId', 'upcoming');
  const isForeground = useConnectivity((state) => state.isForeground);
  useEffect(() => {
    if (!data || !isFromServer) return;
    const bookings = data.filter(hasTripPack);
    setPackBookings(bookings);
    for (const { id, listingId } of bookings.filter(({ trip }) => trip.category === 'trek')) {
      // After a failure the pack keeps its last forecast.
      fetchForecast(listingId).then(
        (forecast) => updateTripPack(id, { forecast }),
        () => undefined,
      );
    }
  }, [data, isFromServer, isForeground]);
}
