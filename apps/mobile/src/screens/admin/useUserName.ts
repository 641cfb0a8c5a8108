import { useQuery } from '@tanstack/react-query';
import { getClient } from '../../data/client';

/** Not saved offline, where the name would outlive the user's erasure. */
export function useUserName(userId: string): string | undefined {
  const { data: user } = useQuery({
    queryKey: ['user', userId],
    queryFn: async () => (await getClient()).accounts.fetchUser(userId),
  });
  return user?.name;
}
