import { HOUR_MS, type DeliveryChannel, type Notice, type User } from '@goreto/core';
import type { Context } from '../context';
import { logFailure } from '../logFailure';
import { sendPush } from './sendPush';
import { translateText } from './translateText';

/** After this long a failed delivery is dropped. The notice itself stays in the app. */
const RETRY_WINDOW_MS = HOUR_MS;

/** Empties `pendingChannels` and returns the notice as it was, so a repeated event sends nothing. */
function claimNotice(context: Context, noticeId: string): Promise<Notice | null> {
  const reference = context.collections.notices.doc(noticeId);
  return context.db.runTransaction(async (transaction) => {
    const notice = (await transaction.get(reference)).data();
    if (!notice?.pendingChannels.length) return null;
    transaction.update(reference, { pendingChannels: [] });
    return notice;
  });
}

async function sendOnChannel(
  context: Context,
  channel: DeliveryChannel,
  notice: Notice,
  user: User,
): Promise<void> {
  const title = translateText(user.language, `notices.${notice.key}.title`);
  const body = translateText(user.language, `notices.${notice.key}.body`, notice.values);
  if (channel === 'push') await sendPush(context, user, { ...notice, title, body });
  else if (user.email) await context.mail?.send(user.email, title, body);
}

/** Throws when a channel failed, so that the trigger is retried for that channel. */
export async function deliverNotice(context: Context, noticeId: string): Promise<void> {
  const notice = await claimNotice(context, noticeId);
  const user = notice && (await context.collections.users.doc(notice.userId).get()).data();
  if (!notice || !user) return;

  const failedChannels: DeliveryChannel[] = [];
  for (const channel of notice.pendingChannels) {
    await sendOnChannel(context, channel, notice, user).catch((error: unknown) => {
      logFailure(`${channel}.send`, error, { noticeId });
      failedChannels.push(channel);
    });
  }
  if (failedChannels.length === 0 || context.clock.now() > notice.createdAt + RETRY_WINDOW_MS)
    return;
  await context.collections.notices.doc(noticeId).update({ pendingChannels: failedChannels });
  throw new Error(`Notice ${noticeId} failed on ${failedChannels.join(', ')}`);
}
