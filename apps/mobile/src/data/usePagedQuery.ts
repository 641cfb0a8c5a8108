import type { GoretoClient, Page, PageCursor } from '@goreto/client';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ListResource, ResourceKey } from './resource';
import { getClient } from './client';
import { useSavedCopy } from './useSavedCopy';

/** A list fetched one page at a time. Its first page is kept offline. */
export function usePagedQuery<Item>(
  key: ResourceKey,
  fetchPage: (client: GoretoClient, cursor: PageCursor | null) => Promise<Page<Item>>,
): ListResource<Item> {
  const savedCopy = useSavedCopy<Item[]>(key);
  const query = useInfiniteQuery({
    queryKey: key,
    initialPageParam: null as PageCursor | null,
    async queryFn({ pageParam }) {
      const page = await fetchPage(await getClient(), pageParam);
      if (!pageParam) savedCopy.save(page.items);
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  return {
    data: items ?? savedCopy.initial?.value,
    error: query.error,
    updatedAt: items ? query.dataUpdatedAt : savedCopy.initial?.savedAt,
    refresh: query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
