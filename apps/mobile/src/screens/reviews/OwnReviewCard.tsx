import { holdsSeats, type Booking } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Banner, Button, Card, Text } from '../../components';
import { ReviewBody } from './ReviewBody';
import { useReviews } from './useReviews';

/** On Booking detail: the traveller's review, or the way to write it. */
export function OwnReviewCard({ booking }: { booking: Booking }): ReactNode {
  const navigation = useNavigation();
  const { id: bookingId, travellerId } = booking;
  const [review] = useReviews({ bookingId, travellerId }).data ?? [];
  const isCompleted = booking.status === 'completed';
  if (!holdsSeats(booking)) return null;
  return (
    <Card title={t('reviews.yours')} icon="star">
      {review && <ReviewBody review={review} />}
      {review?.hidden && (
        <Banner
          tone="orange"
          icon="eye-off"
          title={t('reviews.hiddenByStaff')}
          message={review.hiddenReason ?? ''}
        />
      )}
      {!isCompleted && <Text variant="caption">{t('errors.review_too_early')}</Text>}
      <Button
        isCompact
        variant="outline"
        label={t(review ? 'reviews.edit' : 'reviews.write')}
        isDisabled={!isCompleted}
        onPress={() => navigation.navigate('WriteReview', { bookingId })}
      />
    </Card>
  );
}
