import { getPhotoFileId, getPhotoId } from '@goreto/core';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { sweepQuery } from '../database/sweepQuery';
import { getNextCheckTime, readFileInfos } from './fileStore';

async function isPhotoUsed(
  { collections }: Context,
  transaction: Transaction,
  photoId: string,
  ownerId: string,
): Promise<boolean> {
  const queries: Query[] = [
    collections.listings.where('photos', 'array-contains', photoId),
    // `trip` has no single-field indexes, so this query uses a composite one.
    collections.bookings.where('operatorId', '==', ownerId).where('trip.photoId', '==', photoId),
    collections.threads.where('photoId', '==', photoId),
    collections.priceAlerts.where('photoId', '==', photoId),
  ];
  for (const query of queries) {
    if (!(await transaction.get(query.select().limit(1))).empty) return true;
  }
  return false;
}

async function isDocumentUsed(
  { collections }: Context,
  transaction: Transaction,
  fileId: string,
  ownerId: string,
): Promise<boolean> {
  const operator = (await transaction.get(collections.operators.doc(ownerId))).data();
  return [operator, operator?.submission?.details].some((details) =>
    details?.docUrls.includes(fileId),
  );
}

function deleteIfUnused(context: Context, fileId: string): Promise<void> {
  const { files } = context.collections;
  return context.db.runTransaction(async (transaction) => {
    const [file] = await readFileInfos(context, [fileId], transaction);
    // A repeated upload or an overlapping sweep may have postponed the check.
    if (!file?.nextCheckAt || file.nextCheckAt > context.clock.now()) return;
    const photoId = file.isPublic ? getPhotoId(fileId) : null;
    const isUsed = photoId
      ? await isPhotoUsed(context, transaction, photoId, file.ownerId)
      : await isDocumentUsed(context, transaction, fileId, file.ownerId);
    if (isUsed) {
      transaction.update(files.doc(fileId), { nextCheckAt: getNextCheckTime(context) });
      return;
    }
    transaction.delete(files.doc(fileId));
    if (photoId) transaction.delete(files.doc(getPhotoFileId(photoId, 'thumbnail')));
  });
}

/** Deletes the photos and verification documents that are due for a check and that no record uses. */
export async function deleteUnusedUploads(context: Context): Promise<void> {
  const dueFiles = context.collections.files
    .where('nextCheckAt', '<=', context.clock.now())
    .select('nextCheckAt');
  await sweepQuery('deleteUnusedUploads', dueFiles, (_file, id) => deleteIfUnused(context, id));
}
