import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, ListRow } from '../../components';
import { useToday } from '../../data/useNow';
import { useTripPacks } from '../../stores/tripPacks';

/** The packs of trips under way, and of the next one. Later ones open from their bookings. */
export function TripPackCards(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const bookings = useTripPacks().map(({ booking }) => booking);
  const startedCount = bookings.filter(({ startDate }) => startDate <= today).length;
  return bookings.slice(0, startedCount + 1).map(({ id: bookingId, trip, startDate }) => (
    <Card key={bookingId} isCompact>
      <ListRow
        icon="bag-handle"
        tone="orange"
        title={t('tripPack.homeTitle', { title: trip.title })}
        subtitle={t('tripPack.homeSubtitle', { startDate })}
        onPress={() => navigation.navigate('TripPack', { bookingId })}
      />
    </Card>
  ));
}
