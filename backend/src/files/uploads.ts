import { ActionError, DAY_MS, getPhotoFileId } from '@goreto/core';
import type { Handler } from '../actions/types';
import { deriveId } from '../security/hashes';
import { consumeQuota } from '../security/quotas';
import { saveFile } from './fileStore';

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
  const bytesBySize = { full: decodeJpeg(input.full), thumbnail: decodeJpeg(input.thumbnail) };
  await consumeQuota(context, PHOTO_QUOTA, ownerId);
  const id = deriveId(ownerId, input.full, input.thumbnail);
  await Promise.all(
    (['full', 'thumbnail'] as const).map((size) =>
      saveFile(context, getPhotoFileId(id, size), {
        ownerId,
        contentType: 'image/jpeg',
        isPublic: true,
        bytes: bytesBySize[size],
      }),
    ),
  );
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
  await saveFile(context, id, { ownerId, contentType: 'image/jpeg', isPublic: false, bytes });
  return { id };
};
