import type { PropsWithChildren, ReactNode } from 'react';
import { PendingState } from '../components/feedback/ResourceView';
import { useSession } from '../data/useSession';
import { RefusedScreen } from '../screens/account/RefusedScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SiteLayout } from './SiteLayout';

/** Mounts the site for admins only, so that nobody else's browser sends a staff query. */
export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  switch (session.data?.status) {
    case 'admin':
      return <SiteLayout user={session.data.user}>{children}</SiteLayout>;
    case 'refused':
      return <RefusedScreen />;
    case 'signedOut':
      return <SignInScreen sessionError={session.error} />;
    default:
      return <PendingState resource={session} />;
  }
}
