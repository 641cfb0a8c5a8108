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
import { useLanguage } from '../i18n/language';
import { confirmSignOut } from '../screens/account/confirmSignOut';
import { useUser } from '../stores/session';
import { spacing } from '../theme';
import { closeDrawer, openTab } from './navigationRef';
import { TABS, TABS_BY_ROLE } from './tabs';

export function DrawerMenu(): ReactNode {
  useLanguage();
  const user = useUser();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const signOut = useTask(confirmSignOut);
  return (
    <Column grow>
      <Column align="center" style={[styles.head, { paddingTop }]}>
        <Ridges palette="mist" height={76} />
        <Logo />
      </Column>
      <ScrollBody>
        <Row gap="md">
          <Avatar name={user.name} size={56} />
          <Column grow>
            <Text variant="section">{user.name}</Text>
            <Text variant="caption">{t(`navigation.roles.${user.role}`)}</Text>
          </Column>
        </Row>
        <Divider />
        {TABS_BY_ROLE[user.role].map((name) => (
          <ListRow
            key={name}
            icon={TABS[name].activeIcon}
            title={t(`navigation.tabs.${name}`)}
            onPress={() => {
              closeDrawer();
              openTab(name);
            }}
          />
        ))}
        <Divider />
        <ListRow icon="log-out" tone="red" title={t('account.signOut')} onPress={signOut.run} />
      </ScrollBody>
    </Column>
  );
}

const styles = StyleSheet.create({ head: { paddingBottom: 68 } });
