import {
  addSuggestedFilters,
  parseSearchText,
  type ParsedSearch,
  type SearchFilters,
} from '@goreto/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { callAction } from '../../data/client';
import type { PageParams } from '../../navigation/routes';

interface SearchFilterState extends Pick<ParsedSearch, 'unplacedWords' | 'hasForeignCurrency'> {
  filters: SearchFilters;
  editFilters(changes: SearchFilters): void;
  isInterpreting: boolean;
  modelError: Error | null;
}

/** The grammar's filters at once, the model's additions when they come, and the user's edits over both. */
export function useSearchFilters({
  text = '',
  ...linkedFilters
}: NonNullable<PageParams['SearchResults']>): SearchFilterState {
  const [edits, setEdits] = useState<SearchFilters>({});
  const { unplacedWords, hasForeignCurrency, ...typedFilters } = parseSearchText(text);
  const interpretation = useQuery({
    queryKey: ['interpretation', text],
    queryFn: () => callAction('planning.interpretSearch', { text }),
    enabled: unplacedWords.length > 0,
    // Each call counts against the hourly quota.
    staleTime: Infinity,
  });
  return {
    unplacedWords,
    hasForeignCurrency,
    filters: {
      ...addSuggestedFilters({ ...linkedFilters, ...typedFilters }, interpretation.data ?? {}),
      ...edits,
    },
    editFilters: (changes) => setEdits({ ...edits, ...changes }),
    isInterpreting: interpretation.isFetching,
    modelError: interpretation.error,
  };
}
