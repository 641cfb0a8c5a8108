import type { DeletionRequest } from '@goreto/core';
import { limit, orderBy, where, type Firestore } from 'firebase/firestore';
import { buildQuery } from './firestore/references';
import type { Observer, Unsubscribe } from './firestore/types';
import { watchRecords } from './firestore/watch';
import { createNewestWatcher } from './firestore/watchNewest';

export function createModerationQueries(db: Firestore) {
  return {
    watchReviews: createNewestWatcher(db, 'reviews'),
    watchReports: createNewestWatcher(db, 'reports'),

    /** The nearest deadline first. */
    watchDeletionRequests: (maxCount: number, observer: Observer<DeletionRequest[]>): Unsubscribe =>
      watchRecords(
        buildQuery(
          db,
          'deletionRequests',
          where('state', 'in', ['pending', 'erasing']),
          orderBy('eraseAt'),
          limit(maxCount),
        ),
        observer,
      ),
  };
}
