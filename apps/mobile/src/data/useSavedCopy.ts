import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readOffline, writeOffline, type SavedValue } from '../offline/offlineCopy';
import { getCurrentUserId } from '../stores/session';
import type { ResourceKey } from './resource';

export interface SavedCopy<Data> {
  /** The copy on disk when it was opened. */
  initial: SavedValue<Data> | null;
  save(data: Data): void;
}

function openByHash<Data>(key: string): SavedCopy<Data> {
  const address = { owner: getCurrentUserId() ?? '', tier: 'cache', key } as const;
  return {
    initial: readOffline<Data>(address),
    save(data) {
      // A reply that arrives after sign-out must not recreate the user's files.
      if (getCurrentUserId() === address.owner) writeOffline(address, data);
    },
  };
}

/** The signed-in user's offline copy of one query. */
export function openSavedCopy<Data>(resourceKey: ResourceKey): SavedCopy<Data> {
  return openByHash(hashKey(resourceKey));
}

/** The result keeps its identity until `resourceKey` changes. */
export function useSavedCopy<Data>(resourceKey: ResourceKey): SavedCopy<Data> {
  const key = hashKey(resourceKey);
  return useMemo(() => openByHash<Data>(key), [key]);
}
