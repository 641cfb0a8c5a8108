/** A row can cost a second read, and a page must stay within 100 documents. */
export const PAGE_SIZE = 25;

/** Server data as a screen sees it. With an error, `data` is the last good copy, if any. */
export interface Resource<Data> {
  data: Data | undefined;
  error: Error | null;
  retry(): void;
}

export interface ListResource<Item> extends Resource<Item[]> {
  /** Set while more items may exist. */
  loadMore?: () => void;
}
