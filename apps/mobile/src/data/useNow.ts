import { MINUTE_MS, toNepalDate, type EpochMs, type NepalDate } from '@goreto/core/startup';
import { useEffect, useReducer, useSyncExternalStore } from 'react';
import { getServices } from '../services';

function subscribeToInterval(onTick: () => void, intervalMs = MINUTE_MS): () => void {
  const timer = setInterval(onTick, intervalMs);
  return () => clearInterval(timer);
}

/** The current time. The component renders again every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): EpochMs {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => subscribeToInterval(rerender, intervalMs), [intervalMs]);
  return getServices().clock.now();
}

export function useToday(): NepalDate {
  return useSyncExternalStore(subscribeToInterval, () => toNepalDate(getServices().clock.now()));
}
