import * as z from 'zod';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { idField } from '../fields';

/** A Firestore document holds at most 1 MiB. */
export const MAX_PHOTO_BYTES = 900 * 1024;
const MAX_THUMBNAIL_BYTES = 120 * 1024;

function createJpegField(maxBytes: number): z.ZodType<string, string> {
  const maxBase64Length = (maxBytes / 3) * 4;
  return z.string().max(maxBase64Length, 'photo_too_large').pipe(z.base64('photo_invalid'));
}

export const fileActions = defineActions({
  'catalogue.uploadPhoto': {
    access: 'operator',
    input: () =>
      z.object({
        full: createJpegField(MAX_PHOTO_BYTES),
        thumbnail: createJpegField(MAX_THUMBNAIL_BYTES),
      }),
    output: declareType<{ id: string }>(),
  },
  'account.uploadDocument': {
    access: 'user',
    input: () => z.object({ full: createJpegField(MAX_PHOTO_BYTES) }),
    output: declareType<{ id: string }>(),
  },
  'account.getDocumentUrl': {
    access: 'user',
    input: () => z.object({ fileId: idField }),
    output: declareType<{ url: string }>(),
  },
});
