/** Uses a new connection, because the Firestore emulator can close a kept one as it is reused. */
export function fetchFromEmulator(url: string, init: RequestInit = {}) {
  return fetch(url, { ...init, headers: { Connection: 'close' } });
}
