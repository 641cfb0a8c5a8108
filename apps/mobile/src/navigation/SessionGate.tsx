import type { ReactNode } from 'react';
import { CenteredPage, Column, Logo, ResourceFallback } from '../components';
import { createLocalResource } from '../data/resource';
import { UserContext, useSession } from '../stores/session';
import { AppNavigator } from './AppNavigator';
import { createScreen } from './createScreen';

const SignInScreen = createScreen('SignInScreen');
const CreateProfileScreen = createScreen('CreateProfileScreen');

/** The account's state decides the first screen. */
export function SessionGate(): ReactNode {
  const session = useSession();
  switch (session.status) {
    case 'signedIn':
      return (
        <UserContext key={session.user.id} value={session.user}>
          <AppNavigator />
        </UserContext>
      );
    case 'signedOut':
      return <SignInScreen />;
    case 'needsProfile':
      return <CreateProfileScreen />;
    default:
      return (
        <CenteredPage>
          <Column align="center">
            <Logo isLarge />
          </Column>
          {session.status === 'failed' && (
            <ResourceFallback
              resource={{ ...createLocalResource(undefined), error: session.error }}
            />
          )}
        </CenteredPage>
      );
  }
}
