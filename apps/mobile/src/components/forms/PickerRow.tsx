import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface PickerRowProps {
  label: string;
  value: string;
  note?: string;
  isInvalid?: boolean;
  onPress(): void;
}

/** A chosen value that opens its picker. */
export function PickerRow({ label, value, note, isInvalid, onPress }: PickerRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.row, isInvalid && styles.invalid]}>
      <Row>
        <Column grow>
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
          {note !== undefined && <Text variant="caption">{note}</Text>}
        </Column>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  invalid: { borderColor: colors.danger },
});
