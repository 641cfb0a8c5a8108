import { formatShortMonthName, isStay, type Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Column, Divider, FigureStrip, Icon, IconFact, Row, Text } from '../../components';
import { formatAltitude, formatLength, formatTimeOfDay } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Rating } from './Rating';

export function ListingHeadline({ listing }: { listing: Listing }): ReactNode {
  const { maxAltitudeM, difficulty } = listing;
  const timeLabel = t(isStay(listing.category) ? 'listings.checkInBy' : 'listings.startsAt');
  return (
    <Column gap="sm">
      <Text variant="title" role="heading">
        {listing.title}
      </Text>
      <Row wrap gap="md">
        <Row gap="xs">
          <Icon name="location" size={15} color="primary" />
          <Text variant="strong">{t(`region.${listing.region}`)}</Text>
        </Row>
        <Rating {...listing} />
      </Row>
      <Card isCompact>
        <FigureStrip
          figures={[
            { label: t('listings.length'), value: formatLength(listing) },
            maxAltitudeM === null
              ? { label: timeLabel, value: formatTimeOfDay(listing.startTime) }
              : { label: t('listings.maxAltitude'), value: formatAltitude(maxAltitudeM) },
            ...(difficulty
              ? [{ label: t('listings.difficulty'), value: t(`difficulty.${difficulty}`) }]
              : []),
          ]}
        />
      </Card>
    </Column>
  );
}

export function MeetingPointFact({
  trip,
}: {
  trip: Pick<Listing, 'category' | 'meetingPoint' | 'startTime'>;
}): ReactNode {
  const context = isStay(trip.category) ? 'stay' : undefined;
  return (
    <IconFact
      icon="flag"
      tone="blue"
      label={t('listings.meetingPoint', { context })}
      value={trip.meetingPoint}
      note={t('listings.meetingTime', { context, time: trip.startTime })}
    />
  );
}

export function AboutCard({ listing }: { listing: Listing }): ReactNode {
  const language = useLanguage();
  const bestMonths = listing.bestMonths.map((month) => formatShortMonthName(month, language));
  return (
    <Card title={t('listings.about')} icon="information-circle">
      <Text>{listing.description}</Text>
      <Divider />
      <MeetingPointFact trip={listing} />
      {bestMonths.length > 0 && (
        <IconFact
          icon="sunny"
          tone="orange"
          label={t('listings.bestMonths')}
          value={bestMonths.join(', ')}
        />
      )}
    </Card>
  );
}
