import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@goreto/core';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

export type Collections = {
  [Name in CollectionName]: CollectionReference<RecordOf<Name>, RecordOf<Name>>;
};

export function createCollections(db: Firestore): Collections {
  const entries = COLLECTION_NAMES.map((name) => [name, db.collection(name)]);
  return Object.fromEntries(entries) as Collections;
}
