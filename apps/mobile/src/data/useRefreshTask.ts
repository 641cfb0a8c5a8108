import { reconnectClient } from './client';
import type { Resource } from './resource';
import { useTask, type Task } from './useTask';

/** Reloads `resource` on request. One that has not loaded may be behind a stalled stream or a backoff. */
export function useRefreshTask({ data, error, refresh }: Resource<unknown>): Task<void> {
  return useTask(async () => {
    if (error || data === undefined) await reconnectClient();
    await refresh();
  });
}
