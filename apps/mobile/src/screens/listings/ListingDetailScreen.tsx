import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { Button, Column, Header, Page, ResourceBody, StickyBar, Text } from '../../components';
import { formatMoney } from '../../i18n/format';
import type { PageProps } from '../../navigation/routes';
import { recordListingView } from '../../stores/recentListings';
import { useUser } from '../../stores/session';
import { DeparturesCard } from '../departures/DeparturesCard';
import { Gallery } from './Gallery';
import { InclusionsCard } from './InclusionsCard';
import { AboutCard, ListingHeadline } from './ListingOverview';
import { OperatorCard } from './OperatorCard';
import { RouteCard } from './RouteCard';
import { useListing } from './useListing';

export function ListingDetailScreen({ route, navigation }: PageProps<'ListingDetail'>): ReactNode {
  const { listingId } = route.params;
  const user = useUser();
  const resource = useListing(listingId);
  const { data } = resource;
  const isOwnListing = data?.operatorId === user.id;
  useEffect(() => {
    if (data !== undefined && !isOwnListing) recordListingView(listingId, data);
  }, [listingId, data, isOwnListing]);

  const openBookingForm = (departureId?: string): void =>
    navigation.navigate('BookingForm', { listingId, departureId });

  return (
    <Page>
      <Header title={data ? t(`category.${data.category}`) : t('listings.title')} />
      <ResourceBody resource={resource}>
        {(listing) => (
          <>
            <Gallery photoIds={listing.photos} />
            <ListingHeadline listing={listing} />
            <OperatorCard listing={listing} />
            <AboutCard listing={listing} />
            <InclusionsCard trip={listing} />
            <RouteCard route={listing.route} />
            <DeparturesCard listing={listing} onSelect={({ id }) => openBookingForm(id)} />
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
