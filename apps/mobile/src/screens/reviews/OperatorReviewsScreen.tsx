import { MAX_REVIEW_LENGTH } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Card, Header, Page, RecordList } from '../../components';
import { ReasonButton } from '../../components/forms';
import { callAction } from '../../data/client';
import { useUser } from '../../stores/session';
import { PublicReview } from './PublicReview';
import { useReviews } from './useReviews';

export function OperatorReviewsScreen(): ReactNode {
  const reviews = useReviews({ operatorId: useUser().id, hidden: false });
  return (
    <Page>
      <Header title={t('reviews.title')} />
      <RecordList
        resource={reviews}
        empty={{ icon: 'star', title: t('reviews.emptyTitle'), message: t('reviews.verifiedOnly') }}
        renderItem={(review) => (
          <Card key={review.id} isCompact title={review.title}>
            <PublicReview review={review} />
            <ReasonButton
              isCompact
              variant="outline"
              label={t(review.reply ? 'reviews.editReply' : 'reviews.reply')}
              sheet={{
                title: t('reviews.reply'),
                message: t('reviews.replyMessage'),
                fieldLabel: t('reviews.yourReply'),
                initialText: review.reply ?? '',
                lengthLimit: MAX_REVIEW_LENGTH,
                submitLabel: t('reviews.postReply'),
                submitVariant: 'primary',
                onSubmit: (reply) =>
                  callAction('catalogue.replyToReview', { reviewId: review.id, reply }),
              }}
            />
          </Card>
        )}
      />
    </Page>
  );
}
