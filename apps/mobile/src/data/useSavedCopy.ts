import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { readOffline, writeOffline, type SavedValue } from '../offline/offlineCopy';
import { getCurrentUserId, useUser } from '../stores/session';
import type { ResourceKey } from './resource';

export interface SavedCopy<Data> {
  /** The copy on disk when the key was first rendered. */
  initial: SavedValue<Data> | null;
  save(data: Data): void;
}

/** The offline copy of one query. The result keeps its identity until `resourceKey` changes. */
export function useSavedCopy<Data>(resourceKey: ResourceKey): SavedCopy<Data> {
  const owner = useUser().id;
  const key = hashKey(resourceKey);
  return useMemo(() => {
    const address = { owner, tier: 'cache', key } as const;
    return {
      initial: readOffline<Data>(address),
      save(data) {
        // A reply that arrives after sign-out must not recreate the user's files.
        if (getCurrentUserId() === owner) writeOffline(address, data);
      },
    };
  }, [owner, key]);
}
