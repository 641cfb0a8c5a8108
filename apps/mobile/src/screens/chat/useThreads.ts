import type { BookingParty } from '@goreto/client';
import type { Thread } from '@goreto/core';
import type { ListResource } from '../../data/resource';
import { useLiveList } from '../../data/useLiveQuery';
import { useUser } from '../../stores/session';

export function useThreads(party: BookingParty): ListResource<Thread> {
  const userId = useUser().id;
  return useLiveList(['threads', party], (client, ...page) =>
    client.chat.watchThreads(party, userId, ...page),
  );
}
