import { isStay, type Departure } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Card,
  Pill,
  RecordList,
  ResourcePage,
  SectionHeading,
  SplitRow,
  Text,
  Touchable,
} from '../../components';
import { useLiveList } from '../../data/useLiveQuery';
import { useToday } from '../../data/useNow';
import { formatBothCalendars } from '../../i18n/format';
import type { PageProps } from '../../navigation/routes';
import { useListing } from '../listings/useListing';
import { ListingActionsCard } from './ListingActionsCard';
import { OccupancyBar } from './OccupancyBar';

export function DepartureSummary({ departure }: { departure: Departure }): ReactNode {
  return (
    <>
      <SplitRow
        accessory={
          <Pill
            tone={departure.status === 'open' ? 'green' : 'grey'}
            label={t(`myDepartures.status.${departure.status}`)}
          />
        }
      >
        <Text variant="strong">{formatBothCalendars(departure.startDate)}</Text>
      </SplitRow>
      <OccupancyBar departure={departure} />
    </>
  );
}

export function ManageListingScreen({ route, navigation }: PageProps<'ManageListing'>): ReactNode {
  const { listingId } = route.params;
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
    <ResourcePage title={t('myListings.manage')} resource={useListing(listingId)}>
      {(listing) => (
        <RecordList
          resource={departures}
          header={
            <>
              <ListingActionsCard listing={listing} />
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
