import { parseSearchText } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { BelowFold, Header, ListRow, Page, ScrollBody, Toolbar } from '../../components';
import { joinFacts } from '../../i18n/format';
import type { PageParams, PageProps } from '../../navigation/routes';
import { recordSearch } from '../../stores/recentSearches';
import { CategoryTiles } from '../home/CategoryTiles';
import { RegionRail } from '../home/RegionRail';
import { PlaceRows } from '../places/PlaceRows';
import { listActiveChips } from './filterChips';
import { SearchBox } from './SearchBox';
import { SearchShortcuts } from './SearchShortcuts';

/** Where a search is typed, with suggestions. */
export function SearchScreen({ navigation }: PageProps<'Search'>): ReactNode {
  const [text, setText] = useState('');
  const showResults = (params: PageParams['SearchResults']): void =>
    navigation.replace('SearchResults', params);
  const reading = joinFacts(...listActiveChips(parseSearchText(text)).map(({ label }) => label));

  function searchTypedText(): void {
    recordSearch(text.trim());
    showResults({ text });
  }

  return (
    <Page>
      <Header title={t('search.title')} />
      <Toolbar>
        <SearchBox
          autoFocus
          text={text}
          onChangeText={setText}
          onSubmit={(submitted) => showResults({ text: submitted })}
        />
      </Toolbar>
      <ScrollBody>
        {text.trim() ? (
          <>
            <ListRow
              icon="sparkles"
              tone="purple"
              title={text}
              subtitle={reading || undefined}
              onPress={searchTypedText}
            />
            <PlaceRows
              text={text}
              onSelectRoute={({ id }) => showResults({ routeId: id })}
              onSelectRegion={(region) => showResults({ region })}
            />
          </>
        ) : (
          <>
            <SearchShortcuts onSelect={(selected) => showResults({ text: selected })} />
            <BelowFold>
              <RegionRail />
              <CategoryTiles />
            </BelowFold>
          </>
        )}
      </ScrollBody>
    </Page>
  );
}
