import { ActionError, applyBookingEvent, isLive } from '@goreto/core';
import type { Handler } from '../actions/types';
import { commitBookingChange } from '../bookings/commitBookingChange';
import { requireRecord } from '../database/readRecords';
import { addNotice } from '../notices/addNotice';

export const cancelAsAdmin: Handler<'staff.cancelBooking'> = (context, { bookingId, reason }) =>
  context.db.runTransaction(async (transaction) => {
    const booking = await requireRecord(context.collections.bookings.doc(bookingId), transaction);
    if (!isLive(booking)) throw new ActionError('already_settled');
    const change = applyBookingEvent(booking, 'admin_cancelled', context.clock.now(), { reason });
    commitBookingChange(context, transaction, change);
    return change.after;
  });

export const unpublishListing: Handler<'staff.unpublishListing'> = (
  context,
  { listingId, reason },
) =>
  context.db.runTransaction(async (transaction) => {
    const reference = context.collections.listings.doc(listingId);
    const { status, operatorId, title } = await requireRecord(reference, transaction);
    if (status !== 'published') throw new ActionError('already_settled');
    transaction.update(reference, { status: 'draft', unpublishReason: reason });
    addNotice(context, transaction, {
      userId: operatorId,
      key: 'account.listing_unpublished',
      values: { title },
      link: `operator/listings/${listingId}`,
    });
  });
