import type { Booking } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, EmptyState, ResourceFallback, SectionHeading, Touchable } from '../../components';
import type { Resource } from '../../data/resource';
import { formatBothCalendars } from '../../i18n/format';
import { openTab } from '../../navigation/navigationRef';
import { useDeparture } from '../departures/useDeparture';
import { TripSummary } from '../listings/TripSummary';
import { OccupancyBar } from '../myListings/OccupancyBar';

const SHOWN_DEPARTURE_COUNT = 4;

function NextDepartureCard({
  booking: { departureId, trip, startDate },
}: {
  booking: Booking;
}): ReactNode {
  const navigation = useNavigation();
  const departure = useDeparture(departureId).data;
  return (
    <Touchable onPress={() => navigation.navigate('ManageDeparture', { departureId })}>
      <Card isCompact>
        <TripSummary
          photoId={trip.photoId}
          title={trip.title}
          lines={[formatBothCalendars(startDate)]}
        >
          {departure && <OccupancyBar departure={departure} />}
        </TripSummary>
      </Card>
    </Touchable>
  );
}

/** The soonest departures that have confirmed guests. */
export function NextDepartures({ resource }: { resource: Resource<Booking[]> }): ReactNode {
  const bookingsByDeparture = new Map(
    resource.data?.map((booking) => [booking.departureId, booking]),
  );
  return (
    <>
      <SectionHeading title={t('operator.nextDepartures')} />
      {!resource.data && <ResourceFallback resource={resource} placeholderRowCount={1} />}
      {resource.data?.length === 0 && (
        <EmptyState
          icon="calendar"
          title={t('operator.noGuestsTitle')}
          message={t('operator.noGuestsMessage')}
          action={{ label: t('myListings.title'), onPress: () => openTab('MyListings') }}
        />
      )}
      {[...bookingsByDeparture.values()].slice(0, SHOWN_DEPARTURE_COUNT).map((booking) => (
        <NextDepartureCard key={booking.departureId} booking={booking} />
      ))}
    </>
  );
}
