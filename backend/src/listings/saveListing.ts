import { ActionError, buildListing, DAY_MS, getPhotoFileId } from '@goreto/core';
import type { Handler } from '../actions/types';
import { readRecords } from '../database/readRecords';
import { assertUploadedBy } from '../files/fileStore';
import { consumeQuota } from '../security/quotas';

const SAVE_QUOTA = { name: 'listingSaves', limit: 500, windowMs: DAY_MS };

export const saveListing: Handler<'catalogue.saveListing'> = async (
  context,
  { listingId, content },
  user,
) => {
  const reference = context.collections.listings.doc(listingId);
  await Promise.all([
    consumeQuota(context, SAVE_QUOTA, user.id),
    assertUploadedBy(
      context,
      content.photos.map((photoId) => getPhotoFileId(photoId, 'full')),
      user.id,
    ),
  ]);

  return context.db.runTransaction(async (transaction) => {
    const [stored, operator] = await readRecords(transaction, [
      reference,
      context.collections.operators.doc(user.id),
    ]);
    if (!operator || (stored && stored.operatorId !== user.id)) throw new ActionError('not_found');
    if (stored?.status === 'published' && content.photos.length === 0)
      throw new ActionError('photo_required');
    const identity = { id: listingId, operatorId: user.id, operatorName: operator.businessName };
    const listing = buildListing(identity, content, context.clock.now(), stored);
    transaction.set(reference, listing);
    return listing;
  });
};
