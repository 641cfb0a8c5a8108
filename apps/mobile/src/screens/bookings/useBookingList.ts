import type { BookingParty, BookingTab } from '@goreto/client';
import type { Booking } from '@goreto/core';
import type { ListResource, ResourceKey } from '../../data/resource';
import { useLiveList } from '../../data/useLiveQuery';
import { useToday } from '../../data/useNow';
import { useUser } from '../../stores/session';

export const BOOKING_TABS: Record<BookingParty, [BookingTab, ...BookingTab[]]> = {
  travellerId: ['upcoming', 'past', 'cancelled'],
  operatorId: ['waiting', 'upcoming', 'past', 'cancelled'],
};

function getListKey(party: BookingParty, tab: BookingTab): ResourceKey {
  return ['bookings', party, tab];
}

export const BOOKING_LIST_KEYS = (['travellerId', 'operatorId'] as const).flatMap((party) =>
  BOOKING_TABS[party].map((tab) => getListKey(party, tab)),
);

export function useBookingList(party: BookingParty, tab: BookingTab): ListResource<Booking> {
  const userId = useUser().id;
  const today = useToday();
  // `today` is a revision and not part of the key, so that yesterday's offline copy still opens.
  return useLiveList<Booking>(
    getListKey(party, tab),
    (client, maxCount, observer) =>
      client.bookings.watchBookings({ party, userId, tab, today, maxCount }, observer),
    today,
  );
}
