import type { Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, IconFact } from '../../components';
import { formatLength, formatWeekday } from '../../i18n/format';
import { MessageButton } from '../chat/MessageButton';
import { MeetingPointFact } from '../listings/ListingOverview';
import { CallRow } from './CallRow';

export function BookingFactsCard({
  booking,
  isTraveller,
}: {
  booking: Booking;
  isTraveller: boolean;
}): ReactNode {
  const { trip, startDate, endDate } = booking;
  const dates =
    startDate === endDate
      ? formatWeekday(startDate)
      : t('format.dateRange', { startDate, endDate });
  return (
    <Card title={t('bookings.trip')} icon="map">
      <IconFact
        icon="calendar"
        label={t('bookings.dates')}
        value={dates}
        note={formatLength(trip)}
      />
      <MeetingPointFact trip={trip} />
      {isTraveller ? (
        <CallRow name={trip.operatorName} phone={trip.operatorPhone} />
      ) : (
        <CallRow name={booking.travellerName} phone={booking.contactPhone} />
      )}
      <MessageButton
        label={t(isTraveller ? 'chat.messageOperator' : 'chat.messageTraveller')}
        subject={{ bookingId: booking.id }}
      />
    </Card>
  );
}
