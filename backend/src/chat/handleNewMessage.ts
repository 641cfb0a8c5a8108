import { getOtherPartyId, getPartyName, type StoredMessage } from '@goreto/core';
import type { Context } from '../context';
import { logFailure } from '../logFailure';
import { sendPush } from '../notices/sendPush';
import { queryMessages } from './threadQueries';
import { toPreview, updateThreadSummary } from './updateThreadSummary';

/** A resend can race with its own first attempt. Only the earliest copy stays. */
async function deleteRepeats(
  context: Context,
  { threadId, senderId, clientId }: StoredMessage,
): Promise<void> {
  const copies = queryMessages(context, threadId)
    .where('senderId', '==', senderId)
    .where('clientId', '==', clientId);
  const { docs } = await copies.orderBy('sentAt').limit(10).get();
  await Promise.all(docs.slice(1).map(({ ref }) => ref.delete()));
}

function claimPush(context: Context, messageId: string): Promise<boolean> {
  const reference = context.collections.messages.doc(messageId);
  return context.db.runTransaction(async (transaction) => {
    const message = (await transaction.get(reference)).data();
    if (!message || message.isPushed || message.readAt) return false;
    transaction.update(reference, { isPushed: true });
    return true;
  });
}

export async function handleNewMessage(
  context: Context,
  message: StoredMessage & { id: string },
): Promise<void> {
  const { id: messageId, threadId, senderId } = message;
  await deleteRepeats(context, message);
  const thread = await updateThreadSummary(context, threadId);
  if (!thread) {
    // It arrived while an erasure was deleting the thread, and nothing else would find it.
    await context.collections.messages.doc(messageId).delete();
    return;
  }
  if (!(await claimPush(context, messageId))) return;

  const recipient = (
    await context.collections.users.doc(getOtherPartyId(thread, senderId)).get()
  ).data();
  if (!recipient) return;
  const push = {
    topic: 'messages',
    title: getPartyName(thread, senderId),
    body: toPreview(message.body),
    link: `threads/${threadId}`,
  } as const;
  // A failed push is not retried: the unread count already shows the message.
  await sendPush(context, recipient, push).catch((error: unknown) =>
    logFailure('push.send', error, { messageId }),
  );
}
