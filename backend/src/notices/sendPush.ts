import type { Notice, User } from '@goreto/core';
import type { Context } from '../context';

type Push = Pick<Notice, 'topic' | 'link'> & { title: string; body: string };

/** Does nothing without a push service, a token, or the user's consent to the topic. */
export async function sendPush(
  { push }: Context,
  user: User,
  { topic, title, body, link }: Push,
): Promise<void> {
  if (user.pushToken && (!topic || user.notifications[topic]))
    await push?.send(user.id, title, body, link);
}
