import type { Operator, RecordOf } from '@goreto/core';
import { uniqueBy } from '@goreto/core/startup';
import {
  documentId,
  limit,
  orderBy,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { fetchPage, fetchRecords } from '../firestore/fetch';
import { buildQuery } from '../firestore/references';
import type { Observer, Page, PageCursor, Unsubscribe } from '../firestore/types';
import { watchRecords } from '../firestore/watch';

const MAX_QUERIED_WORDS = 3;
const EXPORT_PAGE_SIZE = 500;

interface OperatorSearchTerms {
  words: string[];
  registrationKey: string;
  phone: string | null;
}

export function createOperatorDirectory(db: Firestore) {
  const fetchMatches = (filter: QueryConstraint, maxCount: number): Promise<Operator[]> =>
    fetchRecords(buildQuery(db, 'operators', filter, limit(maxCount)));

  /** A query takes one word, and any word may be too common to narrow it, so several are tried. */
  async function findByName(words: string[], maxCount: number): Promise<Operator[]> {
    const candidates = await Promise.all(
      words
        .slice(0, MAX_QUERIED_WORDS)
        .map((word) => fetchMatches(where('nameWords', 'array-contains', word), maxCount)),
    );
    return candidates
      .flat()
      .filter(({ nameWords }) =>
        words.every((word) => nameWords.some((nameWord) => nameWord.startsWith(word))),
      );
  }

  return {
    watchOperators: (maxCount: number, observer: Observer<Operator[]>): Unsubscribe =>
      watchRecords(buildQuery(db, 'operators', orderBy('businessName'), limit(maxCount)), observer),

    async findOperators(
      { words, registrationKey, phone }: OperatorSearchTerms,
      maxCount: number,
    ): Promise<Operator[]> {
      const matches = await Promise.all([
        fetchMatches(where('registrationKeys', 'array-contains', registrationKey), maxCount),
        phone ? fetchMatches(where('phone', '==', phone), maxCount) : findByName(words, maxCount),
      ]);
      return uniqueBy(matches.flat(), ({ id }) => id);
    },

    /** All of an operator's records, newest first. Only an export should read this many. */
    async fetchStatementRecords<Name extends 'ledgerEntries' | 'payouts'>(
      name: Name,
      operatorId: string,
    ): Promise<RecordOf<Name>[]> {
      const orderedQuery = buildQuery(
        db,
        name,
        where('operatorId', '==', operatorId),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
      );
      const records: RecordOf<Name>[] = [];
      let cursor: PageCursor | null = null;
      do {
        const page: Page<RecordOf<Name>> = await fetchPage(orderedQuery, {
          pageSize: EXPORT_PAGE_SIZE,
          cursor,
          getCursor: ({ createdAt, id }) => [createdAt, id],
        });
        records.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return records;
    },
  };
}
