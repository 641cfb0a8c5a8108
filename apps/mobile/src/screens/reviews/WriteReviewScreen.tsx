import { getInputSchema, MAX_REVIEW_LENGTH, STAR_COUNTS, type Review } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card, Icon, ResourcePage, Row, Touchable } from '../../components';
import { Field, FormBody, TextField, useActionForm } from '../../components/forms';
import { callAction } from '../../data/client';
import { formatDay, joinFacts } from '../../i18n/format';
import type { PageProps } from '../../navigation/routes';
import { useLeaveWarning } from '../../navigation/useLeaveWarning';
import { useUser } from '../../stores/session';
import { useBooking } from '../bookings/useBooking';
import { TripSummary } from '../listings/TripSummary';
import { useReviews } from './useReviews';

function ReviewedTrip({ bookingId }: { bookingId: string }): ReactNode {
  const booking = useBooking(bookingId).data;
  if (!booking) return null;
  const { photoId, title, operatorName } = booking.trip;
  return (
    <Card isCompact>
      <TripSummary
        photoId={photoId}
        title={title}
        lines={[joinFacts(formatDay(booking.startDate), operatorName)]}
      />
    </Card>
  );
}

function ReviewForm({
  bookingId,
  review,
}: {
  bookingId: string;
  review: Review | undefined;
}): ReactNode {
  const form = useActionForm({
    schema: getInputSchema('catalogue.saveReview'),
    defaultValues: { bookingId, rating: review?.rating ?? 0, text: review?.text ?? '' },
    onSubmit: (values) => callAction('catalogue.saveReview', values),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'rating' });
  useLeaveWarning(form.formState);
  return (
    <FormBody form={form} submitLabel={t('reviews.post')}>
      <ReviewedTrip bookingId={bookingId} />
      <Card gap="lg">
        <Field label={t('reviews.howWasIt')} error={fieldState.error}>
          <Row role="radiogroup" aria-label={t('reviews.howWasIt')}>
            {STAR_COUNTS.map((count) => (
              <Touchable
                key={count}
                role="radio"
                aria-label={t('reviews.stars', { count })}
                aria-checked={count === field.value}
                onPress={() => field.onChange(count)}
              >
                <Icon
                  name={count <= field.value ? 'star' : 'star-outline'}
                  size={38}
                  color={count <= field.value ? 'star' : 'secondary'}
                />
              </Touchable>
            ))}
          </Row>
        </Field>
        <TextField
          multiline
          control={form.control}
          name="text"
          label={t('reviews.yours')}
          hint={t('reviews.textHint')}
          lengthLimit={MAX_REVIEW_LENGTH}
        />
      </Card>
    </FormBody>
  );
}

export function WriteReviewScreen({ route }: PageProps<'WriteReview'>): ReactNode {
  const { bookingId } = route.params;
  return (
    <ResourcePage
      title={t('reviews.write')}
      resource={useReviews({ bookingId, travellerId: useUser().id })}
    >
      {([review]) => <ReviewForm bookingId={bookingId} review={review} />}
    </ResourcePage>
  );
}
