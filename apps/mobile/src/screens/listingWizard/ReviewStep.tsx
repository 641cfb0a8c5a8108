import { buildListing, listingFormSchema, type ListingFormValues } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Banner, Card, FactRow } from '../../components';
import { formatMoney } from '../../i18n/format';
import { Gallery } from '../listings/Gallery';
import { InclusionsCard } from '../listings/InclusionsCard';
import { AboutCard, ListingHeadline } from '../listings/ListingOverview';
import { RouteCard } from '../listings/RouteCard';

const PREVIEW_IDENTITY = { id: 'preview', operatorId: '', operatorName: '' };

/** The listing as travellers will see it. */
export function ReviewStep({
  control,
  pendingPhotoCount,
}: {
  control: Control<ListingFormValues>;
  pendingPhotoCount: number;
}): ReactNode {
  const listing = buildListing(PREVIEW_IDENTITY, listingFormSchema.parse(useWatch({ control })), 0);
  return (
    <>
      {pendingPhotoCount > 0 && (
        <Banner
          tone="orange"
          icon="cloud-upload"
          title={t('uploads.waiting', { count: pendingPhotoCount })}
          message={t('wizard.finishPhotos')}
        />
      )}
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
