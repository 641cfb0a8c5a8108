import type { CollectionName, RecordOf } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/useLiveQuery';

interface RecordTextProps<Name extends CollectionName> {
  collection: Name;
  id: string;
  getText(record: RecordOf<Name>): string;
}

/** One value from a related record. The id is shown when the record is gone or unreachable. */
export function RecordText<Name extends CollectionName>({
  collection,
  id,
  getText,
}: RecordTextProps<Name>): ReactNode {
  const { data, error } = useRecord(collection, id);
  if (data) return getText(data);
  if (data === null || error) return id;
  return (
    <span
      role="progressbar"
      aria-label={t('common.loading')}
      className="inline-block h-3 w-24 rounded bg-line"
    />
  );
}

export function UserName({ id }: { id: string }): ReactNode {
  return <RecordText collection="users" id={id} getText={({ name }) => name} />;
}
