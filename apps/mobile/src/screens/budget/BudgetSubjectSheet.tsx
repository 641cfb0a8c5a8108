import { parseSearchText } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { ListRow, ResourceFallback, Sheet, Text } from '../../components';
import type { PageParams } from '../../navigation/routes';
import { tripPlanStore } from '../../stores/tripPlans';
import { ListingRow } from '../planning/ListingRow';
import { SearchBox } from '../search/SearchBox';
import { useSearchResults } from '../search/useSearchResults';

interface BudgetSubjectSheetProps {
  onSelect(subject: NonNullable<PageParams['Budget']>): void;
  onClose(): void;
}

export function BudgetSubjectSheet({ onSelect, onClose }: BudgetSubjectSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const results = useSearchResults(parseSearchText(submittedText), 'rating');
  return (
    <Sheet title={t('budget.subject')} onClose={onClose}>
      {tripPlanStore.useItems().map(({ id, title }) => (
        <ListRow
          key={id}
          icon="calendar"
          tone="blue"
          title={title}
          subtitle={t('planner.savedPlan')}
          onPress={() => onSelect({ planId: id })}
        />
      ))}
      <SearchBox text={text} onChangeText={setText} onSubmit={setSubmittedText} />
      {!results.data && <ResourceFallback resource={results} />}
      {results.data?.length === 0 && <Text>{t('search.noMatch')}</Text>}
      {results.data?.map((listing) => (
        <ListingRow
          key={listing.id}
          listing={listing}
          onPress={() => onSelect({ listingId: listing.id })}
        />
      ))}
    </Sheet>
  );
}
