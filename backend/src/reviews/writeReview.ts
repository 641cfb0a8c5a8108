import { calculateAverageRating, STAR_COUNTS, sumBy, type Review } from '@goreto/core';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { requireRecord } from '../database/readRecords';

function getVisibleRating(review: Review | undefined): number {
  return review && !review.hidden ? review.rating : 0;
}

/** Writes a review together with the ratings of its listing and operator. Reads, then writes. */
export async function writeReview(
  context: Context,
  transaction: Transaction,
  before: Review | undefined,
  after: Review,
): Promise<void> {
  const { listings, operatorProfiles, reviews } = context.collections;
  const listing = await requireRecord(listings.doc(after.listingId), transaction);
  const [oldRating, newRating] = [getVisibleRating(before), getVisibleRating(after)];
  const ratingCounts = STAR_COUNTS.map(
    (stars) =>
      (listing.ratingCounts[stars - 1] ?? 0) +
      Number(stars === newRating) -
      Number(stars === oldRating),
  );
  const totals = {
    ratingSum: listing.ratingSum + newRating - oldRating,
    ratingCount: sumBy(ratingCounts, (count) => count),
  };

  transaction.set(reviews.doc(after.id), after);
  transaction.update(listings.doc(listing.id), {
    ...totals,
    ratingCounts,
    ratingAvg: calculateAverageRating(totals),
  });
  transaction.update(operatorProfiles.doc(after.operatorId), {
    ratingSum: FieldValue.increment(newRating - oldRating),
    ratingCount: FieldValue.increment(totals.ratingCount - listing.ratingCount),
  });
}
