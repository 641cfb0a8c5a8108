import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  Column,
  Divider,
  ListRow,
  Logo,
  Ridges,
  Row,
  ScrollBody,
  Text,
} from '../components';
import { useTask } from '../data/useTask';
import { confirmSignOut } from '../screens/account/confirmSignOut';
import { toggleTravelling, useActiveRole } from '../stores/activeRole';
import { useUser } from '../stores/session';
import { spacing } from '../theme';
import { DRAWER_ITEMS, DRAWER_ITEMS_BY_ROLE } from './drawerItems';
import { closeDrawer, navigationRef } from './navigationRef';

function openPage(name: keyof typeof DRAWER_ITEMS): void {
  closeDrawer();
  navigationRef.navigate(name);
}

function switchRole(): void {
  closeDrawer();
  toggleTravelling();
}

export function DrawerMenu(): ReactNode {
  const user = useUser();
  const activeRole = useActiveRole();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const signOutTask = useTask(confirmSignOut);
  const otherRole = activeRole === 'traveller' ? user.role : 'traveller';
  return (
    <Column grow>
      <Column align="center" style={[styles.head, { paddingTop }]}>
        <Ridges palette="mist" height={68} />
        <Logo />
      </Column>
      <ScrollBody>
        <Row gap="md">
          <Avatar name={user.name} size={56} />
          <Column grow>
            <Text variant="section">{user.name}</Text>
            <Text variant="caption">{t(`navigation.roles.${activeRole}`)}</Text>
          </Column>
        </Row>
        <Divider />
        {DRAWER_ITEMS_BY_ROLE[activeRole].map((name) => (
          <ListRow
            key={name}
            {...DRAWER_ITEMS[name]}
            title={t(`navigation.drawer.${name}.title`)}
            subtitle={t(`navigation.drawer.${name}.subtitle`)}
            onPress={() => openPage(name)}
          />
        ))}
        <Divider />
        {user.role === 'traveller' ? (
          <ListRow
            icon="storefront"
            title={t('verification.listYourBusiness')}
            subtitle={t('verification.invitation')}
            onPress={() => openPage('Verification')}
          />
        ) : (
          <ListRow
            icon="swap-horizontal"
            tone="blue"
            title={t(`navigation.switchTo.${otherRole}`)}
            onPress={switchRole}
          />
        )}
        <ListRow icon="log-out" tone="red" title={t('account.signOut')} onPress={signOutTask.run} />
      </ScrollBody>
    </Column>
  );
}

const styles = StyleSheet.create({ head: { paddingBottom: 60 } });
