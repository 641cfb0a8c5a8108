import { createSavedStore } from '../offline/createSavedStore';

const MAX_RECENT_SEARCHES = 8;

const store = createSavedStore<string[]>('recentSearches', []);

export const useRecentSearches = store.useValue;

export function recordSearch(text: string): void {
  store.update((texts) => [...new Set([text, ...texts])].slice(0, MAX_RECENT_SEARCHES));
}

export function removeRecentSearch(text: string): void {
  store.update((texts) => texts.filter((other) => other !== text));
}
