import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { CenteredPage, ResourceFallback } from '../components';
import { useLanguage } from '../i18n/language';
import type * as deferredScreens from '../screens/deferredScreens';
import { HomeScreen } from '../screens/home/HomeScreen';

type Screens = typeof deferredScreens & { HomeScreen: typeof HomeScreen };

// A store instead of React.lazy, whose fallback stays for 300 ms even when the code is ready.
const useScreens = create<{ screens: Partial<Screens>; error: Error | null }>(() => ({
  screens: { HomeScreen },
  error: null,
}));

export async function loadDeferredScreens(): Promise<void> {
  try {
    const screens = { HomeScreen, ...(await import('../screens/deferredScreens')) };
    useScreens.setState({ screens, error: null });
  } catch (error) {
    useScreens.setState({ error: error as Error });
  }
}

function PendingScreen(): ReactNode {
  const error = useScreens((state) => state.error);
  useEffect(() => void loadDeferredScreens(), []);
  return (
    <CenteredPage>
      {error && (
        <ResourceFallback resource={{ data: undefined, error, refresh: loadDeferredScreens }} />
      )}
    </CenteredPage>
  );
}

/** A component that renders the named screen once its code has loaded. */
export function createScreen(
  name: keyof Screens,
  Fallback: ComponentType = PendingScreen,
): ComponentType {
  return function Screen(props: object): ReactNode {
    useLanguage();
    const screens = useScreens((state) => state.screens);
    const Component = (screens[name] ?? Fallback) as ComponentType;
    return <Component {...props} />;
  };
}
