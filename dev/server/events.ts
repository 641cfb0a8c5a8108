import type { PushMessage } from '@goreto/core';

/** What the dev server sends over its WebSocket. */
export type DevEvent =
  | { type: 'clock'; offsetMs: number }
  | { type: 'push'; pushToken: string | null; message: PushMessage }
  | { type: 'stateChanged' };
