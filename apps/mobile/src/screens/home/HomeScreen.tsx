import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Page, SectionHeading } from '../../components';
import { usePagedQuery } from '../../data/usePagedQuery';
import { TabHeader } from '../../navigation/TabHeader';
import { ListingGrid } from '../listings/ListingLists';
import { CategoryTiles } from './CategoryTiles';
import { NextPaymentCard } from './NextPaymentCard';
import { RecentListingsRail } from './RecentListingsRail';
import { RegionRail } from './RegionRail';
import { SearchLauncher } from './SearchLauncher';
import { TripPackCards } from './TripPackCards';
import { WelcomeCard } from './WelcomeCard';

export const NEWEST_LISTINGS_KEY = ['newestListings'] as const;

export function HomeScreen(): ReactNode {
  const newest = usePagedQuery(NEWEST_LISTINGS_KEY, (client, cursor) =>
    client.listings.fetchPublished({}, cursor),
  );
  const hasListings = Boolean(newest.data?.length);
  return (
    <Page>
      <TabHeader />
      <SearchLauncher />
      <ListingGrid
        resource={newest}
        empty={{ icon: 'trail-sign', title: t('home.emptyTitle'), message: t('home.emptyMessage') }}
        header={
          <>
            <WelcomeCard />
            <NextPaymentCard />
            <TripPackCards />
            <CategoryTiles />
            {hasListings && <RegionRail />}
            <RecentListingsRail />
            {hasListings && <SectionHeading title={t('home.newest')} />}
          </>
        }
      />
    </Page>
  );
}
