import type { GoretoClient } from '@goreto/client';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { PAGE_SIZE } from '../../data/resource';
import { useServerQuery } from '../../data/useServerQuery';
import { selectRecord, useSearchText } from '../../navigation/urlState';
import { RecordTable } from './RecordTable';
import type { Column } from './Table';

interface SearchResultsProps<Row> {
  section: 'bookings' | 'operators';
  columns: Column<Row>[];
  findRows(client: GoretoClient, text: string, maxCount: number): Promise<Row[]>;
}

export function SearchResults<Row extends { id: string }>({
  section,
  columns,
  findRows,
}: SearchResultsProps<Row>): ReactNode {
  const text = useSearchText();
  const matches = useServerQuery([section, text], (client) => findRows(client, text, PAGE_SIZE));
  const count = matches.data?.length ?? 0;
  return (
    <>
      {count > 0 && (
        <p role="status" className="text-muted">
          {t(count < PAGE_SIZE ? 'common.matchCount' : 'common.matchLimit', { count })}
        </p>
      )}
      <RecordTable
        label={t('common.searchResults')}
        resource={matches}
        columns={columns}
        onOpen={selectRecord}
        empty={{
          icon: 'search',
          tone: 'grey',
          title: t('common.noMatch'),
          message: t(`${section}.noMatch`),
        }}
      />
    </>
  );
}
