import { getOtherPartyId } from '@goreto/core';
import type { Handler } from '../actions/types';
import { queryUnreadMessages, requireOwnThread } from './threadQueries';
import { updateThreadSummary } from './updateThreadSummary';

const BATCH_SIZE = 200;

export const markThreadRead: Handler<'account.markThreadRead'> = async (
  context,
  { threadId },
  caller,
) => {
  const thread = await requireOwnThread(context, threadId, caller.id);
  const unreadMessages = queryUnreadMessages(
    context,
    threadId,
    getOtherPartyId(thread, caller.id),
  ).limit(BATCH_SIZE);
  for (let batchSize = BATCH_SIZE; batchSize === BATCH_SIZE;) {
    const { docs } = await unreadMessages.get();
    const batch = context.db.batch();
    for (const { ref } of docs) batch.update(ref, { readAt: context.clock.now() });
    await batch.commit();
    batchSize = docs.length;
  }
  await updateThreadSummary(context, threadId);
};
