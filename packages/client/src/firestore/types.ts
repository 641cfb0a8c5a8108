import type { ActionError } from '@goreto/core';

export type Unsubscribe = () => void;

export interface Observer<Data> {
  /** Receives only data that the server has confirmed. */
  onData(data: Data): void;
  /** After `unreachable` the listener stays attached, and resumes by itself. */
  onError(error: ActionError): void;
}

/** The sort values of the last record of a page. Plain JSON, so that it can be saved offline. */
export type PageCursor = (string | number | null)[];

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}
