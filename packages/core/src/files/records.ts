import type { EpochMs } from '../dates/durations';
import { declareType } from '../declareType';

export interface StoredFile {
  ownerId: string;
  /** Other users whose details the file shows. Erasing any of them deletes it. */
  namedUserIds?: string[];
  contentType: 'image/jpeg' | 'application/pdf';
  /** A public file is served to anyone who has its id. */
  isPublic: boolean;
  bytes: Uint8Array;
  /** When the sweep next checks that a record uses the upload. A file without it is kept. */
  nextCheckAt?: EpochMs;
  createdAt: EpochMs;
}

export const fileCollections = { files: declareType<StoredFile>() };
