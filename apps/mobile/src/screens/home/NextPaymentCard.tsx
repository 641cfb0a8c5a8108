import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, ListRow } from '../../components';
import { useNow } from '../../data/useNow';
import { describeDeadline } from '../bookings/describeDeadline';
import { useBookingList } from '../bookings/useBookingList';

/** The traveller's nearest payment deadline. Missing it costs the seats, or the deposit. */
export function NextPaymentCard(): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { data: bookings = [] } = useBookingList('travellerId', 'upcoming');
  const [booking] = bookings
    .filter(({ status }) => status === 'pending_payment' || status === 'confirmed')
    .filter(({ deadlineAt }) => Number(deadlineAt) > now)
    .sort((first, second) => Number(first.deadlineAt) - Number(second.deadlineAt));
  const deadline = booking && describeDeadline(booking, true);
  if (!deadline) return null;
  return (
    <Card isCompact>
      <ListRow
        icon="wallet"
        tone="red"
        title={deadline}
        subtitle={booking.trip.title}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    </Card>
  );
}
