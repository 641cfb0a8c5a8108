import {
  ActionError,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@goreto/core';
import type { Handler } from '../actions/types';
import { requireService, type Context } from '../context';
import { logFailure } from '../logFailure';
import { translateText } from '../notices/translateText';
import { getNetworkPrefix } from '../security/getNetworkPrefix';
import { areHashesEqual, computeKeyedHash, generateCode } from '../security/hashes';
import { consumeQuota } from '../security/quotas';
import { findOrCreatePhoneAccount } from './findOrCreatePhoneAccount';

const MAX_ATTEMPTS = 5;
const SENDS_PER_PHONE = { name: 'codesPerPhone', limit: 5, windowMs: HOUR_MS };
/** Higher, because mobile carriers put many subscribers behind one address. */
const SENDS_PER_ADDRESS = { name: 'codesPerAddress', limit: 60, windowMs: HOUR_MS };

function getCodeId(context: Context, phone: string): string {
  return computeKeyedHash(context.settings, 'signInPhone', phone);
}

function hashCode(context: Context, phone: string, code: string): string {
  return computeKeyedHash(context.settings, 'signInCode', phone, code);
}

export const sendCode: Handler<'account.sendCode'> = async (
  context,
  { phone, language },
  caller,
) => {
  const sms = requireService(context, 'sms');
  await consumeQuota(context, SENDS_PER_ADDRESS, getNetworkPrefix(caller.ipAddress));
  await consumeQuota(context, SENDS_PER_PHONE, phone);

  const code = generateCode(SIGN_IN_CODE_LENGTH, '0123456789');
  const expiresAt = context.clock.now() + SIGN_IN_CODE_LIFETIME_MS;
  await context.collections.signInCodes.doc(getCodeId(context, phone)).set({
    codeHash: hashCode(context, phone, code),
    expiresAt,
    attemptCount: 0,
    purgeAt: new Date(expiresAt),
  });
  const minutes = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;
  try {
    await sms.send(phone, translateText(language ?? 'en', 'sms.signInCode', { code, minutes }));
  } catch (error) {
    logFailure('sms.send', error);
    throw new ActionError('sms_failed', { field: 'phone' });
  }
  return { phone };
};

/** Returns the error instead of throwing it, so that the transaction commits a failed attempt. */
function redeemCode(context: Context, phone: string, code: string): Promise<ActionError | null> {
  const reference = context.collections.signInCodes.doc(getCodeId(context, phone));
  const field = 'code';
  return context.db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || context.clock.now() >= stored.expiresAt) {
      return new ActionError('code_expired', { field });
    }
    if (stored.attemptCount >= MAX_ATTEMPTS) {
      return new ActionError('code_attempts_exhausted', { field });
    }
    if (areHashesEqual(hashCode(context, phone, code), stored.codeHash)) {
      transaction.delete(reference);
      return null;
    }
    const attemptCount = stored.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    return attemptCount < MAX_ATTEMPTS
      ? new ActionError('code_wrong', { field, values: { count: MAX_ATTEMPTS - attemptCount } })
      : new ActionError('code_attempts_exhausted', { field });
  });
}

export const verifyCode: Handler<'account.verifyCode'> = async (context, { phone, code }) => {
  const error = await redeemCode(context, phone, code);
  if (error) throw error;
  const userId = await findOrCreatePhoneAccount(context.auth, phone);
  return { customToken: await context.auth.createCustomToken(userId) };
};
