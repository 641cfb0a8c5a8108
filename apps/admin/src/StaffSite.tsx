import './theme.css';
import { configureI18n } from '@goreto/core';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import i18next, { t } from 'i18next';
import type { ReactNode } from 'react';
import { FAVICON_URL } from './components/base/Logo';
import { Banner } from './components/feedback/Banner';
import { LoadingState } from './components/feedback/LoadingState';
import { ToastProvider } from './components/feedback/ToastProvider';
import { queryClient } from './data/queryClient';
import { catalogue } from './locales/en';
import { SessionGate } from './navigation/SessionGate';
import { useSavedTheme } from './navigation/ThemeButton';
import { WelcomeLayout } from './screens/account/WelcomeLayout';
import { ServicesContext, type StaffServices } from './services';

configureI18n(i18next, catalogue);

interface StaffSiteProps {
  /** Called once, and only in a browser, so that a build needs no settings. */
  connect(): Promise<StaffServices>;
  children: ReactNode;
}

function ServicesProvider({ connect, children }: StaffSiteProps): ReactNode {
  const { data: services, error } = useQuery({
    queryKey: ['services'],
    queryFn: connect,
    staleTime: 'static',
  });
  if (error) {
    return (
      <WelcomeLayout title={t('account.startFailed')}>
        <Banner tone="red">{error.message}</Banner>
      </WelcomeLayout>
    );
  }
  if (!services) return <LoadingState />;
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function StaffSite({ connect, children }: StaffSiteProps): ReactNode {
  useSavedTheme();
  return (
    <html lang="en">
      <body>
        <link rel="icon" href={FAVICON_URL} />
        <meta name="robots" content="noindex" />
        <QueryClientProvider client={queryClient}>
          <ToastProvider>
            <ServicesProvider connect={connect}>
              <SessionGate>{children}</SessionGate>
            </ServicesProvider>
          </ToastProvider>
        </QueryClientProvider>
      </body>
    </html>
  );
}
