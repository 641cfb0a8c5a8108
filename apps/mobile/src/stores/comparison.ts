import type { Listing } from '@goreto/core';
import { t } from 'i18next';
import { createSavedStore } from '../offline/createSavedStore';
import { showToast } from './toast';

const MAX_COMPARED_TREKS = 4;

const store = createSavedStore<Listing[]>('comparison', []);

export const useComparedTreks = store.useValue;

export function addToComparison(trek: Listing): void {
  if (store.getValue().length >= MAX_COMPARED_TREKS)
    showToast(t('compare.full', { limit: MAX_COMPARED_TREKS }), 'error');
  else store.update((treks) => [...treks, trek]);
}

export function removeFromComparison(listingId: string): void {
  store.update((treks) => treks.filter(({ id }) => id !== listingId));
}
