import { ActionError, DAY_MS, DELETION_DELAY_DAYS } from '@goreto/core';
import type { Handler } from '../actions/types';
import { eraseUser } from './eraseUser';
import { hasOpenBusiness } from './hasOpenBusiness';

const WARNING_DELAY_DAYS = 21;

export const requestDeletion: Handler<'account.requestDeletion'> = (context, _input, { id }) =>
  context.db.runTransaction(async (transaction) => {
    const reference = context.collections.deletionRequests.doc(id);
    if ((await transaction.get(reference)).exists) return;
    const now = context.clock.now();
    transaction.create(reference, {
      id,
      state: 'pending',
      requestedAt: now,
      eraseAt: now + DELETION_DELAY_DAYS * DAY_MS,
      nextCheckAt: now + WARNING_DELAY_DAYS * DAY_MS,
    });
    transaction.update(context.collections.users.doc(id), { deletionRequestedAt: now });
  });

export const withdrawDeletion: Handler<'account.withdrawDeletion'> = (context, _input, { id }) =>
  context.db.runTransaction(async (transaction) => {
    const reference = context.collections.deletionRequests.doc(id);
    if ((await transaction.get(reference)).data()?.state === 'erasing')
      throw new ActionError('already_settled');
    transaction.delete(reference);
    transaction.update(context.collections.users.doc(id), { deletionRequestedAt: null });
  });

export const completeDeletion: Handler<'staff.completeDeletion'> = async (context, { userId }) => {
  if (await hasOpenBusiness(context, userId)) throw new ActionError('deletion_blocked');
  if (!(await eraseUser(context, userId))) throw new ActionError('already_settled');
};
