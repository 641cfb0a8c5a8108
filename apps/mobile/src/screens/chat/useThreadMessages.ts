import { uniqueBy, type EpochMs, type Message } from '@goreto/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { callAction } from '../../data/client';
import { useConnectivity } from '../../data/connectivity';
import type { ListResource } from '../../data/resource';
import { useLiveList } from '../../data/useLiveQuery';
import { useOutbox } from '../../stores/outbox';
import { useUser } from '../../stores/session';

const STATUS_BY_QUEUE_STATE = {
  queued: 'sending',
  attempted: 'sending',
  sent: 'sent',
  refused: 'refused',
} as const;

export interface ShownMessage extends Pick<Message, 'clientId' | 'body'> {
  isOwn: boolean;
  /** Null until the server has it. */
  sentAt: EpochMs | null;
  status: 'sending' | 'sent' | 'read' | 'refused';
}

/** The thread's stored and queued messages, newest first. Marks them read while the screen is in front. */
export function useThreadMessages(threadId: string): {
  resource: ListResource<Message>;
  messages: ShownMessage[];
} {
  const userId = useUser().id;
  const resource = useLiveList<Message>(['messages', threadId], (client, ...page) =>
    client.chat.watchMessages(threadId, ...page),
  );
  const storedMessages = uniqueBy(resource.data ?? [], ({ clientId }) => clientId);
  const queuedMessages = useOutbox().filter(
    (queued) =>
      queued.threadId === threadId &&
      !storedMessages.some(({ clientId }) => clientId === queued.clientId),
  );

  const isFocused = useIsFocused();
  const isOnScreen = useConnectivity((state) => state.isForeground) && isFocused;
  const unreadId = storedMessages.find(
    ({ senderId, readAt }) => senderId !== userId && !readAt,
  )?.id;
  const { isFromServer } = resource;
  useEffect(() => {
    // After a failure the messages stay unread, and the next one or the next visit tries again.
    if (isOnScreen && isFromServer && unreadId)
      callAction('account.markThreadRead', { threadId }).catch(() => undefined);
  }, [isOnScreen, isFromServer, unreadId, threadId]);

  const messages: ShownMessage[] = [
    ...queuedMessages.reverse().map((queued) => ({
      ...queued,
      isOwn: true,
      sentAt: null,
      status: STATUS_BY_QUEUE_STATE[queued.state],
    })),
    ...storedMessages.map((stored): ShownMessage => ({
      ...stored,
      isOwn: stored.senderId === userId,
      status: stored.readAt ? 'read' : 'sent',
    })),
  ];
  return { resource, messages };
}
