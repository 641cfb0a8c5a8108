import { ActionError, buildListing, DAY_MS, getPhotoFileId } from '@goreto/core';
import type { Handler } from '../actions/types';
import { readRecords } from '../database/readRecords';
import { assertUploadedBy, scheduleUsageChecks } from '../files/fileStore';
import { consumeQuota } from '../security/quotas';

const SAVE_QUOTA = { name: 'listingSaves', limit: 500, windowMs: DAY_MS };

function listFileIds(photoIds: string[]): string[] {
  return photoIds.map((photoId) => getPhotoFileId(photoId, 'full'));
}

export const saveListing: Handler<'catalogue.saveListing'> = async (
  context,
  { listingId, content },
  user,
) => {
  const reference = context.collections.listings.doc(listingId);
  await consumeQuota(context, SAVE_QUOTA, user.id);

  return context.db.runTransaction(async (transaction) => {
    const [[stored, operator]] = await Promise.all([
      readRecords(transaction, [reference, context.collections.operators.doc(user.id)]),
      // Locks the photos, so that the sweep cannot delete one before the listing refers to it.
      assertUploadedBy(context, listFileIds(content.photos), user.id, transaction),
    ]);
    if (!operator || (stored && stored.operatorId !== user.id)) throw new ActionError('not_found');
    if (stored?.status === 'published' && content.photos.length === 0)
      throw new ActionError('photo_required');
    const removedPhotoIds = stored?.photos.filter((id) => !content.photos.includes(id)) ?? [];
    await scheduleUsageChecks(context, transaction, listFileIds(removedPhotoIds));
    const identity = { id: listingId, operatorId: user.id, operatorName: operator.businessName };
    const listing = buildListing(identity, content, context.clock.now(), stored);
    transaction.set(reference, listing);
    return listing;
  });
};
