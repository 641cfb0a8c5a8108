import { isLive, type Booking } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Bullet, Button, Card, Text } from '../../components';
import { joinFacts } from '../../i18n/format';

export function GuestLines({ booking }: { booking: Booking }): ReactNode {
  const missingCount = booking.travellers - booking.guests.length;
  return (
    <>
      {booking.guests.map(({ name, nationality }, index) => (
        <Bullet key={index} icon="person-circle-outline" text={joinFacts(name, nationality)} />
      ))}
      {missingCount > 0 && (
        <Text variant="caption">{t('guests.missing', { count: missingCount })}</Text>
      )}
    </>
  );
}

export function GuestsCard({
  booking,
  isTraveller,
}: {
  booking: Booking;
  isTraveller: boolean;
}): ReactNode {
  const navigation = useNavigation();
  if (!isLive(booking)) return null;
  return (
    <Card title={t('guests.title')} icon="people" gap="sm">
      <GuestLines booking={booking} />
      {isTraveller && (
        <Button
          isCompact
          variant="outline"
          label={t(booking.guests.length > 0 ? 'guests.edit' : 'guests.add')}
          onPress={() => navigation.navigate('Guests', { bookingId: booking.id })}
        />
      )}
    </Card>
  );
}
