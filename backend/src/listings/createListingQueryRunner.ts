import { SORT_ORDERS, type RunListingQuery } from '@goreto/core';
import { FieldPath } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { queryRecords } from '../database/readRecords';

export function createListingQueryRunner({ collections }: Context): RunListingQuery {
  return ({ terms, sort, maxPricePaisa, cursor, maxCount }) => {
    const { field, direction } = SORT_ORDERS[sort];
    let query = collections.listings
      .where('status', '==', 'published')
      .where('terms', 'array-contains-any', terms);
    if (maxPricePaisa !== undefined) query = query.where('pricePaisa', '<=', maxPricePaisa);
    query = query.orderBy(field, direction).orderBy(FieldPath.documentId(), direction);
    return queryRecords((cursor ? query.startAfter(...cursor) : query).limit(maxCount));
  };
}
