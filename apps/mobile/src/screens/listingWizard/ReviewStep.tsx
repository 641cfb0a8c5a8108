import { buildListing, getListingFormSchema, type ListingFormValues } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Card, FactRow } from '../../components';
import { formatMoney } from '../../i18n/format';
import { Gallery } from '../listings/Gallery';
import { InclusionsCard } from '../listings/InclusionsCard';
import { AboutCard, ListingHeadline } from '../listings/ListingOverview';
import { RouteCard } from '../listings/RouteCard';
import { UploadStatus } from '../uploads/UploadStatus';
import type { UploadQueue } from '../uploads/useUploadQueue';

const PREVIEW_IDENTITY = { id: 'preview', operatorId: '', operatorName: '' };

/** The listing as travellers will see it. */
export function ReviewStep({
  control,
  queue,
}: {
  control: Control<ListingFormValues>;
  queue: UploadQueue;
}): ReactNode {
  const listing = buildListing(
    PREVIEW_IDENTITY,
    getListingFormSchema().parse(useWatch({ control })),
    0,
  );
  return (
    <>
      <UploadStatus queue={queue} />
      <Gallery photoIds={listing.photos} />
      <ListingHeadline listing={listing} />
      <Card isCompact>
        <FactRow
          isTotal
          color="primary"
          label={t('listings.finalPrice')}
          value={formatMoney(listing.pricePaisa)}
        />
      </Card>
      <AboutCard listing={listing} />
      <InclusionsCard trip={listing} />
      <RouteCard route={listing.route} />
    </>
  );
}
