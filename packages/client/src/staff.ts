import type { Firestore } from 'firebase/firestore';
import { createNewestWatcher } from './firestore/watchNewest';

export function createStaffQueries(db: Firestore) {
  return {
    watchAuditEntries: createNewestWatcher(db, 'auditEntries'),
  };
}
