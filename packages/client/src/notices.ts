import { limit, where, writeBatch, type Firestore } from 'firebase/firestore';
import { fetchRecords } from './firestore/fetch';
import { buildQuery, getReference } from './firestore/references';
import { createNewestWatcher } from './firestore/watchNewest';
import { throwActionError } from './toActionError';

const BATCH_SIZE = 200;

export function createNoticeApi(db: Firestore) {
  function markRead(noticeIds: string[]): Promise<void> {
    const batch = writeBatch(db);
    for (const noticeId of noticeIds)
      batch.update(getReference(db, 'notices', noticeId), { isRead: true });
    return batch.commit().catch(throwActionError);
  }

  async function markAllRead(userId: string): Promise<void> {
    const unread = await fetchRecords(
      buildQuery(
        db,
        'notices',
        where('userId', '==', userId),
        where('isRead', '==', false),
        limit(BATCH_SIZE),
      ),
    );
    await markRead(unread.map(({ id }) => id));
    if (unread.length === BATCH_SIZE) await markAllRead(userId);
  }

  return { watchNotices: createNewestWatcher(db, 'notices'), markRead, markAllRead };
}
