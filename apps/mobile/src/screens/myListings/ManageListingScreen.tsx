import { isStay, type Departure } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, RecordList, ResourcePage, SectionHeading, Touchable } from '../../components';
import { useLiveList } from '../../data/useLiveQuery';
import { useToday } from '../../data/useNow';
import type { PageProps } from '../../navigation/routes';
import { useListing } from '../listings/useListing';
import { DepartureSummary } from './DepartureSummary';
import { ListingActionsCard } from './ListingActionsCard';

export function ManageListingScreen({ route, navigation }: PageProps<'ManageListing'>): ReactNode {
  const { listingId } = route.params;
  const resource = useListing(listingId);
  const fromDate = useToday();
  const departures = useLiveList<Departure>(
    ['ownDepartures', listingId],
    (client, maxCount, observer) =>
      client.listings.watchDepartures(
        { listingId, fromDate, maxCount, statuses: ['open', 'closed', 'cancelled'] },
        observer,
      ),
  );
  const addAction = {
    icon: 'add',
    label: t('myDepartures.add'),
    onPress: () => navigation.navigate('AddDepartures', { listingId }),
  } as const;
  return (
    <ResourcePage title={t('myListings.manage')} resource={resource}>
      {(listing) => (
        <RecordList
          resource={departures}
          header={
            <>
              <ListingActionsCard listing={listing} isFromServer={resource.isFromServer === true} />
              <SectionHeading
                title={t(isStay(listing.category) ? 'departures.checkInDates' : 'departures.title')}
                action={addAction}
              />
            </>
          }
          empty={{
            icon: 'calendar',
            title: t('myDepartures.emptyTitle'),
            message: t('myDepartures.emptyMessage'),
          }}
          renderItem={(departure) => (
            <Touchable
              onPress={() => navigation.navigate('ManageDeparture', { departureId: departure.id })}
            >
              <Card isCompact gap="sm">
                <DepartureSummary departure={departure} />
              </Card>
            </Touchable>
          )}
        />
      )}
    </ResourcePage>
  );
}
