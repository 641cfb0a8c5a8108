/** What the dev server sends over its WebSocket. */
export type DevEvent = { type: 'clock'; offsetMs: number } | { type: 'stateChanged' };
