import type { EpochMs } from '@goreto/core';

/** Identifies a query. It must hold every value that the query's result depends on. */
export type ResourceKey = readonly [name: string, ...parameters: unknown[]];

/** Server data as a screen sees it. With an error, `data` is the last good copy, if any. */
export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  /** When `data` came from the server. */
  updatedAt?: EpochMs;
  /** A listener is attached and has delivered `data`. */
  isFromServer?: boolean;
  refresh(): Promise<unknown>;
}

export interface ListResource<Item> extends Resource<Item[]> {
  hasMore?: boolean;
  isLoadingMore?: boolean;
  loadMore?(): void;
}

/** Data that the phone already has in full. */
export function createLocalResource<Data>(data: Data): Resource<Data> {
  return { data, error: null, refresh: async () => undefined };
}
