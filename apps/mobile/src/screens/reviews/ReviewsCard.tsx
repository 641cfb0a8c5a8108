import { STAR_COUNTS, type Listing, type Review } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { Button, Card, Column, Divider, ProgressBar, Row, Text } from '../../components';
import { useLiveQuery } from '../../data/useLiveQuery';
import { PublicReview } from './PublicReview';

const SHOWN_REVIEW_COUNT = 2;

export function RatingSpread({
  listing: { ratingAvg, ratingCount, ratingCounts },
}: {
  listing: Listing;
}): ReactNode {
  return (
    <Row gap="xl">
      <Column accessible align="center">
        <Text variant="display">{ratingAvg.toFixed(1)}</Text>
        <Text variant="caption">{t('reviews.count', { count: ratingCount })}</Text>
      </Column>
      <Column grow>
        {[...STAR_COUNTS].reverse().map((stars) => {
          const count = ratingCounts[stars - 1] ?? 0;
          return (
            <Row
              accessible
              role="img"
              key={stars}
              aria-label={`${t('reviews.stars', { count: stars })}: ${t('reviews.count', { count })}`}
            >
              <Text variant="caption">{stars}</Text>
              <Column grow>
                <ProgressBar fraction={count / ratingCount} />
              </Column>
            </Row>
          );
        })}
      </Column>
    </Row>
  );
}

export function ReviewsCard({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const { id: listingId, ratingCount } = listing;
  const { data: reviews = [] } = useLiveQuery<Review[]>(
    ['latestReviews', listingId],
    (client, observer) =>
      client.moderation.watchReviews({ listingId, hidden: false }, SHOWN_REVIEW_COUNT, observer),
  );
  return (
    <Card title={t('reviews.title')} icon="star">
      {ratingCount > 0 ? (
        <RatingSpread listing={listing} />
      ) : (
        <Text variant="strong">{t('listings.unrated')}</Text>
      )}
      <Text variant="caption">{t('reviews.verifiedOnly')}</Text>
      {reviews.map((review) => (
        <Fragment key={review.id}>
          <Divider />
          <PublicReview review={review} />
        </Fragment>
      ))}
      {ratingCount > SHOWN_REVIEW_COUNT && (
        <Button
          isCompact
          variant="neutral"
          label={t('reviews.showAll', { ratingCount })}
          onPress={() => navigation.navigate('ListingReviews', { listingId })}
        />
      )}
    </Card>
  );
}
