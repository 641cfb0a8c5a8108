import { ActionError, DAY_MS, type EpochMs, type StoredFile } from '@goreto/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../context';
import type { Reader } from '../database/readRecords';

// The only module that knows where file bytes live; an object store would replace it.

/** The server cannot see a draft on a phone, so this is how long a draft's uploads are kept. */
const USAGE_CHECK_INTERVAL_MS = 90 * DAY_MS;

type FileInfo = Pick<StoredFile, 'ownerId' | 'isPublic' | 'contentType' | 'nextCheckAt'>;

export function getNextCheckTime({ clock }: Context): EpochMs {
  return clock.now() + USAGE_CHECK_INTERVAL_MS;
}

export async function saveFile(
  context: Context,
  fileId: string,
  file: Omit<StoredFile, 'createdAt'>,
): Promise<void> {
  await context.collections.files.doc(fileId).set({ ...file, createdAt: context.clock.now() });
}

export async function readFile(context: Context, fileId: string): Promise<StoredFile | undefined> {
  return (await context.collections.files.doc(fileId).get()).data();
}

/** Reads no bytes. */
export async function readFileInfos(
  context: Context,
  fileIds: string[],
  reader: Reader = context.db,
): Promise<(FileInfo | undefined)[]> {
  if (fileIds.length === 0) return [];
  const references = fileIds.map((fileId) => context.collections.files.doc(fileId));
  const snapshots = await (reader as Firestore).getAll(...references, {
    fieldMask: ['ownerId', 'isPublic', 'contentType', 'nextCheckAt'],
  });
  return snapshots.map((snapshot) => snapshot.data() as FileInfo | undefined);
}

export async function assertUploadedBy(
  context: Context,
  fileIds: string[],
  ownerId: string,
  reader?: Reader,
): Promise<void> {
  const files = await readFileInfos(context, fileIds, reader);
  const missingIndex = files.indexOf(undefined);
  if (missingIndex >= 0) {
    throw new ActionError('photo_invalid', {
      values: { context: 'missing', number: missingIndex + 1 },
    });
  }
  if (files.some((file) => file?.ownerId !== ownerId || file.contentType !== 'image/jpeg')) {
    throw new ActionError('photo_invalid');
  }
}

/** Restarts the interval after which the sweep deletes each of `fileIds` if no record uses it. */
export async function scheduleUsageChecks(
  context: Context,
  transaction: Transaction,
  fileIds: string[],
): Promise<void> {
  const files = await readFileInfos(context, fileIds, transaction);
  const nextCheckAt = getNextCheckTime(context);
  for (const fileId of fileIds.filter((_fileId, index) => files[index]))
    transaction.update(context.collections.files.doc(fileId), { nextCheckAt });
}
