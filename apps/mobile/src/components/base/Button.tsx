import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', text: 'inverse' },
  outline: { fill: 'surface', border: 'primary', text: 'primary' },
  neutral: { fill: 'surface', border: 'inputBorder', text: 'heading' },
  dark: { fill: 'heading', border: 'heading', text: 'inverse' },
  danger: { fill: 'danger', border: 'danger', text: 'inverse' },
  dangerOutline: { fill: 'surface', border: 'inputBorder', text: 'danger' },
  text: { fill: 'transparent', border: 'transparent', text: 'primary' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Read by screen readers instead of `label`, where several buttons share one label. */
  accessibleLabel?: string;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the free width of a row. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, isCompact, isBusy = false, isDisabled = false } = props;
  const { fill, border, text } = VARIANTS[props.variant ?? 'primary'];
  return (
    <Touchable
      onPress={props.onPress}
      aria-label={props.accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isCompact ? styles.compact : styles.regular,
        props.grow && styles.grow,
        (isBusy || isDisabled) && styles.inactive,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={text} />}
      <Text variant={isCompact ? 'strong' : 'heading'} color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl, borderRadius: radii.control },
  compact: { paddingHorizontal: spacing.md, borderRadius: radii.small },
  grow: { flexGrow: 1, flexShrink: 1 },
  inactive: { opacity: 0.55 },
});
