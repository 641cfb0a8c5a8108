import { MINUTE_MS } from '@goreto/core';
import type { Context } from '../context';
import { areHashesEqual, computeKeyedHash } from '../security/hashes';

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

export function createSignedUrl({ settings, clock }: Context, fileId: string): string {
  const expiresAt = clock.now() + LINK_LIFETIME_MS;
  const signature = computeKeyedHash(settings, 'fileLink', fileId, expiresAt);
  return `${settings.functionsUrl}/files/${fileId}?expiresAt=${expiresAt}&signature=${signature}`;
}

export function hasValidSignature(
  { settings, clock }: Context,
  fileId: string,
  query: Record<string, unknown>,
): boolean {
  const expiresAt = Number(query.expiresAt);
  const expectedSignature = computeKeyedHash(settings, 'fileLink', fileId, expiresAt);
  return clock.now() < expiresAt && areHashesEqual(String(query.signature), expectedSignature);
}
