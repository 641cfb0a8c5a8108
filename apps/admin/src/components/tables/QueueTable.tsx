import type { RecordOf } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useQueue, type QueueName } from '../../data/queues';
import { selectRecord } from '../../navigation/urlState';
import { RecordTable } from './RecordTable';
import type { Column } from './Table';

interface QueueTableProps<Name extends QueueName> {
  queue: Name;
  columns: Column<RecordOf<Name>>[];
}

export function QueueTable<Name extends QueueName>({
  queue,
  columns,
}: QueueTableProps<Name>): ReactNode {
  const name: QueueName = queue;
  return (
    <RecordTable
      label={t(`queues.${name}.title`)}
      resource={useQueue(queue)}
      columns={columns}
      onOpen={selectRecord}
      empty={{ icon: 'done', title: t('common.queueEmpty'), message: t(`queues.${name}.empty`) }}
    />
  );
}
