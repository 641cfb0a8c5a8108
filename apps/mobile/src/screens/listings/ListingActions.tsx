import { findPriceBeforeDrop, type Listing } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Banner, Chip, ChipRow } from '../../components';
import { useNow } from '../../data/useNow';
import { addToComparison, useComparedTreks } from '../../stores/comparison';
import { PriceAlertSheet } from '../saved/PriceAlertSheet';

function CompareChip({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const treks = useComparedTreks();
  return treks.some(({ id }) => id === listing.id) ? (
    <Chip
      isSelected
      icon="git-compare"
      label={t('compare.open', { trekCount: treks.length })}
      onPress={() => navigation.navigate('Compare')}
    />
  ) : (
    <Chip
      icon="git-compare-outline"
      label={t('compare.add')}
      onPress={() => addToComparison(listing)}
    />
  );
}

export function ListingActions({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const [isAlertOpen, setIsAlertOpen] = useState(false);
  const earlierPricePaisa = findPriceBeforeDrop(listing, useNow());
  return (
    <>
      {earlierPricePaisa !== null && (
        <Banner
          tone="orange"
          icon="trending-down"
          message={t('alerts.priceDrop', { earlierPricePaisa })}
        />
      )}
      <ChipRow>
        {listing.category === 'trek' && <CompareChip listing={listing} />}
        <Chip
          icon="notifications-outline"
          label={t('alerts.set')}
          onPress={() => setIsAlertOpen(true)}
        />
        <Chip
          icon="calculator-outline"
          label={t('budget.short')}
          onPress={() => navigation.navigate('Budget', { listingId: listing.id })}
        />
      </ChipRow>
      {isAlertOpen && <PriceAlertSheet listing={listing} onClose={() => setIsAlertOpen(false)} />}
    </>
  );
}
