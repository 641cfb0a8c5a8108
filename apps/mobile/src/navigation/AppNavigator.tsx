import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BelowFold } from '../components';
import { getClient } from '../data/client';
import { useActiveRole } from '../stores/activeRole';
import { colors, radii } from '../theme';
import { CapsuleTabBar } from './CapsuleTabBar';
import { createScreen, loadDeferredScreens } from './createScreen';
import { linking } from './linking';
import { navigationRef } from './navigationRef';
import {
  PAGE_PATHS,
  type DrawerParams,
  type PageName,
  type RootParams,
  type TabParams,
} from './routes';
import { TABS, TABS_BY_ROLE, type TabName } from './tabs';

const MAX_DRAWER_WIDTH = 340;

const Stack = createNativeStackNavigator<RootParams>();
const Drawer = createDrawerNavigator<DrawerParams>();
const Tab = createBottomTabNavigator<TabParams>();

const DrawerMenu = createScreen('DrawerMenu');
const BackgroundTasks = createScreen('BackgroundTasks', () => null);
const pageNames = Object.keys(PAGE_PATHS) as PageName[];
const routeNames = [...pageNames, ...(Object.keys(TABS) as TabName[])];
const screens = Object.fromEntries(
  routeNames.map((name) => [name, createScreen(`${name}Screen`)]),
) as Record<PageName | TabName, ComponentType>;

function TabNavigator(): ReactNode {
  const role = useActiveRole();
  return (
    <Tab.Navigator
      tabBar={(props) => <CapsuleTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS_BY_ROLE[role].map((name) => (
        <Tab.Screen key={name} name={name} component={screens[name]} />
      ))}
    </Tab.Navigator>
  );
}

function DrawerNavigator(): ReactNode {
  const width = Math.min(useWindowDimensions().width * 0.85, MAX_DRAWER_WIDTH);
  return (
    <Drawer.Navigator
      drawerContent={() => (
        <BelowFold>
          <DrawerMenu />
        </BelowFold>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, { width }],
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('navigation.closeMenu'),
      }}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}

export function AppNavigator(): ReactNode {
  useEffect(() => void getClient().then(loadDeferredScreens), []);
  return (
    <NavigationContainer ref={navigationRef} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={DrawerNavigator} />
        {pageNames.map((name) => (
          <Stack.Screen key={name} name={name} component={screens[name]} />
        ))}
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: {
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
});
