import type { RunListingQuery } from '@goreto/core';
import { SORT_ORDERS } from '@goreto/core/startup';
import { documentId, limit, orderBy, startAfter, where, type Firestore } from 'firebase/firestore';
import { fetchRecords } from './firestore/fetch';
import { buildQuery } from './firestore/references';

export function createListingQueryRunner(db: Firestore): RunListingQuery {
  return ({ terms, sort, maxPricePaisa, cursor, maxCount }) => {
    const { field, direction } = SORT_ORDERS[sort];
    return fetchRecords(
      buildQuery(
        db,
        'listings',
        where('status', '==', 'published'),
        where('terms', 'array-contains-any', terms),
        ...(maxPricePaisa === undefined ? [] : [where('pricePaisa', '<=', maxPricePaisa)]),
        orderBy(field, direction),
        orderBy(documentId(), direction),
        ...(cursor ? [startAfter(...cursor)] : []),
        limit(maxCount),
      ),
    );
  };
}
