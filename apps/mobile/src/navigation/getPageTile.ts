import { t } from 'i18next';
import type { Tile } from '../components';
import { DRAWER_ITEMS } from './drawerItems';
import { navigationRef } from './navigationRef';

/** A shortcut to one of the drawer's pages. */
export function getPageTile(name: keyof typeof DRAWER_ITEMS): Tile {
  return {
    ...DRAWER_ITEMS[name],
    label: t(`navigation.drawer.${name}.title`),
    onPress: () => navigationRef.navigate(name),
  };
}
