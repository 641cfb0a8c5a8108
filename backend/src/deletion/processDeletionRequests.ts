import type { DeletionRequest } from '@goreto/core';
import type { Context } from '../context';
import { sweepQuery } from '../database/sweepQuery';
import { addNotice } from '../notices/addNotice';
import { eraseUser } from './eraseUser';
import { hasOpenBusiness } from './hasOpenBusiness';

async function warnBeforeErasure(
  context: Context,
  { id, eraseAt, nextCheckAt }: DeletionRequest,
): Promise<void> {
  const needsWarning = await hasOpenBusiness(context, id);
  const reference = context.collections.deletionRequests.doc(id);
  await context.db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.nextCheckAt !== nextCheckAt) return;
    transaction.update(reference, { nextCheckAt: eraseAt });
    if (needsWarning) {
      addNotice(context, transaction, {
        userId: id,
        key: 'account.deletion_warning',
        values: { eraseAt },
        link: 'profile/deletion',
        pendingChannels: ['push', 'mail'],
      });
    }
  });
}

export async function processDeletionRequests(context: Context): Promise<void> {
  const now = context.clock.now();
  const dueRequests = context.collections.deletionRequests.where('nextCheckAt', '<=', now);
  await sweepQuery('processDeletionRequests', dueRequests, (request) =>
    request.state === 'erasing' || now >= request.eraseAt
      ? eraseUser(context, request.id)
      : warnBeforeErasure(context, request),
  );
}
