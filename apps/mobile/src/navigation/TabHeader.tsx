import { DrawerActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { formatLabelWithCount, HeaderBar, IconButton, Logo } from '../components';
import { useBadgeCounts } from '../stores/badgeCounts';

/** The header of a tab's screen. */
export function TabHeader(): ReactNode {
  const navigation = useNavigation();
  const count = useBadgeCounts((counts) => counts.Notices ?? 0);
  const bellLabel = formatLabelWithCount(t('noticeList.title'), count);
  return (
    <HeaderBar
      right={
        <IconButton
          icon="notifications-outline"
          label={bellLabel}
          badgeCount={count}
          onPress={() => navigation.navigate('Notices')}
        />
      }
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
