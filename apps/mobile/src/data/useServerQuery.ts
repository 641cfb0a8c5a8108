import type { GoretoClient } from '@goreto/client';
import { useQuery } from '@tanstack/react-query';
import { getClient } from './client';
import type { Resource, ResourceKey } from './resource';
import { useSavedCopy } from './useSavedCopy';

/** Draws the offline copy at once, then fetches. */
export function useServerQuery<Data>(
  key: ResourceKey,
  fetchData: (client: GoretoClient) => Promise<Data>,
): Resource<Data> {
  const savedCopy = useSavedCopy<Data>(key);
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: key,
    async queryFn() {
      const fetchedData = await fetchData(await getClient());
      savedCopy.save(fetchedData);
      return fetchedData;
    },
  });
  return data === undefined
    ? {
        data: savedCopy.initial?.value,
        updatedAt: savedCopy.initial?.savedAt,
        error,
        refresh: refetch,
      }
    : { data, updatedAt: dataUpdatedAt, error, refresh: refetch };
}
