import type { Unsubscribe } from '@goreto/client';
import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { getClient } from './client';
import { queryClient } from './queryClient';

export const useConnectivity = create(() => ({
  isConnected: true,
  isForeground: true,
  reconnectCount: 0,
}));

async function resumeNetworkWork(): Promise<void> {
  await (await getClient()).reconnect();
  useConnectivity.setState(({ reconnectCount }) => ({ reconnectCount: reconnectCount + 1 }));
  await queryClient.refetchQueries({ type: 'active', stale: true });
}

export function watchConnectivity(): Unsubscribe {
  const networkSubscription = addNetworkStateListener(({ isConnected = true }) => {
    if (isConnected && !useConnectivity.getState().isConnected) void resumeNetworkWork();
    useConnectivity.setState({ isConnected });
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    useConnectivity.setState({ isForeground: state === 'active' });
    focusManager.setFocused(state === 'active');
  });
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}
