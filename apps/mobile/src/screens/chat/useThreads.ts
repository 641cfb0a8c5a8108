import type { BookingParty } from '@goreto/client';
import type { Thread } from '@goreto/core';
import type { ListResource, Resource, ResourceKey } from '../../data/resource';
import { useLiveList, useLiveRecord } from '../../data/useLiveQuery';
import { useNewestCopy } from '../../data/useNewestCopy';
import { useUser } from '../../stores/session';

function getListKey(party: BookingParty): ResourceKey {
  return ['threads', party];
}

const LIST_KEYS = [getListKey('travellerId'), getListKey('operatorId')];

export function useThreads(party: BookingParty): ListResource<Thread> {
  const userId = useUser().id;
  return useLiveList(getListKey(party), (client, ...page) =>
    client.chat.watchThreads(party, userId, ...page),
  );
}

export function useThread(threadId: string): Resource<Thread | null> {
  const resource = useLiveRecord('thread', threadId, (client) => client.chat.watchThread);
  return useNewestCopy(resource, threadId, LIST_KEYS);
}
