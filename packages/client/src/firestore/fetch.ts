import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { throwActionError, toActionError } from '../toActionError';
import type { Page, PageCursor } from './types';

/** Throws `unreachable` offline, where `getDocs` would succeed with no documents. */
export async function fetchRecords<Data>(recordQuery: Query<Data>): Promise<Data[]> {
  const snapshot = await getDocsFromServer(recordQuery).catch(throwActionError);
  return snapshot.docs.map((document) => document.data());
}

/** Null for a document that is missing or that the rules hide. */
export async function fetchRecord<Data>(reference: DocumentReference<Data>): Promise<Data | null> {
  try {
    return (await getDocFromServer(reference)).data() ?? null;
  } catch (error) {
    return toActionError(error).code === 'forbidden' ? null : throwActionError(error);
  }
}

interface PageRequest<Data> {
  pageSize: number;
  cursor: PageCursor | null;
  /** Returns the record's values for the query's `orderBy` fields. */
  getCursor(record: Data): PageCursor;
}

export async function fetchPage<Data>(
  orderedQuery: Query<Data>,
  { pageSize, cursor, getCursor }: PageRequest<Data>,
): Promise<Page<Data>> {
  const remainingQuery = cursor ? query(orderedQuery, startAfter(...cursor)) : orderedQuery;
  const items = await fetchRecords(query(remainingQuery, limit(pageSize)));
  const lastItem = items[pageSize - 1];
  return { items, nextCursor: lastItem ? getCursor(lastItem) : null };
}
