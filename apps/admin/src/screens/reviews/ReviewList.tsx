import { formatDateTime, STAR_COUNTS, type Review } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Fact, FactList } from '../../components/base/Facts';
import { Quote } from '../../components/base/Quote';
import { ActionButton } from '../../components/forms/ActionButton';
import { DecisionDialog } from '../../components/layout/DecisionDialog';
import {
  createColumn,
  createExcerptColumn,
  createTimeColumn,
} from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { useLiveList } from '../../data/useLiveQuery';
import { selectRecord } from '../../navigation/urlState';
import { HideReviewButton } from './HideReviewButton';

function Stars({ rating }: { rating: number }): ReactNode {
  return (
    <span
      role="img"
      aria-label={t('reviews.stars', { rating })}
      className="whitespace-nowrap text-amber"
    >
      {STAR_COUNTS.map((starCount) => (starCount <= rating ? '★' : '☆'))}
    </span>
  );
}

function ReviewDetails({ review }: { review: Review }): ReactNode {
  return (
    <>
      <FactList>
        <Fact label={t('fields.listing')}>{review.title}</Fact>
        <Fact label={t('reviews.rating')}>
          <Stars rating={review.rating} />
        </Fact>
        <Fact label={t('reviews.written')}>{formatDateTime(review.createdAt)}</Fact>
      </FactList>
      <Quote caption={review.authorName} text={review.text || t('reviews.noText')} />
      {review.reply && <Quote caption={t('reviews.reply')} text={review.reply} />}
      {review.hiddenReason && (
        <Quote caption={t('reviews.hiddenReason')} text={review.hiddenReason} />
      )}
    </>
  );
}

export function ReviewList({ tab }: { tab: 'visible' | 'hidden' }): ReactNode {
  const hidden = tab === 'hidden';
  const reviews = useLiveList<Review>(tab, (client, maxCount, observer) =>
    client.moderation.watchReviews({ hidden }, maxCount, observer),
  );
  return (
    <>
      <RecordTable<Review>
        label={t(`reviews.tabs.${tab}`)}
        resource={reviews}
        onOpen={selectRecord}
        empty={{
          icon: 'reviews',
          title: t('reviews.emptyTitle'),
          message: t(`reviews.empty.${tab}`),
        }}
        columns={[
          createColumn(t('fields.listing'), ({ title }) => title),
          createColumn(t('fields.traveller'), ({ authorName }) => authorName),
          createColumn(t('reviews.rating'), ({ rating }) => <Stars rating={rating} />),
          createExcerptColumn(t('reviews.kinds.review'), ({ text }) => text),
          createTimeColumn(t('reviews.written'), ({ createdAt }) => createdAt),
        ]}
      />
      <DecisionDialog
        collection="reviews"
        isUndecided={(review) => review.hidden === hidden}
        title={t('reviews.kinds.review')}
        renderDetails={(review) => <ReviewDetails review={review} />}
        renderActions={({ id }) =>
          hidden ? (
            <ActionButton
              variant="primary"
              label={t('reviews.unhide')}
              action="staff.unhideReview"
              input={{ reviewId: id }}
              describeResult={() => t('reviews.unhidden')}
            />
          ) : (
            <HideReviewButton reviewId={id} />
          )
        }
      />
    </>
  );
}
