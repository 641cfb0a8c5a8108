import type { ReactNode } from 'react';
import { updateUrlState } from '../../navigation/urlState';
import { CountBadge } from './CountBadge';

interface TabsProps<Tab extends string> {
  label: string;
  tabs: readonly Tab[];
  selectedTab: Tab;
  getLabel(tab: Tab): string;
  counts?: Partial<Record<NoInfer<Tab>, number>>;
}

/** Filter buttons whose choice is kept in the URL. */
export function Tabs<Tab extends string>({
  label,
  tabs,
  selectedTab,
  getLabel,
  counts,
}: TabsProps<Tab>): ReactNode {
  return (
    <div role="group" aria-label={label} className="card flex w-fit flex-wrap gap-0.5 p-0.5">
      {tabs.map((tab) => (
        <button
          key={tab}
          type="button"
          aria-pressed={tab === selectedTab}
          onClick={() => updateUrlState({ tab })}
          className="flex h-8 items-center gap-2 rounded px-3 font-medium text-muted hover:bg-fill aria-pressed:bg-green-tint aria-pressed:font-semibold aria-pressed:text-green pointer-coarse:h-11"
        >
          {getLabel(tab)}
          <CountBadge count={counts?.[tab]} />
        </button>
      ))}
    </div>
  );
}
