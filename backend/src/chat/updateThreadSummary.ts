import { getOtherPartyId, type Thread } from '@goreto/core';
import type { Context } from '../context';
import { queryRecords } from '../database/readRecords';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import { queryMessages, queryUnreadMessages } from './threadQueries';

const PREVIEW_LENGTH = 140;

export function toPreview(body: string): string {
  return [...body].slice(0, PREVIEW_LENGTH).join('');
}

/** Recomputes the last message and the unread counts from the messages. Null for an erased thread. */
export function updateThreadSummary(context: Context, threadId: string): Promise<Thread | null> {
  const reference = context.collections.threads.doc(threadId);
  return runQueuedTransaction(context, reference.path, async (transaction) => {
    const thread = (await transaction.get(reference)).data();
    if (!thread) return null;
    const countUnread = async (recipientId: string): Promise<number> =>
      (
        await queryUnreadMessages(context, threadId, getOtherPartyId(thread, recipientId))
          .count()
          .get()
      ).data().count;
    const [[latest], travellerCount, operatorCount] = await Promise.all([
      queryRecords(queryMessages(context, threadId).orderBy('sentAt', 'desc').limit(1)),
      countUnread(thread.travellerId),
      countUnread(thread.operatorId),
    ]);
    transaction.update(reference, {
      lastMessagePreview: toPreview(latest?.body ?? ''),
      lastMessageAt: latest?.sentAt.toMillis() ?? null,
      unreadCounts: { [thread.travellerId]: travellerCount, [thread.operatorId]: operatorCount },
    });
    return thread;
  });
}
