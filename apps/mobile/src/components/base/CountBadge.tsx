import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 9;

function formatCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** The accessible label of a control that holds a badge. */
export function formatLabelWithCount(label: string, count: number): string {
  return t('navigation.labelWithCount', { label, count, shownCount: formatCount(count) });
}

/** Hidden from screen readers: the control that holds it includes the count in its label. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="pill" color="inverse" align="center" allowFontScaling={false}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 19,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
});
