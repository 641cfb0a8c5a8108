import { useMemo } from 'react';
import type { Resource, ResourceKey } from './resource';
import { openSavedCopy } from './useSavedCopy';

/**
 * Until the server answers, shows the newest saved copy of record `id`: its own, or its row in one
 * of the lists that `listKeys` name. So a record that was seen in a list also opens offline.
 */
export function useNewestCopy<Item extends { id: string }>(
  resource: Resource<Item | null>,
  id: string,
  listKeys: ResourceKey[],
): Resource<Item | null> {
  const listedCopies = useMemo(
    () =>
      listKeys.flatMap((listKey) => {
        const list = openSavedCopy<Item[]>(listKey).initial;
        const data = list?.value.find((item) => item.id === id);
        return list && data ? { data, updatedAt: list.savedAt } : [];
      }),
    [id, listKeys],
  );
  if (resource.isFromServer) return resource;
  const [newerCopy] = listedCopies
    .filter(({ updatedAt }) => updatedAt > (resource.updatedAt ?? 0))
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return { ...resource, ...newerCopy };
}
