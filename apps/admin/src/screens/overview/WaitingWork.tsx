import { formatNumber } from '@goreto/core';
import { t } from 'i18next';
import Link from 'next/link';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../components/base/Icon';
import { TONE_CLASSES } from '../../components/base/Pill';
import { QUEUE_NAMES, useQueueCounts, type QueueName } from '../../data/queues';
import { getSectionUrl, SECTION_BY_QUEUE } from '../../navigation/sections';

const QUEUE_ICONS: Record<QueueName, IconName> = {
  ...SECTION_BY_QUEUE,
  refunds: 'refund',
  payments: 'payment',
};

function QueueCard({ name, count }: { name: QueueName; count: number | undefined }): ReactNode {
  return (
    <Link
      href={getSectionUrl(SECTION_BY_QUEUE[name], { tab: name })}
      className="card grid gap-2 p-3.5 hover:border-green"
    >
      <span className="flex items-center justify-between">
        <span className="text-2xl font-semibold tracking-tight">
          {count === undefined ? '–' : formatNumber(count)}
        </span>
        <span
          className={`grid size-8 place-items-center rounded ${TONE_CLASSES[count ? 'red' : 'grey']}`}
        >
          <Icon name={QUEUE_ICONS[name]} />
        </span>
      </span>
      <span className="flex items-center justify-between font-medium text-muted">
        {t(`queues.${name}.title`)}
        <Icon name="open" size={14} />
      </span>
    </Link>
  );
}

export function WaitingWork(): ReactNode {
  const counts = useQueueCounts();
  return (
    <section
      aria-label={t('overview.waiting')}
      className="grid grid-cols-2 gap-3 lg:grid-cols-3 xl:grid-cols-6"
    >
      {QUEUE_NAMES.map((name) => (
        <QueueCard key={name} name={name} count={counts[name]} />
      ))}
    </section>
  );
}
