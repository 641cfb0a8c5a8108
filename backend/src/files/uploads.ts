import { ActionError, DAY_MS, getPhotoFileId } from '@goreto/core';
import type { Handler } from '../actions/types';
import { deriveId } from '../security/hashes';
import { consumeQuota } from '../security/quotas';
import { getNextCheckTime, saveFile } from './fileStore';

const PHOTO_QUOTA = { name: 'photos', limit: 200, windowMs: DAY_MS };
const DOCUMENT_QUOTA = { name: 'documents', limit: 30, windowMs: DAY_MS };
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_END = Buffer.from([0xff, 0xd9]);

function decodeJpeg(base64: string): Buffer {
  const bytes = Buffer.from(base64, 'base64');
  const isJpeg = bytes.subarray(0, 3).equals(JPEG_START) && bytes.subarray(-2).equals(JPEG_END);
  if (!isJpeg) throw new ActionError('photo_invalid');
  return bytes;
}

// Ids derive from the content, so a retried upload stores one file and a file never changes.

export const uploadPhoto: Handler<'catalogue.uploadPhoto'> = async (
  context,
  input,
  { id: ownerId },
) => {
  const fullBytes = decodeJpeg(input.full);
  const thumbnailBytes = decodeJpeg(input.thumbnail);
  await consumeQuota(context, PHOTO_QUOTA, ownerId);
  const id = deriveId(ownerId, input.full, input.thumbnail);
  const fields = { ownerId, contentType: 'image/jpeg', isPublic: true } as const;
  await Promise.all([
    saveFile(context, getPhotoFileId(id, 'full'), {
      ...fields,
      bytes: fullBytes,
      // The thumbnail is deleted with this file, and needs no check of its own.
      nextCheckAt: getNextCheckTime(context),
    }),
    saveFile(context, getPhotoFileId(id, 'thumbnail'), { ...fields, bytes: thumbnailBytes }),
  ]);
  return { id };
};

export const uploadDocument: Handler<'account.uploadDocument'> = async (
  context,
  input,
  { id: ownerId },
) => {
  const bytes = decodeJpeg(input.full);
  await consumeQuota(context, DOCUMENT_QUOTA, ownerId);
  const id = deriveId(ownerId, input.full);
  await saveFile(context, id, {
    ownerId,
    contentType: 'image/jpeg',
    isPublic: false,
    bytes,
    nextCheckAt: getNextCheckTime(context),
  });
  return { id };
};
