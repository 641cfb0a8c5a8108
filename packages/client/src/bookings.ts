import type { Booking, NepalDate } from '@goreto/core';
import { SEAT_HOLDING_STATUSES } from '@goreto/core/startup';
import { limit, orderBy, where, type Firestore, type QueryConstraint } from 'firebase/firestore';
import { buildQuery } from './firestore/references';
import type { Observer, Unsubscribe } from './firestore/types';
import { createRecordWatcher, watchRecords } from './firestore/watch';
import { createNewestWatcher } from './firestore/watchNewest';

export type BookingTab = 'waiting' | 'upcoming' | 'past' | 'cancelled';
export type BookingParty = 'travellerId' | 'operatorId';

interface BookingListRequest {
  party: BookingParty;
  userId: string;
  tab: BookingTab;
  today: NepalDate;
  maxCount: number;
}

function getTabConstraints({ tab, today }: BookingListRequest): QueryConstraint[] {
  const holdsSeats = where('status', 'in', SEAT_HOLDING_STATUSES);
  switch (tab) {
    case 'waiting':
      return [where('status', '==', 'deposit_paid'), orderBy('answerBy')];
    case 'upcoming':
      // A booking completes on its second day, and stays here until its last.
      return [holdsSeats, where('endDate', '>=', today), orderBy('endDate')];
    case 'past':
      return [holdsSeats, where('endDate', '<', today), orderBy('endDate', 'desc')];
    case 'cancelled':
      return [where('status', 'in', ['cancelled', 'expired']), orderBy('createdAt', 'desc')];
  }
}

export function createBookingQueries(db: Firestore) {
  return {
    watchBooking: createRecordWatcher(db, 'bookings'),

    watchBookings: (request: BookingListRequest, observer: Observer<Booking[]>): Unsubscribe =>
      watchRecords(
        buildQuery(
          db,
          'bookings',
          where(request.party, '==', request.userId),
          ...getTabConstraints(request),
          limit(request.maxCount),
        ),
        observer,
      ),

    watchRefunds: createNewestWatcher(db, 'refunds'),
    watchProblem: createRecordWatcher(db, 'problems'),
    watchPayment: createRecordWatcher(db, 'payments'),
  };
}
