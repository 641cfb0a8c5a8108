import { DrawerActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { HeaderBar, IconButton, Logo } from '../components';

/** The header of a tab's screen. */
export function TabHeader(): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderBar
      left={
        <IconButton
          icon="menu"
          label={t('navigation.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      }
    >
      <Logo />
    </HeaderBar>
  );
}
