import { MAX_WISHLIST_SIZE, type Listing } from '@goreto/core/startup';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../../components';
import { openSavedCopy } from '../../data/useSavedCopy';
import { getServices } from '../../services';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { wishlistStore } from '../../stores/wishlist';
import { colors, radii } from '../../theme';

export function WishlistButton({ listing }: { listing: Listing }): ReactNode {
  const { id: listingId, title } = listing;
  const userId = useUser().id;
  const items = wishlistStore.useItems();
  const isWishlisted = items.some((item) => item.listingId === listingId);

  function toggleWishlisted(): void {
    if (isWishlisted) return wishlistStore.setItem(listingId, null);
    if (items.length >= MAX_WISHLIST_SIZE)
      return showToast(t('wishlist.full', { limit: MAX_WISHLIST_SIZE }), 'error');
    // So that the wishlist can show it offline.
    openSavedCopy(['listing', listingId]).save(listing);
    wishlistStore.setItem(listingId, { userId, listingId, addedAt: getServices().clock.now() });
  }

  return (
    <Touchable
      aria-label={t(isWishlisted ? 'wishlist.remove' : 'wishlist.add', { title })}
      onPress={toggleWishlisted}
    >
      <View style={styles.disc}>
        <Icon
          name={isWishlisted ? 'heart' : 'heart-outline'}
          size={21}
          color={isWishlisted ? 'danger' : 'heading'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 32,
    height: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
