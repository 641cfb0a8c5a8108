import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, RecordList, ResourcePage } from '../../components';
import type { PageProps } from '../../navigation/routes';
import { useListing } from '../listings/useListing';
import { PublicReview } from './PublicReview';
import { RatingSpread } from './ReviewsCard';
import { useReviews } from './useReviews';

export function ListingReviewsScreen({ route }: PageProps<'ListingReviews'>): ReactNode {
  const { listingId } = route.params;
  const reviews = useReviews({ listingId, hidden: false });
  return (
    <ResourcePage title={t('reviews.title')} resource={useListing(listingId)}>
      {(listing) => (
        <RecordList
          resource={reviews}
          header={
            <Card title={listing.title}>
              {listing.ratingCount > 0 && <RatingSpread listing={listing} />}
            </Card>
          }
          empty={{
            icon: 'star',
            title: t('reviews.emptyTitle'),
            message: t('reviews.verifiedOnly'),
          }}
          renderItem={(review) => (
            <Card key={review.id} isCompact>
              <PublicReview review={review} />
            </Card>
          )}
        />
      )}
    </ResourcePage>
  );
}
