import type { Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Row, Text, Touchable } from '../../components';
import { formatAltitude, formatLength, formatMoney, joinFacts } from '../../i18n/format';
import { Rating } from '../listings/Rating';
import { TripSummary } from '../listings/TripSummary';
import { showListing } from '../listings/useListing';

export function ListingRow({
  listing,
  onPress = showListing,
}: {
  listing: Listing;
  onPress?(listing: Listing): void;
}): ReactNode {
  const facts = joinFacts(
    t(`region.${listing.region}`),
    formatLength(listing),
    listing.maxAltitudeM !== null && formatAltitude(listing.maxAltitudeM),
  );
  return (
    <Touchable onPress={() => onPress(listing)}>
      <TripSummary photoId={listing.photos[0]} photoSize={72} title={listing.title} lines={[facts]}>
        <Row wrap justify="space-between">
          <Text variant="heading" color="primary">
            {formatMoney(listing.pricePaisa)}
          </Text>
          <Rating {...listing} />
        </Row>
      </TripSummary>
    </Touchable>
  );
}
