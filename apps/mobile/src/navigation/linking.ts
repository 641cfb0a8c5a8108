import { APP_LINK_PREFIX } from '@goreto/core/startup';
import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { PAGE_PATHS, type RootParams } from './routes';
import { TABS } from './tabs';

const tabPaths = Object.fromEntries(Object.entries(TABS).map(([name, tab]) => [name, tab.path]));

let hasOpenedLaunchUrl = false;

export const linking: LinkingOptions<RootParams> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    // Puts the tabs under a linked page, so that Back has somewhere to go.
    initialRouteName: 'Main',
    screens: { Main: { screens: { Tabs: { screens: tabPaths } } }, ...PAGE_PATHS },
  },
  /** The link that launched the app opens once, and not again for the next user to sign in. */
  getInitialURL() {
    if (hasOpenedLaunchUrl) return null;
    hasOpenedLaunchUrl = true;
    return Linking.getInitialURL();
  },
};
