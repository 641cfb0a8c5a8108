import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Header, Page, RecordList, Text } from '../../components';
import { createLocalResource } from '../../data/resource';
import { formatLength, formatMoney, joinFacts } from '../../i18n/format';
import { wishlistStore } from '../../stores/wishlist';
import { TripSummary } from '../listings/TripSummary';
import { useListing } from '../listings/useListing';
import { getExploreAction } from '../search/getExploreAction';
import { SavedRow } from './SavedRow';

function WishlistRow({ listingId }: { listingId: string }): ReactNode {
  const { data: listing, error } = useListing(listingId);
  const fallbackTitle =
    listing === null
      ? t('wishlist.withdrawn')
      : t(error ? 'common.offlineTitle' : 'common.loading');
  const title = listing?.title ?? fallbackTitle;
  return (
    <SavedRow
      listingId={listingId}
      title={title}
      onRemove={() => wishlistStore.setItem(listingId, null)}
    >
      <TripSummary
        photoId={listing?.photos[0]}
        photoSize={84}
        title={title}
        lines={listing ? [joinFacts(t(`region.${listing.region}`), formatLength(listing))] : []}
      >
        {listing && (
          <Text variant="heading" color="primary">
            {formatMoney(listing.pricePaisa)}
          </Text>
        )}
      </TripSummary>
    </SavedRow>
  );
}

export function WishlistScreen(): ReactNode {
  const items = wishlistStore.useItems().sort((first, second) => second.addedAt - first.addedAt);
  return (
    <Page>
      <Header title={t('navigation.drawer.Wishlist.title')} />
      <RecordList
        resource={createLocalResource(items.map(({ listingId }) => ({ id: listingId })))}
        renderItem={({ id }) => <WishlistRow listingId={id} />}
        empty={{
          icon: 'heart',
          tone: 'red',
          title: t('wishlist.emptyTitle'),
          message: t('wishlist.emptyMessage'),
          action: getExploreAction(),
        }}
      />
    </Page>
  );
}
