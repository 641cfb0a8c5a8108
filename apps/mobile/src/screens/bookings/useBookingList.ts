import type { BookingParty, BookingTab } from '@goreto/client';
import type { Booking } from '@goreto/core';
import type { ListResource } from '../../data/resource';
import { useLiveList } from '../../data/useLiveQuery';
import { useToday } from '../../data/useNow';
import { useUser } from '../../stores/session';

export function useBookingList(party: BookingParty, tab: BookingTab): ListResource<Booking> {
  const userId = useUser().id;
  const today = useToday();
  // `today` is a revision and not part of the key, so that yesterday's offline copy still opens.
  return useLiveList<Booking>(
    ['bookings', party, tab],
    (client, maxCount, observer) =>
      client.bookings.watchBookings({ party, userId, tab, today, maxCount }, observer),
    today,
  );
}
