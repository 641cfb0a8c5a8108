import { idField } from '@goreto/core';
import { useSearchParams } from 'next/navigation';

/** Null or empty text removes a parameter. Each call adds a history entry, so Back undoes it. */
export function updateUrlState(changes: Partial<Record<'id' | 'tab' | 'q', string | null>>): void {
  const url = new URL(location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value) url.searchParams.set(name, value);
    else url.searchParams.delete(name);
  }
  if (url.href !== location.href) history.pushState(null, '', url);
}

export function selectRecord({ id }: { id: string }): void {
  updateUrlState({ id });
}

export function clearSelection(): void {
  updateUrlState({ id: null });
}

export function useSelectedId(): string | undefined {
  return idField.safeParse(useSearchParams().get('id')).data;
}

export function useSearchText(): string {
  return useSearchParams().get('q') ?? '';
}

/** Defaults to the first of `tabs`. */
export function useSelectedTab<Tab extends string>(tabs: readonly [Tab, ...Tab[]]): Tab {
  const value = useSearchParams().get('tab');
  return tabs.find((tab) => tab === value) ?? tabs[0];
}
