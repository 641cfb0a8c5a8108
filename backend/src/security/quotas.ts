import { ActionError, MINUTE_MS, type EpochMs } from '@goreto/core';
import type { Context } from '../context';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { computeKeyedHash } from './hashes';

export interface QuotaPolicy {
  name: string;
  limit: number;
  windowMs: number;
}

async function updateUses(
  context: Context,
  policy: QuotaPolicy,
  subject: string,
  update: (usedAt: EpochMs[]) => EpochMs[],
): Promise<void> {
  const quotaId = computeKeyedHash(context.settings, 'quota', policy.name, subject);
  const reference = context.collections.quotas.doc(quotaId);
  await runQueuedTransaction(context, reference.path, async (transaction) => {
    const now = context.clock.now();
    const storedUses = (await transaction.get(reference)).data()?.usedAt ?? [];
    const usedAt = update(storedUses.filter((time) => time > now - policy.windowMs));
    transaction.set(reference, { usedAt, purgeAt: new Date(now + policy.windowMs) });
  });
}

/**
 * Counts one use by `subject` in a sliding window, or throws `rate_limited` with the minutes to
 * wait. Returns a function that takes the use back.
 */
export async function consumeQuota(
  context: Context,
  policy: QuotaPolicy,
  subject: string,
): Promise<() => Promise<void>> {
  const now = context.clock.now();
  await updateUses(context, policy, subject, (usedAt) => {
    if (usedAt.length < policy.limit) return [...usedAt, now];
    const waitMs = Math.min(...usedAt) + policy.windowMs - now;
    throw new ActionError('rate_limited', { values: { count: Math.ceil(waitMs / MINUTE_MS) } });
  });
  return () =>
    updateUses(context, policy, subject, (usedAt) => {
      const useIndex = usedAt.indexOf(now);
      return usedAt.filter((_, index) => index !== useIndex);
    });
}
