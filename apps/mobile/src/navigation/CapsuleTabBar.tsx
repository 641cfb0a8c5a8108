import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { t } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge, formatLabelWithCount, Icon, Text, Touchable } from '../components';
import { useLanguage } from '../i18n/language';
import { useBadgeCounts } from '../stores/badgeCounts';
import { colors, radii, shadows, spacing } from '../theme';
import { TABS, type TabName } from './tabs';

/** The operator's Add button is raised over a gap that follows this tab. */
const TAB_BEFORE_ADD_BUTTON: TabName = 'MyListings';
/** Five labels share the width of a 360-point screen. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  onPress(): void;
}

function TabButton({ name, isActive, onPress }: TabButtonProps): ReactNode {
  const { icon, activeIcon } = TABS[name];
  const label = t(`navigation.tabs.${name}`);
  const count = useBadgeCounts((counts) => counts[name] ?? 0);
  const color = isActive ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={formatLabelWithCount(label, count)}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
      <Text
        variant="pill"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
      <View style={[styles.dash, isActive && styles.activeDash]} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

function AddButton({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Touchable aria-label={t('navigation.addListing')} onPress={onPress} style={styles.addButton}>
      <LinearGradient colors={[colors.primaryLight, colors.primaryDark]} style={styles.addCircle}>
        <Icon name="add" size={30} color="inverse" />
      </LinearGradient>
      <Text variant="pill" color="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {t('navigation.add')}
      </Text>
    </Touchable>
  );
}

export function CapsuleTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  useLanguage();
  const hasAddButton = state.routeNames.includes(TAB_BEFORE_ADD_BUTTON);
  return (
    <View
      style={[
        styles.strip,
        hasAddButton && styles.tallStrip,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View role="tablist" style={styles.capsule}>
        {state.routes.map(({ key, name }, index) => (
          <Fragment key={key}>
            <TabButton
              name={name as TabName}
              isActive={index === state.index}
              onPress={() => navigation.navigate(name)}
            />
            {name === TAB_BEFORE_ADD_BUTTON && <View style={styles.tab} />}
          </Fragment>
        ))}
      </View>
      {hasAddButton && <AddButton onPress={() => navigation.navigate('ListingWizard')} />}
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
  badge: { position: 'absolute', top: spacing.xxs, left: '54%' },
  tallStrip: { paddingTop: spacing.xl },
  addButton: { position: 'absolute', top: 0, alignSelf: 'center', alignItems: 'center' },
  addCircle: {
    width: 50,
    height: 50,
    marginBottom: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    boxShadow: shadows.raised,
  },
});
