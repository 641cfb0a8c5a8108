import { findKnownRoute } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Header, Page } from '../../components';
import { usePagedQuery } from '../../data/usePagedQuery';
import { joinFacts } from '../../i18n/format';
import type { PageProps } from '../../navigation/routes';
import { ListingGrid } from './ListingLists';

export function BrowseScreen({ route }: PageProps<'Browse'>): ReactNode {
  const { category, region, routeId } = route.params ?? {};
  const filter = { category, region, routeId };
  const listings = usePagedQuery(['listings', filter], (client, cursor) =>
    client.listings.fetchPublished(filter, cursor),
  );
  const title = joinFacts(
    category && t(`categoryPlural.${category}`),
    region && t(`region.${region}`),
    findKnownRoute(routeId)?.name,
  );
  return (
    <Page>
      <Header title={title} />
      <ListingGrid
        resource={listings}
        empty={{ icon: 'trail-sign', title: t('home.emptyTitle'), message: t('home.emptyMessage') }}
      />
    </Page>
  );
}
