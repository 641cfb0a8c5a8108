import { ActionError } from '@goreto/core';
import type { Transaction } from 'firebase-admin/firestore';
import type { Handler } from '../actions/types';
import type { Context } from '../context';
import { generateCode } from '../security/hashes';
import { buildUser } from './buildUser';

const REFERRAL_CODE_LENGTH = 8;

async function findReferrerId(
  context: Context,
  transaction: Transaction,
  referralCode: string,
): Promise<string> {
  const owner = (await transaction.get(context.collections.referralCodes.doc(referralCode))).data();
  if (!owner) throw new ActionError('referral_unknown', { field: 'referralCode' });
  return owner.userId;
}

/** Idempotent: a repeated call returns the existing record and sets a missing role claim. */
export const createUser: Handler<'account.createUser'> = async (context, input, caller) => {
  const { auth, collections } = context;
  const account = await auth.getUser(caller.id);
  const reference = collections.users.doc(caller.id);

  const user = await context.db.runTransaction(async (transaction) => {
    const existingUser = (await transaction.get(reference)).data();
    if (existingUser) return existingUser;
    const newUser = buildUser({
      id: caller.id,
      name: input.name,
      phone: account.phoneNumber ?? null,
      email: (account.emailVerified && account.email) || null,
      language: input.language ?? 'en',
      referralCode: generateCode(REFERRAL_CODE_LENGTH),
      referredBy: input.referralCode
        ? await findReferrerId(context, transaction, input.referralCode)
        : null,
      createdAt: context.clock.now(),
    });
    transaction.create(collections.referralCodes.doc(newUser.referralCode), { userId: caller.id });
    transaction.create(reference, newUser);
    return newUser;
  });

  // Overwriting a claim would let an admin undo a demotion whose record is not yet written.
  if (!account.customClaims?.role) await auth.setCustomUserClaims(user.id, { role: user.role });
  return user;
};
