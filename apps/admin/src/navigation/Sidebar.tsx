import { sumBy } from '@goreto/core';
import { t } from 'i18next';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import { useState, type ReactNode } from 'react';
import { Button } from '../components/base/Button';
import { CountBadge } from '../components/base/CountBadge';
import { Icon } from '../components/base/Icon';
import { Logo } from '../components/base/Logo';
import { QUEUE_NAMES, useQueueCounts, useQueueRecounts, type QueueCounts } from '../data/queues';
import { getSectionUrl, SECTION_BY_QUEUE, SECTION_GROUPS, type SectionName } from './sections';

interface SectionLinkProps {
  name: SectionName;
  counts: QueueCounts;
  onClick(): void;
}

function SectionLink({ name, counts, onClick }: SectionLinkProps): ReactNode {
  const url = getSectionUrl(name);
  const isCurrent = usePathname() === url;
  const queues = QUEUE_NAMES.filter((queue) => SECTION_BY_QUEUE[queue] === name);
  return (
    <Link
      href={url}
      onClick={onClick}
      aria-current={isCurrent ? 'page' : undefined}
      className={`flex h-11 items-center gap-2.5 rounded px-2.5 md:h-9 ${isCurrent ? 'bg-green-tint font-semibold text-green' : 'font-medium hover:bg-fill'}`}
    >
      <Icon name={name} />
      <span className="grow">{t(`${name}.title`)}</span>
      <CountBadge count={sumBy(queues, (queue) => counts[queue] ?? 0)} />
    </Link>
  );
}

/** On a narrow screen the links collapse under a menu button. */
export function Sidebar(): ReactNode {
  const counts = useQueueCounts();
  const [isExpanded, setIsExpanded] = useState(false);
  useQueueRecounts();
  return (
    <nav
      aria-label={t('navigation.label')}
      className="top-0 flex flex-col overflow-y-auto bg-card md:sticky md:h-dvh md:border-r"
    >
      <div className="flex h-13 shrink-0 items-center justify-between border-b px-4 md:px-5">
        <Logo />
        <div className="md:hidden">
          <Button
            variant="plain"
            icon={isExpanded ? 'close' : 'menu'}
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          >
            {t('navigation.menu')}
            <CountBadge count={sumBy(QUEUE_NAMES, (queue) => counts[queue] ?? 0)} />
          </Button>
        </div>
      </div>
      <div className={`flex grow flex-col max-md:border-b ${isExpanded ? '' : 'max-md:hidden'}`}>
        {SECTION_GROUPS.map(({ name, sections }) => (
          <div key={name} className="grid gap-0.5 px-2.5 pt-5">
            <p className="caption px-2.5 pb-1">{t(`navigation.groups.${name}`)}</p>
            {sections.map((section) => (
              <SectionLink
                key={section}
                name={section}
                counts={counts}
                onClick={() => setIsExpanded(false)}
              />
            ))}
          </div>
        ))}
        <p className="mt-auto p-5 text-xs text-muted">{t('navigation.footnote')}</p>
      </div>
    </nav>
  );
}
