import type { Firestore } from 'firebase/firestore';
import { createNewestWatcher } from './firestore/watchNewest';

export function createRewardQueries(db: Firestore) {
  return {
    watchRewards: createNewestWatcher(db, 'rewards', 'costPoints'),
    watchVouchers: createNewestWatcher(db, 'vouchers'),
    watchPointsEntries: createNewestWatcher(db, 'pointsEntries'),
  };
}
