import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Page, SectionHeading } from '../../components';
import { usePagedQuery } from '../../data/usePagedQuery';
import { TabHeader } from '../../navigation/TabHeader';
import { useRecentListings } from '../../stores/recentListings';
import { ListingGrid, ListingRail } from '../listings/ListingLists';
import { CategoryTiles } from './CategoryTiles';
import { RegionRail } from './RegionRail';
import { SearchLauncher } from './SearchLauncher';
import { WelcomeCard } from './WelcomeCard';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const recentListings = useRecentListings();
  const newest = usePagedQuery(['listings', {}], (client, cursor) =>
    client.listings.fetchPublished({}, cursor),
  );
  const hasListings = Boolean(newest.data?.length);
  return (
    <Page>
      <TabHeader />
      <SearchLauncher onPress={() => navigation.navigate('PlaceSearch')} />
      <ListingGrid
        resource={newest}
        empty={{ icon: 'trail-sign', title: t('home.emptyTitle'), message: t('home.emptyMessage') }}
        header={
          <>
            <WelcomeCard message={t('home.promise')} />
            <CategoryTiles />
            {hasListings && <RegionRail />}
            <ListingRail title={t('home.recentlyViewed')} listings={recentListings} />
            {hasListings && <SectionHeading title={t('home.newest')} />}
          </>
        }
      />
    </Page>
  );
}
