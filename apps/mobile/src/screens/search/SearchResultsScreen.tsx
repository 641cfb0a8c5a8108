import {
  describeError,
  getDefaultSort,
  hasErrorCode,
  searchTitles,
  type SortOrder,
} from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Banner, Header, Page, SectionHeading, Text, Toolbar } from '../../components';
import { useToday } from '../../data/useNow';
import { useServerQuery } from '../../data/useServerQuery';
import type { PageParams, PageProps } from '../../navigation/routes';
import { ListingGrid, ListingRail } from '../listings/ListingLists';
import { FilterBar } from './FilterBar';
import { SearchBox } from './SearchBox';
import { useLoosening } from './useLoosening';
import { useSearchFilters } from './useSearchFilters';
import { useSearchResults } from './useSearchResults';

function SearchResults({
  params,
}: {
  params: NonNullable<PageParams['SearchResults']>;
}): ReactNode {
  const today = useToday();
  const { filters, editFilters, unplacedWords, hasForeignCurrency, isInterpreting, modelError } =
    useSearchFilters(params);
  const [chosenSort, setSort] = useState<SortOrder>();
  const sort = chosenSort ?? getDefaultSort(filters);
  const results = useSearchResults(filters, sort);
  const looseChip = useLoosening(filters, results.data?.length === 0);
  const { data: titleMatches = [] } = useServerQuery(
    ['titleMatches', unplacedWords.length > 0 && [unplacedWords, filters]],
    (client) => searchTitles(client.listings.runQuery, unplacedWords, filters, today),
  );

  return (
    <ListingGrid
      resource={results}
      empty={{
        icon: 'search',
        title: t(results.hasMore ? 'search.noMatchYet' : 'search.noMatch'),
        message: looseChip
          ? t('search.loosen', { label: looseChip.label })
          : t('search.loosenSeveral'),
        action: looseChip
          ? {
              label: t('search.without', { label: looseChip.label }),
              onPress: () => editFilters(looseChip.removal),
            }
          : undefined,
      }}
      header={
        <>
          <FilterBar filters={filters} sort={sort} onEdit={editFilters} onSort={setSort} />
          {isInterpreting && <Text variant="caption">{t('search.interpreting')}</Text>}
          {modelError && !hasErrorCode(modelError, 'unreachable') && (
            <Banner tone="grey" icon="sparkles" message={describeError(modelError)} />
          )}
          {hasForeignCurrency && (
            <Banner tone="blue" icon="cash" message={t('search.rupeesOnly')} />
          )}
          <ListingRail title={t('search.matchingNames')} listings={titleMatches} />
          {titleMatches.length > 0 && <SectionHeading title={t('search.allResults')} />}
        </>
      }
    />
  );
}

export function SearchResultsScreen({ route, navigation }: PageProps<'SearchResults'>): ReactNode {
  const params = route.params ?? {};
  const [text, setText] = useState(params.text ?? '');
  return (
    <Page>
      <Header title={t('search.results')} />
      <Toolbar>
        <SearchBox
          text={text}
          onChangeText={setText}
          onSubmit={(submitted) => navigation.setParams({ text: submitted })}
        />
      </Toolbar>
      <SearchResults key={params.text} params={params} />
    </Page>
  );
}
