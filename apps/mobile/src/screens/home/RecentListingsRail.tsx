import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useRecentListings } from '../../stores/recentListings';
import { ListingRail } from '../listings/ListingLists';

/** Subscribes apart from Home, so that opening a listing does not render Home's grid again. */
export function RecentListingsRail(): ReactNode {
  return <ListingRail title={t('home.recentlyViewed')} listings={useRecentListings()} />;
}
