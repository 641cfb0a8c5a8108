import type { Notice } from '@goreto/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { getClient } from '../../data/client';
import { useLiveQuery } from '../../data/useLiveQuery';
import { useUser } from '../../stores/session';
import { showErrorToast } from '../../stores/toast';

/** The bell shows "9+" beyond nine. */
const MAX_UNREAD_COUNT = 10;

export function useUnreadNotices(): Notice[] | undefined {
  const userId = useUser().id;
  return useLiveQuery<Notice[]>(['unreadNotices'], (client, observer) =>
    client.notices.watchNotices({ userId, isRead: false }, MAX_UNREAD_COUNT, observer),
  ).data;
}

export function markNoticesRead(notices: Notice[]): void {
  const noticeIds = notices.filter(({ isRead }) => !isRead).map(({ id }) => id);
  if (noticeIds.length === 0) return;
  getClient()
    .then((client) => client.notices.markRead(noticeIds))
    .catch(showErrorToast);
}

/** Marks the notices about `link` as read while its screen is in front. */
export function useClearNotices(link: string): void {
  const unreadNotices = useUnreadNotices();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && unreadNotices)
      markNoticesRead(unreadNotices.filter((notice) => notice.link === link));
  }, [isFocused, unreadNotices, link]);
}
