import type { Unsubscribe } from '@goreto/client';
import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { reconnectClient, reconnectIfUnreachable } from './client';
import { countReconnection, useConnectivity } from './connectivity';
import { queryClient } from './queryClient';

async function resumeNetworkWork(): Promise<void> {
  await reconnectClient();
  countReconnection();
  await queryClient.refetchQueries({ type: 'active', stale: true });
}

export function watchConnectivity(): Unsubscribe {
  const networkSubscription = addNetworkStateListener(({ isConnected = true }) => {
    if (isConnected && !useConnectivity.getState().isConnected) void resumeNetworkWork();
    useConnectivity.setState({ isConnected });
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    const isForeground = state === 'active';
    if (isForeground) reconnectIfUnreachable();
    useConnectivity.setState({ isForeground });
    focusManager.setFocused(isForeground);
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
