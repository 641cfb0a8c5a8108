import { createNavigationContainerRef, DrawerActions } from '@react-navigation/native';
import type { RootParams } from './routes';
import type { TabName } from './tabs';

export const navigationRef = createNavigationContainerRef<RootParams>();

export function closeDrawer(): void {
  navigationRef.dispatch(DrawerActions.closeDrawer());
}

/** Closes every pushed page and selects the tab. */
export function openTab(screen: TabName): void {
  navigationRef.navigate('Main', { screen: 'Tabs', params: { screen } }, { pop: true });
}
