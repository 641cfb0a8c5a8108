import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from './components/feedback/DialogHost';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { ToastHost } from './components/feedback/ToastHost';
import { queryClient } from './data/queryClient';
import { watchConnectivity } from './data/watchConnectivity';
import { initializeI18n } from './i18n/language';
import { SessionGate } from './navigation/SessionGate';
import { setServices, type AppServices } from './services';
import { restoreSession, watchSession } from './stores/session';

export function createApp(services: AppServices): ComponentType {
  setServices(services);
  initializeI18n();
  restoreSession();

  return function App(): ReactNode {
    useEffect(() => watchSession(), []);
    useEffect(() => watchConnectivity(), []);
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ErrorBoundary>
          <QueryClientProvider client={queryClient}>
            <SessionGate />
            <DialogHost />
            <ToastHost />
          </QueryClientProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    );
  };
}
