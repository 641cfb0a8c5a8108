import type { WishlistItem } from '@goreto/core';
import { getSavedItemId } from '@goreto/core/startup';
import { deleteDoc, setDoc, type Firestore } from 'firebase/firestore';
import { getReference } from './firestore/references';
import { createNewestWatcher } from './firestore/watchNewest';
import { throwActionError } from './toActionError';

export function createSavedApi(db: Firestore) {
  return {
    watchWishlist: createNewestWatcher(db, 'wishlistItems', 'addedAt'),
    watchPriceAlerts: createNewestWatcher(db, 'priceAlerts'),
    watchWaitlist: createNewestWatcher(db, 'waitlistEntries', 'travellers'),

    /** A null `item` deletes it. */
    writeWishlistItem(userId: string, listingId: string, item: WishlistItem | null): Promise<void> {
      const reference = getReference(db, 'wishlistItems', getSavedItemId(userId, listingId));
      return (item ? setDoc(reference, item) : deleteDoc(reference)).catch(throwActionError);
    },
  };
}
