import { toListingFormValues, type Listing, type ListingStatus } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Button, Card, Chip, ChipRow } from '../../components';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';
import { askConfirmation } from '../../stores/dialog';
import { showListing } from '../listings/useListing';
import { saveListingDraft } from '../listingWizard/listingDrafts';
import { OwnListingSummary } from './OwnListingSummary';

async function changeStatus(listing: Listing, status: ListingStatus): Promise<void> {
  const isConfirmed =
    listing.status !== 'published' ||
    (await askConfirmation({
      title: t('myListings.stopSalesTitle'),
      message: t('myListings.stopSalesMessage'),
      confirmLabel: t('myListings.stopSales'),
      isDestructive: true,
    }));
  if (isConfirmed)
    await callAction('catalogue.setListingStatus', { listingId: listing.id, status });
}

export function ListingActionsCard({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const statusTask = useTask((status: ListingStatus) => changeStatus(listing, status));

  function duplicateListing(): void {
    const listingId = randomUUID();
    saveListingDraft(listingId, {
      ...toListingFormValues(listing),
      title: t('myListings.copyTitle', { title: listing.title }),
    });
    navigation.navigate('ListingWizard', { listingId });
  }

  return (
    <Card isCompact gap="sm">
      <OwnListingSummary listing={listing} />
      {listing.unpublishReason !== null && (
        <Banner
          tone="red"
          icon="eye-off"
          title={t('myListings.unpublishedByStaff')}
          message={listing.unpublishReason}
        />
      )}
      <ChipRow>
        <Chip
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ListingWizard', { listingId: listing.id })}
        />
        <Chip
          icon="eye-outline"
          label={t('myListings.preview')}
          onPress={() => showListing(listing)}
        />
        <Chip icon="copy-outline" label={t('myListings.duplicate')} onPress={duplicateListing} />
        {listing.status === 'published' && (
          <Chip
            icon="eye-off-outline"
            label={t('myListings.unpublish')}
            onPress={() => statusTask.run('draft')}
          />
        )}
        {listing.status !== 'archived' && (
          <Chip
            icon="archive-outline"
            label={t('myListings.archive')}
            onPress={() => statusTask.run('archived')}
          />
        )}
      </ChipRow>
      {listing.status !== 'published' && (
        <Button
          label={t('myListings.publish')}
          isBusy={statusTask.isRunning}
          onPress={() => statusTask.run('published')}
        />
      )}
    </Card>
  );
}
