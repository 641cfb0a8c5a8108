import { ActionError, type StoredFile } from '@goreto/core';
import type { Context } from '../context';

// The only module that knows where file bytes live; an object store would replace it.

type FileInfo = Pick<StoredFile, 'ownerId' | 'isPublic' | 'contentType'>;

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
): Promise<(FileInfo | undefined)[]> {
  if (fileIds.length === 0) return [];
  const references = fileIds.map((fileId) => context.collections.files.doc(fileId));
  const snapshots = await context.db.getAll(...references, {
    fieldMask: ['ownerId', 'isPublic', 'contentType'],
  });
  return snapshots.map((snapshot) => snapshot.data() as FileInfo | undefined);
}

export async function assertUploadedBy(
  context: Context,
  fileIds: string[],
  ownerId: string,
): Promise<void> {
  const files = await readFileInfos(context, fileIds);
  if (files.some((file) => file?.ownerId !== ownerId || file.contentType !== 'image/jpeg')) {
    throw new ActionError('photo_invalid');
  }
}
