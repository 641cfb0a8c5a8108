import type { Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  Card,
  RecordList,
  ResourcePage,
  SectionHeading,
  SplitRow,
  Text,
  Touchable,
} from '../../components';
import { useLiveQuery } from '../../data/useLiveQuery';
import { useTask } from '../../data/useTask';
import { formatParty, joinFacts } from '../../i18n/format';
import type { PageProps } from '../../navigation/routes';
import { getServices } from '../../services';
import { useUser } from '../../stores/session';
import { CallRow } from '../bookings/CallRow';
import { GuestLines } from '../bookings/GuestsCard';
import { StatusPill } from '../bookings/StatusPill';
import { useDeparture } from '../departures/useDeparture';
import { useListing } from '../listings/useListing';
import { DepartureActionsCard } from './DepartureActionsCard';
import { DepartureSummary } from './DepartureSummary';
import { formatGuestCsv } from './formatGuestCsv';

function PartyCard({ booking, onOpen }: { booking: Booking; onOpen(): void }): ReactNode {
  return (
    <Card isCompact gap="xs">
      <Touchable onPress={onOpen}>
        <SplitRow accessory={<StatusPill booking={booking} />}>
          <Text variant="heading" color="primary">
            {joinFacts(booking.reference, formatParty(booking.trip, booking.travellers))}
          </Text>
        </SplitRow>
      </Touchable>
      <GuestLines booking={booking} />
      <CallRow name={booking.travellerName} phone={booking.contactPhone} />
    </Card>
  );
}

export function ManageDepartureScreen({
  route,
  navigation,
}: PageProps<'ManageDeparture'>): ReactNode {
  const { departureId } = route.params;
  const operatorId = useUser().id;
  const resource = useLiveQuery<Booking[]>(['guestList', departureId], (client, observer) =>
    client.operators.watchDepartureBookings(operatorId, departureId, observer),
  );
  const departureResource = useDeparture(departureId);
  const listing = useListing(departureResource.data?.listingId).data;
  const bookings = resource.data ?? [];
  const shareTask = useTask((startDate: string) =>
    getServices().sharing.shareFile({
      name: `guests-${startDate}.csv`,
      mimeType: 'text/csv',
      content: { data: formatGuestCsv(bookings), encoding: 'utf8' },
    }),
  );
  return (
    <ResourcePage title={t('myDepartures.title')} resource={departureResource}>
      {(departure) => (
        <RecordList
          resource={resource}
          renderItem={(booking) => (
            <PartyCard
              booking={booking}
              onOpen={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
            />
          )}
          empty={{
            icon: 'people',
            title: t('myDepartures.noGuestsTitle'),
            message: t(
              departure.status === 'cancelled'
                ? 'myDepartures.guestsRefunded'
                : 'myDepartures.noGuestsMessage',
            ),
          }}
          header={
            <>
              <Card title={listing?.title ?? bookings[0]?.trip.title}>
                <DepartureSummary departure={departure} />
                {departure.cancelReason !== null && <Text>{departure.cancelReason}</Text>}
              </Card>
              {departure.status !== 'cancelled' && (
                <DepartureActionsCard departure={departure} bookings={resource} />
              )}
              <SectionHeading
                title={t('myDepartures.guestList')}
                action={
                  bookings.length > 0
                    ? {
                        icon: 'share-outline',
                        label: t('myDepartures.shareCsv'),
                        onPress: () => shareTask.run(departure.startDate),
                      }
                    : undefined
                }
              />
            </>
          }
        />
      )}
    </ResourcePage>
  );
}
