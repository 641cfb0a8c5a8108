import { toListingFormValues, type Listing, type ListingStatus } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Banner, Button, Card, Tiles, type Tile } from '../../components';
import { callAction } from '../../data/client';
import { useTask } from '../../data/useTask';
import { askConfirmation } from '../../stores/dialog';
import { showListing } from '../listings/useListing';
import { saveListingDraft } from '../listingWizard/listingDrafts';
import { OwnListingSummary } from './OwnListingSummary';
import { PriceSheet } from './PriceSheet';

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

interface ListingActionsCardProps {
  listing: Listing;
  isFromServer: boolean;
}

export function ListingActionsCard({ listing, isFromServer }: ListingActionsCardProps): ReactNode {
  const navigation = useNavigation();
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);
  const statusTask = useTask((status: ListingStatus) => changeStatus(listing, status));

  function duplicateListing(): void {
    const listingId = randomUUID();
    saveListingDraft(listingId, {
      ...toListingFormValues(listing),
      title: t('myListings.copyTitle', { title: listing.title }),
    });
    navigation.navigate('ListingWizard', { listingId });
  }

  const tiles: Tile[] = [
    {
      icon: 'create',
      tone: 'green',
      label: t('common.edit'),
      onPress: () => navigation.navigate('ListingWizard', { listingId: listing.id }),
    },
    {
      icon: 'pricetag',
      tone: 'orange',
      label: t('myListings.changePrice'),
      // The sheet saves the whole listing, so an offline copy would undo newer edits.
      isDisabled: !isFromServer,
      onPress: () => setIsPriceSheetOpen(true),
    },
    {
      icon: 'eye',
      tone: 'blue',
      label: t('myListings.preview'),
      onPress: () => showListing(listing),
    },
    { icon: 'copy', tone: 'purple', label: t('myListings.duplicate'), onPress: duplicateListing },
  ];
  const statusTile = { tone: 'grey', isDisabled: statusTask.isRunning } as const;
  if (listing.status === 'published') {
    tiles.push({
      ...statusTile,
      icon: 'eye-off',
      label: t('myListings.unpublish'),
      onPress: () => statusTask.run('draft'),
    });
  }
  if (listing.status !== 'archived') {
    tiles.push({
      ...statusTile,
      icon: 'archive',
      label: t('myListings.archive'),
      onPress: () => statusTask.run('archived'),
    });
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
      <Tiles columnCount={3} tiles={tiles} />
      {listing.status !== 'published' && (
        <Button
          label={t('myListings.publish')}
          isBusy={statusTask.isRunning}
          onPress={() => statusTask.run('published')}
        />
      )}
      {isPriceSheetOpen && (
        <PriceSheet listing={listing} onClose={() => setIsPriceSheetOpen(false)} />
      )}
    </Card>
  );
}
