import { useState } from 'react';

/** An id that stays the same until it is renewed, so a retried save creates no second record. */
export function useNewId(): [id: string, renewId: () => void] {
  const [id, setId] = useState(() => crypto.randomUUID());
  return [id, () => setId(crypto.randomUUID())];
}
