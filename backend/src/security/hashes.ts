import { createHash, createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../settings';

/** Omits 0, O, 1, I and L, which are confused when read aloud or copied by hand. */
const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const DERIVED_ID_LENGTH = 28;

/** Start `parts` with the hash's purpose, so that hashes for different purposes never match. */
export function computeKeyedHash(settings: Settings, ...parts: (string | number)[]): string {
  return createHmac('sha256', settings.hashKey).update(JSON.stringify(parts)).digest('hex');
}

export function areHashesEqual(actual: string, expected: string): boolean {
  const [actualBytes, expectedBytes] = [Buffer.from(actual), Buffer.from(expected)];
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}

/** A document id that is the same for the same parts, which makes a retried write idempotent. */
export function deriveId(...parts: string[]): string {
  const digest = createHash('sha256').update(JSON.stringify(parts)).digest('hex');
  return digest.slice(0, DERIVED_ID_LENGTH);
}

export function generateCode(length: number, alphabet = READABLE_ALPHABET): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
