import { ActionError } from '@goreto/core';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';
import { sweepQuery } from '../database/sweepQuery';
import { fileReport } from './reports';
import { writeReview } from './writeReview';

function setHiddenReason(
  context: Context,
  reviewId: string,
  hiddenReason: string | null,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const review = await requireRecord(context.collections.reviews.doc(reviewId), transaction);
    const hidden = hiddenReason !== null;
    if (review.hidden === hidden) throw new ActionError('already_settled');
    await writeReview(context, transaction, review, { ...review, hidden, hiddenReason });
  });
}

/** Also closes the reports about the review. */
export const hideReview: Handler<'staff.hideReview'> = async (context, { reviewId, reason }) => {
  const { reports } = context.collections;
  await setHiddenReason(context, reviewId, reason);
  await sweepQuery(
    'closeReports',
    reports.where('kind', '==', 'review').where('subjectId', '==', reviewId),
    ({ id }) => reports.doc(id).delete(),
  );
};

export const unhideReview: Handler<'staff.unhideReview'> = (context, { reviewId }) =>
  setHiddenReason(context, reviewId, null);

export const reportReview: Handler<'catalogue.reportReview'> = async (
  context,
  { reviewId, reason },
  user,
) => {
  const { hidden, travellerId, title, authorName, text } = await requireRecord(
    context.collections.reviews.doc(reviewId),
  );
  if (hidden) throw new ActionError('not_found');
  await fileReport(context, user.id, {
    kind: 'review',
    subjectId: reviewId,
    userIds: [travellerId],
    title,
    reason,
    excerpts: [{ authorName, text }],
  });
};
