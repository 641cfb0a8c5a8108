import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logFailure } from '../logFailure';

const PAGE_SIZE = 20;

/**
 * Runs `processRecord` on every match of `query`, one page at a time and concurrently within a
 * page. A record that fails is logged and skipped. Returns the number of failures.
 */
export async function sweepQuery<Data>(
  sweepName: string,
  query: Query<Data>,
  processRecord: (record: Data, id: string) => Promise<unknown>,
): Promise<number> {
  let failureCount = 0;
  let cursor: QueryDocumentSnapshot<Data> | undefined;
  do {
    const pageQuery: Query<Data> = cursor ? query.startAfter(cursor) : query;
    const { docs } = await pageQuery.limit(PAGE_SIZE).get();
    await Promise.all(
      docs.map(async (document) => {
        try {
          await processRecord(document.data(), document.id);
        } catch (error) {
          failureCount += 1;
          logFailure(sweepName, error, { recordId: document.id });
        }
      }),
    );
    cursor = docs[PAGE_SIZE - 1];
  } while (cursor);
  return failureCount;
}
