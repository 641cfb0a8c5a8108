import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { ListResource } from '../../data/resource';
import { Button } from '../base/Button';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { ResourceView } from '../feedback/ResourceView';
import { Table, type TableProps } from './Table';

interface RecordTableProps<Row> extends Omit<TableProps<Row>, 'rows'> {
  resource: ListResource<Row>;
  /** A string is shown as one line, for a table inside a dialog. */
  empty: EmptyStateProps | string;
}

export function RecordTable<Row extends { id: string }>({
  resource,
  empty,
  ...tableProps
}: RecordTableProps<Row>): ReactNode {
  const emptyState =
    typeof empty === 'string' ? (
      <p className="px-4 py-2.5 text-muted">{empty}</p>
    ) : (
      <EmptyState {...empty} />
    );
  return (
    <div className="card overflow-x-auto">
      <ResourceView resource={resource}>
        {(rows) => (rows.length > 0 ? <Table rows={rows} {...tableProps} /> : emptyState)}
      </ResourceView>
      {resource.loadMore && (
        <div className="flex items-center justify-between border-t px-4 py-2 text-muted">
          {t('common.rowsShown', { count: resource.data?.length })}
          <Button onClick={resource.loadMore}>{t('common.showMore')}</Button>
        </div>
      )}
    </div>
  );
}
