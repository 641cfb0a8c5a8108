import { HOUR_MS, idField, type StoredFile } from '@goreto/core';
import { LRUCache } from 'lru-cache';
import type { HttpHandler } from '../HttpHandler';
import { readFile } from './fileStore';
import { hasValidSignature } from './signedUrls';

const CACHE_BYTES = 48 * 1024 * 1024;

/** Public files never change. The lifetime only bounds how long a deleted one is still served. */
const publicFiles = new LRUCache<string, StoredFile>({
  maxSize: CACHE_BYTES,
  sizeCalculation: (file) => file.bytes.length,
  ttl: HOUR_MS,
});

/** Serves `GET /<fileId>`. A private file needs a signed link. */
export const serveFile: HttpHandler = async (context, request, response) => {
  const fileId = idField.safeParse(request.path.split('/').at(-1)).data;
  const file = fileId && (publicFiles.get(fileId) ?? (await readFile(context, fileId)));
  if (!file || !(file.isPublic || hasValidSignature(context, fileId, request.query))) {
    response.sendStatus(404);
    return;
  }
  if (file.isPublic) publicFiles.set(fileId, file, { noUpdateTTL: true });
  response
    .type(file.contentType)
    .set(
      'Cache-Control',
      file.isPublic ? 'public, max-age=31536000, immutable' : 'private, no-store',
    )
    .set('X-Content-Type-Options', 'nosniff')
    .end(file.bytes);
};
