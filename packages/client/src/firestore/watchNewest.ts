import type { CollectionName, RecordOf } from '@goreto/core';
import { limit, orderBy, where, type Firestore } from 'firebase/firestore';
import { buildQuery } from './references';
import type { Observer, Unsubscribe } from './types';
import { watchRecords } from './watch';

export type ListWatcher<Filter, Item> = (
  filter: Filter,
  maxCount: number,
  observer: Observer<Item[]>,
) => Unsubscribe;

/** A watcher of the records that equal a filter, by `sortField` descending. */
export function createNewestWatcher<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  sortField = 'createdAt',
): ListWatcher<Partial<RecordOf<Name>>, RecordOf<Name>> {
  return (filter, maxCount, observer) => {
    const equalities = Object.entries(filter).map(([field, value]) => where(field, '==', value));
    return watchRecords(
      buildQuery(db, name, ...equalities, orderBy(sortField, 'desc'), limit(maxCount)),
      observer,
    );
  };
}
