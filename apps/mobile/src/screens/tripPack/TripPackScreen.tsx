import { countDaysBetween, type Booking } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import {
  BelowFold,
  Button,
  Card,
  HeroCard,
  ResourcePage,
  ScrollBody,
  StickyBar,
  Text,
} from '../../components';
import { createLocalResource } from '../../data/resource';
import { useToday } from '../../data/useNow';
import { useTask } from '../../data/useTask';
import type { PageProps } from '../../navigation/routes';
import { getServices } from '../../services';
import { useTripPacks, type TripPack } from '../../stores/tripPacks';
import { IllnessSigns } from '../ascent/IllnessSigns';
import { CallRow } from '../bookings/CallRow';
import { InclusionsCard } from '../listings/InclusionsCard';
import { RouteCard } from '../listings/RouteCard';
import { ForecastCard } from '../weather/WeatherCard';
import { describeTrip } from './describeTrip';
import { PackingCard } from './PackingCard';
import { VoucherTicket } from './VoucherTicket';

const EMERGENCY_NUMBERS = [
  ['police', '100'],
  ['ambulance', '102'],
  ['touristPolice', '1144'],
] as const;

function describeProgress({ trip }: Booking, dayIndex: number): string {
  if (dayIndex < 0) return t('tripPack.startsIn', { count: -dayIndex });
  const tonight = trip.route[dayIndex];
  return tonight
    ? t('tripPack.tonight', { number: dayIndex + 1, ...tonight })
    : t('listings.day', { number: dayIndex + 1 });
}

function PackContents({ pack }: { pack: TripPack }): ReactNode {
  const { booking } = pack;
  const { trip } = booking;
  const dayIndex = countDaysBetween(booking.startDate, useToday());
  const shareTask = useTask(() => getServices().sharing.shareText(describeTrip(booking)));
  return (
    <>
      <ScrollBody>
        <HeroCard>
          <Text variant="title" color="inverse" role="heading">
            {trip.title}
          </Text>
          <Text color="onForest">{describeProgress(booking, dayIndex)}</Text>
        </HeroCard>
        <VoucherTicket booking={booking} />
        <BelowFold>
          <RouteCard route={trip.route} todayIndex={dayIndex} />
          {trip.category === 'trek' && <ForecastCard forecast={pack.forecast} />}
          <InclusionsCard trip={trip} />
          <PackingCard pack={pack} />
          <Card title={t('tripPack.emergency')} icon="warning">
            {EMERGENCY_NUMBERS.map(([service, phone]) => (
              <CallRow key={service} name={t(`tripPack.services.${service}`)} phone={phone} />
            ))}
          </Card>
          <Card title={t('ascent.signsTitle')} icon="medkit">
            <IllnessSigns />
          </Card>
        </BelowFold>
      </ScrollBody>
      <StickyBar>
        <Button grow icon="share-social" label={t('tripPack.share')} onPress={shareTask.run} />
      </StickyBar>
    </>
  );
}

/** Reads only the phone's own files, so it opens with no network. */
export function TripPackScreen({ route }: PageProps<'TripPack'>): ReactNode {
  const savedPack =
    useTripPacks().find(({ booking }) => booking.id === route.params.bookingId) ?? null;
  return (
    <ResourcePage title={t('tripPack.title')} resource={createLocalResource(savedPack)}>
      {(pack) => <PackContents pack={pack} />}
    </ResourcePage>
  );
}
