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

    setWishlisted(item: WishlistItem, isWishlisted: boolean): Promise<void> {
      const reference = getReference(
        db,
        'wishlistItems',
        getSavedItemId(item.userId, item.listingId),
      );
      return (isWishlisted ? setDoc(reference, item) : deleteDoc(reference)).catch(
        throwActionError,
      );
    },
  };
}
