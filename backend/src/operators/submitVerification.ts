import { randomUUID } from 'node:crypto';
import { getRegistrationKey, ActionError, splitWords } from '@goreto/core';
import { setRole } from '../accounts/setRole';
import type { Handler } from '../actions/types';
import { assertUploadedBy } from '../files/fileStore';

export const submitVerification: Handler<'account.submitVerification'> = async (
  context,
  details,
  user,
) => {
  // An admin could approve their own business.
  if (user.role === 'admin') throw new ActionError('forbidden');
  await assertUploadedBy(context, details.docUrls, user.id);

  const reference = context.collections.operators.doc(user.id);
  await context.db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const current =
      stored?.kycStatus === 'verified' ? stored : { ...details, kycStatus: 'pending' as const };
    transaction.set(reference, {
      ...current,
      id: user.id,
      userId: user.id,
      rejectReason: null,
      submission: { id: randomUUID(), details },
      submittedAt: context.clock.now(),
      registrationKeys: [current.registrationNo, details.registrationNo].map(getRegistrationKey),
      nameWords: splitWords(current.businessName),
      isSyncPending: stored?.isSyncPending ?? false,
    });
  });
  await setRole(context, user.id, 'operator');
};
