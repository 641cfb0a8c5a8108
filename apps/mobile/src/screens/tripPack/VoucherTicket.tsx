import { APP_LINK_PREFIX, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Column, Divider, IconFact, Text } from '../../components';
import { formatBikramSambat, formatParty, formatWeekday, joinFacts } from '../../i18n/format';
import { CallRow } from '../bookings/CallRow';
import { StatusPill } from '../bookings/StatusPill';
import { MeetingPointFact } from '../listings/ListingOverview';
import { QrCode } from '../rewards/QrCode';

export function VoucherTicket({ booking }: { booking: Booking }): ReactNode {
  const { trip, startDate, endDate } = booking;
  return (
    <Card>
      <Column align="center" gap="xxs">
        <StatusPill booking={booking} />
        <QrCode text={`${APP_LINK_PREFIX}bookings/${booking.id}`} label={t('tripPack.qrLabel')} />
        <Text selectable variant="title">
          {booking.reference}
        </Text>
        <Text align="center">
          {joinFacts(booking.travellerName, formatParty(trip, booking.travellers))}
        </Text>
      </Column>
      <Divider />
      <IconFact
        icon="calendar"
        label={t('common.firstDay')}
        value={formatWeekday(startDate)}
        note={formatBikramSambat(startDate)}
      />
      {endDate !== startDate && (
        <IconFact
          icon="calendar"
          label={t('common.lastDay')}
          value={formatWeekday(endDate)}
          note={formatBikramSambat(endDate)}
        />
      )}
      <MeetingPointFact trip={trip} />
      <CallRow name={trip.operatorName} phone={trip.operatorPhone} />
    </Card>
  );
}
