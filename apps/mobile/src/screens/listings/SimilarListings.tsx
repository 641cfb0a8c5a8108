import { getFacetTerm, uniqueBy, type Listing } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../data/useServerQuery';
import { ListingRail } from './ListingLists';

const LISTINGS_PER_QUERY = 4;

/** The same category in the same region, then the same category and difficulty anywhere. */
export function SimilarListings({ listing }: { listing: Listing }): ReactNode {
  const { category, region, difficulty } = listing;
  const terms = [getFacetTerm({ category, region }), getFacetTerm({ category, difficulty })];
  const { data = [] } = useServerQuery(['similar', terms], (client) =>
    Promise.all(
      terms.map((term) =>
        client.listings.runQuery({ terms: [term], sort: 'rating', maxCount: LISTINGS_PER_QUERY }),
      ),
    ),
  );
  const similarListings = uniqueBy(data.flat(), ({ id }) => id).filter(
    ({ id }) => id !== listing.id,
  );
  return <ListingRail title={t('listings.similar')} listings={similarListings} />;
}
