import { ActionError } from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireRecord } from '../database/readRecords';
import { requireOperatorRecord } from '../operators/requireOperatorRecord';

/** Unpublishing or archiving stops sales and leaves existing bookings as they are. */
export const setListingStatus: Handler<'catalogue.setListingStatus'> = (
  context,
  { listingId, status },
  user,
) =>
  context.db.runTransaction(async (transaction) => {
    const reference = context.collections.listings.doc(listingId);
    const listing = await requireOperatorRecord(reference, user.id, transaction);
    if (status !== 'published') {
      transaction.update(reference, { status });
      return;
    }
    const operator = await requireRecord(context.collections.operators.doc(user.id), transaction);
    if (operator.kycStatus !== 'verified') throw new ActionError('verification_required');
    if (listing.unpublishReason !== null) throw new ActionError('listing_needs_edit');
    if (listing.photos.length === 0) throw new ActionError('photo_required');
    // Publishing again keeps the first date, or operators could jump to the top of "newest".
    transaction.update(reference, {
      status,
      publishedAt: listing.publishedAt ?? context.clock.now(),
    });
  });
