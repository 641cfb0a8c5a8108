import type { GoretoClient } from '@goreto/client';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services';
import { SERVER_KEY } from './queryClient';
import type { Resource } from './resource';

/** Fetches on mount, after an action and when the tab regains focus. */
export function useServerQuery<Data>(
  key: unknown[],
  fetchData: (client: GoretoClient) => Promise<Data>,
): Resource<Data> {
  const { client } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: [SERVER_KEY, ...key],
    queryFn: () => fetchData(client),
    // Staff act on these amounts and links, so a copy from an earlier visit is never shown.
    gcTime: 0,
  });
  return { data, error, retry: () => void refetch() };
}
