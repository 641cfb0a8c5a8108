import type { EpochMs } from '@goreto/core';
import { getServices } from '../services';

const FORMAT_VERSION = 1;
export const MAX_CACHE_BYTES = 4 * 1024 * 1024;
/** The directory is measured again after this much has been written. */
const EVICTION_INTERVAL_BYTES = 256 * 1024;
/** The owner of the files that outlive a sign-out. */
export const DEVICE_OWNER = 'device';

export interface OfflineAddress {
  /** A user id, or `DEVICE_OWNER`. */
  owner: string;
  /** A `cache` file can be fetched again and may be evicted. A `durable` file never is. */
  tier: 'cache' | 'durable';
  key: string;
}

export interface SavedValue<Value> {
  version: number;
  key: string;
  savedAt: EpochMs;
  value: Value;
}

let bytesUntilEviction = 0;

/** FNV-1a. A collision costs a cache miss, because the file also holds its full key. */
function hashKey(key: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

function getFileName({ owner, tier, key }: OfflineAddress): string {
  return `${owner}.${tier}.${tier === 'cache' ? hashKey(key) : key}.json`;
}

function evictOldestCacheFiles(): void {
  const { textFiles } = getServices();
  const newestFirst = textFiles
    .list()
    .filter((file) => file.name.includes('.cache.'))
    .sort((first, second) => second.modifiedAt - first.modifiedAt);
  let totalBytes = 0;
  for (const file of newestFirst) {
    totalBytes += file.sizeBytes;
    if (totalBytes > MAX_CACHE_BYTES - EVICTION_INTERVAL_BYTES) textFiles.remove(file.name);
  }
  bytesUntilEviction = EVICTION_INTERVAL_BYTES;
}

/** Returns null for a missing file, and removes a damaged one. */
export function readOffline<Value>(address: OfflineAddress): SavedValue<Value> | null {
  const { textFiles } = getServices();
  const fileName = getFileName(address);
  try {
    const saved = JSON.parse(textFiles.read(fileName) ?? 'null') as SavedValue<Value> | null;
    return saved?.version === FORMAT_VERSION && saved.key === address.key ? saved : null;
  } catch (error) {
    // Any other error is a failed read of a file that may be intact.
    if (error instanceof SyntaxError) textFiles.remove(fileName);
    return null;
  }
}

/** Returns false when the file cannot be written, as on a phone whose storage is full. */
export function writeOffline(address: OfflineAddress, value: unknown): boolean {
  const { textFiles, clock } = getServices();
  const text = JSON.stringify({
    version: FORMAT_VERSION,
    key: address.key,
    savedAt: clock.now(),
    value,
  });
  try {
    bytesUntilEviction -= text.length;
    if (bytesUntilEviction < 0) evictOldestCacheFiles();
    textFiles.write(getFileName(address), text);
    return true;
  } catch {
    return false;
  }
}

/** Removes every user's files, except those of `keptUserId`. */
export function removeUserFiles(keptUserId: string | null): void {
  const { textFiles } = getServices();
  for (const { name } of textFiles.list()) {
    const [owner] = name.split('.');
    if (owner !== DEVICE_OWNER && owner !== keptUserId) textFiles.remove(name);
  }
}
