import { ActionError } from '@goreto/core';
import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

/** Pass a transaction to lock what is read, or the database to read without locks. */
export type Reader = Firestore | Transaction;

type RecordsOf<References> = {
  [Index in keyof References]: References[Index] extends DocumentReference<infer Data>
    ? Data | undefined
    : never;
};

/** Reads several documents in one round trip. A missing document gives `undefined`. */
export async function readRecords<const References extends readonly DocumentReference[]>(
  reader: Reader,
  references: References,
): Promise<RecordsOf<References>> {
  if (references.length === 0) return [] as RecordsOf<References>;
  const snapshots = await (reader as Firestore).getAll(...references);
  return snapshots.map((snapshot) => snapshot.data()) as RecordsOf<References>;
}

/** Throws `not_found` when the document is missing. */
export async function requireRecord<Data>(
  reference: DocumentReference<Data>,
  transaction?: Transaction,
): Promise<Data> {
  const record = (await (transaction?.get(reference) ?? reference.get())).data();
  if (record === undefined) throw new ActionError('not_found');
  return record;
}

export async function queryRecords<Data>(
  query: Query<Data>,
  transaction?: Transaction,
): Promise<Data[]> {
  const snapshot = await (transaction?.get(query) ?? query.get());
  return snapshot.docs.map((document) => document.data());
}
