import type { Booking } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, Divider, Icon, Row, Text, Touchable } from '../../components';
import { formatMoney, formatParty, formatWeekday, joinFacts } from '../../i18n/format';
import { useUser } from '../../stores/session';
import { TripSummary } from '../listings/TripSummary';
import { describeDeadline } from './describeDeadline';
import { StatusPill } from './StatusPill';

export function BookingSummary({ booking }: { booking: Booking }): ReactNode {
  const { trip } = booking;
  const isTraveller = booking.travellerId === useUser().id;
  const party = joinFacts(
    !isTraveller && booking.travellerName,
    formatParty(trip, booking.travellers),
  );
  return (
    <TripSummary
      photoId={trip.photoId}
      photoSize={88}
      title={trip.title}
      lines={[formatWeekday(booking.startDate), party]}
    >
      <Row wrap gap="xs" justify="space-between">
        <StatusPill booking={booking} />
        <Text variant="strong">{formatMoney(booking.totalPaisa)}</Text>
      </Row>
    </TripSummary>
  );
}

export function BookingCard({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const deadline = describeDeadline(booking, booking.travellerId === useUser().id);
  return (
    <Touchable onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}>
      <Card isCompact gap="sm">
        <BookingSummary booking={booking} />
        {deadline !== null && (
          <>
            <Divider />
            <Row gap="xs">
              <Icon name="alarm" size={16} color="warning" />
              <Text variant="label" color="warning" grow>
                {deadline}
              </Text>
              <Icon name="chevron-forward" size={16} color="secondary" />
            </Row>
          </>
        )}
      </Card>
    </Touchable>
  );
}
