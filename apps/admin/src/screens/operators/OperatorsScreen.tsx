import type { GoretoClient } from '@goreto/client';
import { getRegistrationKey, parsePhone, splitWords, type Operator } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { SearchForm } from '../../components/forms/SearchForm';
import { SectionHeader } from '../../components/layout/PageHeader';
import { createColumn } from '../../components/tables/columns';
import { RecordTable } from '../../components/tables/RecordTable';
import { SearchResults } from '../../components/tables/SearchResults';
import type { Column } from '../../components/tables/Table';
import { useLiveList } from '../../data/useLiveQuery';
import { selectRecord, useSearchText, useSelectedId } from '../../navigation/urlState';
import { createBusinessColumns } from '../verification/createBusinessColumns';
import { KycPill } from './KycPill';
import { OperatorDetail } from './OperatorDetail';

function createColumns(): Column<Operator>[] {
  return [
    ...createBusinessColumns((operator) => operator),
    createColumn(t('fields.status'), ({ kycStatus }) => <KycPill status={kycStatus} />),
  ];
}

function findOperators(client: GoretoClient, text: string, maxCount: number): Promise<Operator[]> {
  const words = splitWords(text);
  const terms = { words, registrationKey: getRegistrationKey(text), phone: parsePhone(text) };
  return client.staff.findOperators(terms, maxCount);
}

function AllOperators(): ReactNode {
  const operators = useLiveList<Operator>('operators', (client, maxCount, observer) =>
    client.staff.watchOperators(maxCount, observer),
  );
  return (
    <RecordTable
      label={t('operators.title')}
      resource={operators}
      columns={createColumns()}
      onOpen={selectRecord}
      empty={{ icon: 'operators', title: t('operators.emptyTitle'), message: t('operators.empty') }}
    />
  );
}

export function OperatorsScreen(): ReactNode {
  const searchText = useSearchText();
  const selectedId = useSelectedId();
  if (selectedId) return <OperatorDetail key={selectedId} id={selectedId} />;
  return (
    <>
      <SectionHeader name="operators">
        <SearchForm label={t('operators.search')} />
      </SectionHeader>
      {searchText ? (
        <SearchResults section="operators" columns={createColumns()} findRows={findOperators} />
      ) : (
        <AllOperators />
      )}
    </>
  );
}
