import type { CollectionName, RecordOf } from '@goreto/core';
import type { Firestore } from 'firebase/firestore';
import type { Observer, Unsubscribe } from './firestore/types';
import { createRecordWatcher } from './firestore/watch';
import { createNewestWatcher } from './firestore/watchNewest';
import { createBookingSearch } from './staffQueries/bookingSearch';
import { createOperatorDirectory } from './staffQueries/operatorDirectory';
import { createQueueQueries } from './staffQueries/queues';

export function createStaffQueries(db: Firestore) {
  return {
    ...createQueueQueries(db),
    ...createOperatorDirectory(db),
    findBookings: createBookingSearch(db),
    watchAuditEntries: createNewestWatcher(db, 'auditEntries'),
    watchBookings: createNewestWatcher(db, 'bookings'),
    watchPayments: createNewestWatcher(db, 'payments'),
    watchRecord: <Name extends CollectionName>(
      name: Name,
      id: string,
      observer: Observer<RecordOf<Name> | null>,
    ): Unsubscribe => createRecordWatcher(db, name)(id, observer),
  };
}
