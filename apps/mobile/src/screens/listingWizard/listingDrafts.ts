import { omitKey, type ListingFormValues } from '@goreto/core';
import { createSavedStore } from '../../offline/createSavedStore';

/** The wizard's unsaved values, by listing id. They are written on every change. */
const store = createSavedStore<Record<string, ListingFormValues>>('listingDrafts', {});

export const useListingDrafts = store.useValue;

export function getListingDraft(listingId: string): ListingFormValues | undefined {
  return store.getValue()[listingId];
}

export function saveListingDraft(listingId: string, values: ListingFormValues): void {
  store.update((drafts) => ({ ...drafts, [listingId]: values }));
}

export function removeListingDraft(listingId: string): void {
  store.update((drafts) => omitKey(drafts, listingId));
}
