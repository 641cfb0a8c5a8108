import type { Listing, ListingStatus } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Pill, Row } from '../../components';
import { useToday } from '../../data/useNow';
import { formatLength, formatMoney, joinFacts } from '../../i18n/format';
import type { Tone } from '../../theme';
import { TripSummary } from '../listings/TripSummary';
import { hasOpenDates } from './hasOpenDates';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  draft: 'orange',
  published: 'green',
  archived: 'grey',
};

export function OwnListingSummary({ listing }: { listing: Listing }): ReactNode {
  const today = useToday();
  const needsDates = listing.status === 'published' && !hasOpenDates(listing, today);
  return (
    <TripSummary
      photoId={listing.photos[0]}
      photoSize={80}
      title={listing.title}
      lines={[joinFacts(formatMoney(listing.pricePaisa), formatLength(listing))]}
    >
      <Row wrap gap="xs">
        <Pill tone={STATUS_TONES[listing.status]} label={t(`listingStatus.${listing.status}`)} />
        {needsDates && <Pill tone="red" label={t('myListings.noDates')} />}
      </Row>
    </TripSummary>
  );
}
