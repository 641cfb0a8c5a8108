import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Chip, ChipRow, Column, IconButton, Row, SectionHeading } from '../../components';
import { removeRecentSearch, useRecentSearches } from '../../stores/recentSearches';

/** Recent searches, then examples. */
export function SearchShortcuts({ onSelect }: { onSelect(text: string): void }): ReactNode {
  const recentSearches = useRecentSearches();
  return (
    <>
      {recentSearches.length > 0 && (
        <Column>
          <SectionHeading title={t('search.recent')} />
          {recentSearches.map((text) => (
            <Row key={text}>
              <Column grow align="flex-start">
                <Chip icon="time-outline" label={text} onPress={() => onSelect(text)} />
              </Column>
              <IconButton
                icon="close"
                color="secondary"
                label={t('common.removeItem', { name: text })}
                onPress={() => removeRecentSearch(text)}
              />
            </Row>
          ))}
        </Column>
      )}
      <SectionHeading title={t('search.tryAsking')} />
      <ChipRow>
        {Object.values(t('search.examples', { returnObjects: true })).map((text) => (
          <Chip key={text} icon="sparkles-outline" label={text} onPress={() => onSelect(text)} />
        ))}
      </ChipRow>
    </>
  );
}
