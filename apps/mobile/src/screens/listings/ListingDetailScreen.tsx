import { APP_LINK_PREFIX, type Listing } from '@goreto/core';
import { t } from 'i18next';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import {
  BelowFold,
  Button,
  Column,
  Header,
  IconButton,
  Page,
  ResourceBody,
  StickyBar,
  Text,
} from '../../components';
import { useTask } from '../../data/useTask';
import { formatMoney } from '../../i18n/format';
import type { PageProps } from '../../navigation/routes';
import { getServices } from '../../services';
import { recordListingView } from '../../stores/recentListings';
import { useUser } from '../../stores/session';
import { AscentCard } from '../ascent/AscentCard';
import { DeparturesCard } from '../departures/DeparturesCard';
import { useClearNotices } from '../notices/useUnreadNotices';
import { ReviewsCard } from '../reviews/ReviewsCard';
import { WishlistButton } from '../saved/WishlistButton';
import { WeatherCard } from '../weather/WeatherCard';
import { Gallery } from './Gallery';
import { InclusionsCard } from './InclusionsCard';
import { ListingActions } from './ListingActions';
import { AboutCard, ListingHeadline } from './ListingOverview';
import { OperatorCard } from './OperatorCard';
import { RouteCard } from './RouteCard';
import { SimilarListings } from './SimilarListings';
import { useListing } from './useListing';

function HeaderActions({ listing }: { listing: Listing }): ReactNode {
  const { id, title, pricePaisa } = listing;
  const shareTask = useTask(() =>
    getServices().sharing.shareText(
      t('listings.shareText', { title, pricePaisa, link: `${APP_LINK_PREFIX}listings/${id}` }),
    ),
  );
  return (
    <>
      <IconButton icon="share-social-outline" label={t('common.share')} onPress={shareTask.run} />
      <WishlistButton listing={listing} />
    </>
  );
}

export function ListingDetailScreen({ route, navigation }: PageProps<'ListingDetail'>): ReactNode {
  const { listingId } = route.params;
  const user = useUser();
  const resource = useListing(listingId);
  const { data } = resource;
  const isOwnListing = data?.operatorId === user.id;
  useClearNotices(`listings/${listingId}`);
  // Deferred, because recording a view writes a file and renders a rail on Home.
  const isDrawn = useDeferredValue(true, false);
  useEffect(() => {
    if (isDrawn && data !== undefined && !isOwnListing) recordListingView(listingId, data);
  }, [isDrawn, listingId, data, isOwnListing]);

  const openBookingForm = (departureId?: string): void =>
    navigation.navigate('BookingForm', { listingId, departureId });

  return (
    <Page>
      <Header
        title={data ? t(`category.${data.category}`) : t('listings.title')}
        actions={data && <HeaderActions listing={data} />}
      />
      <ResourceBody resource={resource}>
        {(listing) => (
          <>
            <Gallery photoIds={listing.photos} />
            <ListingHeadline listing={listing} />
            <ListingActions listing={listing} />
            <OperatorCard listing={listing} />
            <BelowFold>
              <AboutCard listing={listing} />
              <InclusionsCard trip={listing} />
              <DeparturesCard listing={listing} onSelect={({ id }) => openBookingForm(id)} />
              {listing.category === 'trek' && <WeatherCard listingId={listingId} />}
              <RouteCard route={listing.route} />
              <AscentCard route={listing.route} />
              <ReviewsCard listing={listing} />
              <SimilarListings listing={listing} />
            </BelowFold>
          </>
        )}
      </ResourceBody>
      {data && (
        <StickyBar>
          <Column accessible>
            <Text variant="section" color="primary">
              {formatMoney(data.pricePaisa)}
            </Text>
            <Text variant="caption">{t('listings.finalPrice')}</Text>
          </Column>
          {!isOwnListing && <Button grow label={t('listings.book')} onPress={openBookingForm} />}
        </StickyBar>
      )}
    </Page>
  );
}
