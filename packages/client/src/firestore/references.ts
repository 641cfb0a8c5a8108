import type { CollectionName, RecordOf } from '@goreto/core';
import {
  collection,
  doc,
  query,
  type DocumentReference,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

export function buildQuery<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  ...constraints: QueryConstraint[]
): Query<RecordOf<Name>> {
  return query(collection(db, name), ...constraints) as Query<RecordOf<Name>>;
}

export function getReference<Name extends CollectionName>(
  db: Firestore,
  name: Name,
  id: string,
): DocumentReference<RecordOf<Name>> {
  return doc(db, name, id) as DocumentReference<RecordOf<Name>>;
}
