import { ActionError, getFirstName, type Review } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireTravellerBooking } from '../bookings/requireTravellerBooking';
import { addNotice } from '../notices/addNotice';
import { requireOperatorRecord } from '../operators/requireOperatorRecord';
import { writeReview } from './writeReview';

/** Creates the booking's review, or edits it. An edit does not unhide it. */
export const saveReview: Handler<'catalogue.saveReview'> = (
  context,
  { bookingId, rating, text },
  user,
) =>
  context.db.runTransaction(async (transaction) => {
    const { status, listingId, operatorId, trip, startDate } = await requireTravellerBooking(
      context,
      transaction,
      bookingId,
      user.id,
    );
    if (status !== 'completed') throw new ActionError('review_too_early');
    const stored = (await transaction.get(context.collections.reviews.doc(bookingId))).data();
    const review: Review = {
      id: bookingId,
      bookingId,
      listingId,
      operatorId,
      travellerId: user.id,
      title: trip.title,
      authorName: getFirstName(user),
      travelMonth: startDate.slice(0, 7),
      reply: null,
      hidden: false,
      hiddenReason: null,
      createdAt: context.clock.now(),
      ...stored,
      rating,
      text,
    };
    await writeReview(context, transaction, stored, review);
    if (!stored)
      addNotice(context, transaction, {
        userId: operatorId,
        key: 'account.review_received',
        values: { title: trip.title, rating },
        link: 'operator/reviews',
        topic: 'bookings',
      });
  });

export const replyToReview: Handler<'catalogue.replyToReview'> = async (
  context,
  { reviewId, reply },
  operator,
) => {
  const reference = context.collections.reviews.doc(reviewId);
  await requireOperatorRecord(reference, operator.id);
  await reference.update({ reply });
};
