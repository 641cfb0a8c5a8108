import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { useLanguage } from '../i18n/language';
import { colors, radii, shadows, spacing } from '../theme';
import { TABS, type TabName } from './tabs';

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ name, isActive, onPress }: TabButtonProps): ReactNode {
  const { icon, activeIcon } = TABS[name];
  const label = t(`navigation.tabs.${name}`);
  const color = isActive ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
      <Text variant="pill" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <View style={[styles.dash, isActive && styles.activeDash]} />
    </Touchable>
  );
}

export function CapsuleTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  useLanguage();
  return (
    <View style={[styles.strip, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View role="tablist" style={styles.capsule}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isActive={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg, backgroundColor: colors.page },
  capsule: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 9, paddingBottom: 6 },
  dash: { width: 16, height: 3, marginTop: spacing.xxs, borderRadius: radii.round },
  activeDash: { backgroundColor: colors.primary },
});
