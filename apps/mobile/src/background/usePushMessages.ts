import type { PushMessage } from '@goreto/core';
import { useEffect, useEffectEvent } from 'react';
import { callAction } from '../data/client';
import { useConnectivity } from '../data/connectivity';
import { isLinkOpen, openLink } from '../navigation/openLink';
import { getServices } from '../services';
import { useUser } from '../stores/session';
import { showToast } from '../stores/toast';

function showPushMessage({ title, body, link = 'notices', wasOpened }: PushMessage): void {
  if (wasOpened) openLink(link);
  else if (!isLinkOpen(link)) showToast(`${title}\n${body}`, 'notice', () => openLink(link));
}

export function usePushMessages(): void {
  const { id: userId, pushToken: storedToken } = useUser();
  const isConnected = useConnectivity((state) => state.isConnected);
  const { push } = getServices();

  const registerPhone = useEffectEvent(async () => {
    const pushToken = await push?.register();
    if (pushToken && pushToken !== storedToken)
      await callAction('account.setPushToken', { pushToken });
  });
  // A failure is retried on the next reconnection or start; every notice is in the app meanwhile.
  useEffect(() => {
    if (isConnected) registerPhone().catch(() => undefined);
  }, [isConnected]);

  useEffect(
    () => push?.onReceive((message) => message.userId === userId && showPushMessage(message)),
    [push, userId],
  );
}
