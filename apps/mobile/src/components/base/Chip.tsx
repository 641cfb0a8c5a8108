import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibleLabel?: string;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, role = 'button', isSelected = false, icon, trailingIcon } = props;
  const color = isSelected ? 'inverse' : 'heading';
  return (
    <Touchable
      role={role}
      aria-label={props.accessibleLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={props.onPress}
      style={styles.target}
    >
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

/** Wraps chips. Their touch targets already separate the lines. */
export function ChipRow(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: {
    minHeight: 36,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
