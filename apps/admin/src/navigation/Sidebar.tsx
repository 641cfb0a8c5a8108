import { sumBy } from '@goreto/core';
import { t } from 'i18next';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import type { ReactNode } from 'react';
import { CountBadge } from '../components/base/CountBadge';
import { Icon } from '../components/base/Icon';
import { Logo } from '../components/base/Logo';
import { QUEUE_NAMES, useQueueCounts, useQueueRecounts, type QueueCounts } from '../data/queues';
import { getSectionUrl, SECTION_BY_QUEUE, SECTION_GROUPS, type SectionName } from './sections';

function SectionLink({ name, counts }: { name: SectionName; counts: QueueCounts }): ReactNode {
  const url = getSectionUrl(name);
  const isCurrent = usePathname() === url;
  const queues = QUEUE_NAMES.filter((queue) => SECTION_BY_QUEUE[queue] === name);
  return (
    <Link
      href={url}
      aria-current={isCurrent ? 'page' : undefined}
      className={`flex h-9 items-center gap-2.5 rounded px-2.5 ${isCurrent ? 'bg-green-tint font-semibold text-green' : 'font-medium hover:bg-fill'}`}
    >
      <Icon name={name} />
      <span className="grow">{t(`${name}.title`)}</span>
      <CountBadge count={sumBy(queues, (queue) => counts[queue] ?? 0)} />
    </Link>
  );
}

export function Sidebar(): ReactNode {
  const counts = useQueueCounts();
  useQueueRecounts();
  return (
    <nav
      aria-label={t('navigation.label')}
      className="top-0 flex flex-col overflow-y-auto border-r bg-card md:sticky md:h-dvh"
    >
      <div className="flex h-13 shrink-0 items-center border-b px-5">
        <Logo />
      </div>
      {SECTION_GROUPS.map(({ name, sections }) => (
        <div key={name} className="grid gap-0.5 px-2.5 pt-5">
          <p className="caption px-2.5 pb-1">{t(`navigation.groups.${name}`)}</p>
          {sections.map((section) => (
            <SectionLink key={section} name={section} counts={counts} />
          ))}
        </div>
      ))}
      <p className="mt-auto p-5 text-xs text-muted">{t('navigation.footnote')}</p>
    </nav>
  );
}
