import { hasErrorCode } from '@goreto/core/startup';
import { create } from 'zustand';
import { queryClient } from './queryClient';

export const useConnectivity = create(() => ({
  /** The system reports a network. On a weak signal it does so while every request fails. */
  isConnected: true,
  /** Firestore's stream is open. */
  isReachable: true,
  isForeground: true,
  reconnectCount: 0,
}));

export function countReconnection(): void {
  useConnectivity.setState(({ reconnectCount }) => ({ reconnectCount: reconnectCount + 1 }));
}

export function markUnreachable(): void {
  useConnectivity.setState({ isReachable: false });
}

/** Repeats failed queries on every call, because an outage too short to be marked also fails them. */
export function markReachable(): void {
  if (!useConnectivity.getState().isReachable) {
    useConnectivity.setState({ isReachable: true });
    countReconnection();
  }
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) => hasErrorCode(state.error, 'unreachable'),
  });
}
