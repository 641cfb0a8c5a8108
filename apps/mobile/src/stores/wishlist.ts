import { MAX_WISHLIST_SIZE, type WishlistItem } from '@goreto/core/startup';
import { createSyncedStore } from '../offline/createSyncedStore';

export const wishlistStore = createSyncedStore<WishlistItem>({
  key: 'wishlist',
  getId: (item) => item.listingId,
  watch: (client, userId, observer) =>
    client.saved.watchWishlist({ userId }, MAX_WISHLIST_SIZE, observer),
  write: (client, ...change) => client.saved.writeWishlistItem(...change),
});
