import type { Booking, NepalDate, Operator } from '@goreto/core';
import { SEAT_HOLDING_STATUSES } from '@goreto/core/startup';
import { limit, orderBy, where, type Firestore } from 'firebase/firestore';
import { fetchRecords } from './firestore/fetch';
import { buildQuery } from './firestore/references';
import type { Observer, Unsubscribe } from './firestore/types';
import { createRecordWatcher, watchRecords } from './firestore/watch';
import { createNewestWatcher } from './firestore/watchNewest';

const NEXT_BOOKING_COUNT = 10;
const MAX_REPEAT_COUNT = 5;

export function createOperatorQueries(db: Firestore) {
  return {
    watchOperator: createRecordWatcher(db, 'operators'),
    watchProfile: createRecordWatcher(db, 'operatorProfiles'),
    watchListings: createNewestWatcher(db, 'listings', 'updatedAt'),
    watchLedger: createNewestWatcher(db, 'ledgerEntries'),
    watchPayouts: createNewestWatcher(db, 'payouts'),

    /** The confirmed bookings that start soonest. */
    watchNextBookings: (
      operatorId: string,
      today: NepalDate,
      observer: Observer<Booking[]>,
    ): Unsubscribe =>
      watchRecords(
        buildQuery(
          db,
          'bookings',
          where('operatorId', '==', operatorId),
          where('status', 'in', ['confirmed', 'fully_paid']),
          where('startDate', '>=', today),
          orderBy('startDate'),
          limit(NEXT_BOOKING_COUNT),
        ),
        observer,
      ),

    /** Bounded by the departure's capacity. */
    watchDepartureBookings: (
      operatorId: string,
      departureId: string,
      observer: Observer<Booking[]>,
    ): Unsubscribe =>
      watchRecords(
        buildQuery(
          db,
          'bookings',
          where('operatorId', '==', operatorId),
          where('departureId', '==', departureId),
          where('status', 'in', SEAT_HOLDING_STATUSES),
        ),
        observer,
      ),

    /** The verification queue, oldest first. */
    watchSubmissions: (maxCount: number, observer: Observer<Operator[]>): Unsubscribe =>
      watchRecords(
        buildQuery(
          db,
          'operators',
          where('submittedAt', '>', 0),
          orderBy('submittedAt'),
          limit(maxCount),
        ),
        observer,
      ),

    /** Other operators with the same registration number. */
    async fetchRepeats({ id, registrationKeys }: Operator): Promise<Operator[]> {
      const matches = buildQuery(
        db,
        'operators',
        where('registrationKeys', 'array-contains-any', registrationKeys),
        limit(MAX_REPEAT_COUNT),
      );
      return (await fetchRecords(matches)).filter((operator) => operator.id !== id);
    },
  };
}
