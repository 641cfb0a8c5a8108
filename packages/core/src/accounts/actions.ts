import * as z from 'zod';
import { MINUTE_MS } from '../dates/durations';
import { declareType } from '../declareType';
import { defineActions } from '../defineAction';
import { createLineField, idField, phoneField } from '../fields';
import { toAsciiDigits } from '../text/normalizeText';
import type { User } from './records';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_NAME_LENGTH = 80;

function normalizeCode(text: string): string {
  return toAsciiDigits(text).replace(/[\s-]/g, '').toUpperCase();
}

const signInCodeField = z
  .string('code_malformed')
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'code_malformed');

/** An empty string means no referral. */
const referralCodeField = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^[A-Z\d]{0,20}$/, 'referral_unknown');

const nameField = createLineField(MAX_NAME_LENGTH);
const languageField = z.enum(['en', 'ne']);

/** The profile fields that a user types. The rules check the same limits. */
export const profileSchema = z.object({
  name: nameField,
  phone: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(phoneField.nullable()),
});

export const accountActions = defineActions({
  'account.sendCode': {
    access: 'public',
    input: () => z.object({ phone: phoneField, language: languageField.nullish() }),
    output: declareType<{ phone: string }>(),
  },
  'account.verifyCode': {
    access: 'public',
    input: () => z.object({ phone: phoneField, code: signInCodeField }),
    output: declareType<{ customToken: string }>(),
  },
  'account.requestDeletion': {
    access: 'user',
    input: () => z.object({}),
    output: declareType<void>(),
  },
  'account.withdrawDeletion': {
    access: 'user',
    input: () => z.object({}),
    output: declareType<void>(),
  },
  'staff.completeDeletion': {
    access: 'admin',
    input: () => z.object({ userId: idField }),
    output: declareType<void>(),
  },
  'account.setPushToken': {
    access: 'user',
    input: () => z.object({ pushToken: z.string().min(1).max(4096).nullable() }),
    output: declareType<void>(),
  },
  'account.createUser': {
    access: 'authenticated',
    input: () =>
      z.object({
        name: nameField,
        referralCode: referralCodeField.nullish(),
        language: languageField.nullish(),
      }),
    output: declareType<User>(),
  },
});
