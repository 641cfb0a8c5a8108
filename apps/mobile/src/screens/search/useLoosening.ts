import { searchListings, type SearchFilters } from '@goreto/core';
import { useQuery } from '@tanstack/react-query';
import { getClient } from '../../data/client';
import { useToday } from '../../data/useNow';
import { listActiveChips, type FilterChip } from './filterChips';

/** For a search with no results: a chip whose removal finds some. Later chips are the less essential. */
export function useLoosening(filters: SearchFilters, isEmpty: boolean): FilterChip | null {
  const today = useToday();
  const { data } = useQuery({
    queryKey: ['loosening', filters],
    enabled: isEmpty,
    async queryFn() {
      const { runQuery } = (await getClient()).listings;
      for (const chip of listActiveChips(filters).reverse()) {
        const { items } = await searchListings(runQuery, {
          filters: { ...filters, ...chip.removal },
          sort: 'priceLow',
          today,
          maxReadCount: 20,
        });
        if (items.length > 0) return chip;
      }
      return null;
    },
  });
  return data ?? null;
}
