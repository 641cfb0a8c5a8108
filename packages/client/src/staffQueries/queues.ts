import type { RecordOf } from '@goreto/core';
import {
  getCountFromServer,
  limit,
  limitToLast,
  orderBy,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { buildQuery } from '../firestore/references';
import type { Observer, Unsubscribe } from '../firestore/types';
import { watchRecords } from '../firestore/watch';
import { throwActionError } from '../toActionError';

/** The records of each collection that wait for staff, the most urgent first. */
const QUEUE_CONSTRAINTS = {
  operators: [where('submittedAt', '>', 0), orderBy('submittedAt')],
  reports: [orderBy('createdAt')],
  deletionRequests: [where('state', 'in', ['pending', 'erasing']), orderBy('eraseAt')],
  problems: [where('state', '==', 'open'), orderBy('createdAt')],
  refunds: [where('state', '==', 'needs_person'), orderBy('createdAt')],
  payments: [where('needsAttention', '==', true), orderBy('createdAt')],
};

type QueueName = keyof typeof QUEUE_CONSTRAINTS;

export function createQueueQueries(db: Firestore) {
  function buildQueueQuery<Name extends QueueName>(
    name: Name,
    ...constraints: QueryConstraint[]
  ): Query<RecordOf<Name>> {
    return buildQuery(db, name, ...QUEUE_CONSTRAINTS[name], ...constraints);
  }

  return {
    watchQueue: <Name extends QueueName>(
      name: Name,
      maxCount: number,
      observer: Observer<RecordOf<Name>[]>,
    ): Unsubscribe => watchRecords(buildQueueQuery(name, limit(maxCount)), observer),

    /** New work joins the end of a queue, so one document is enough to detect every arrival. */
    watchQueueTail: (name: QueueName, observer: Observer<{ id: string }[]>): Unsubscribe =>
      watchRecords(buildQueueQuery(name, limitToLast(1)), observer),

    async countQueue(name: QueueName): Promise<number> {
      const snapshot = await getCountFromServer(buildQueueQuery(name)).catch(throwActionError);
      return snapshot.data().count;
    },
  };
}
