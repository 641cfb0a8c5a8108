import { parseCount } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { colors, sizes, typography } from '../../theme';
import { IconButton } from '../base/IconButton';
import { Row, SplitRow } from '../base/Stack';
import { Text } from '../base/Text';
import { Field, type BoundFieldProps } from './Field';

/** Text that is not a whole number stays text, so that validation rejects it instead of guessing. */
export function StepperField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & { min: number; max: number },
): ReactNode {
  const { control, name, label, hint, min, max } = props;
  const { field, fieldState } = useController({ control, name });
  const count = typeof field.value === 'number' ? field.value : 0;
  const setCount = (value: number): void => field.onChange(Math.min(Math.max(value, min), max));
  const stepper = (
    <Row gap="xs">
      <IconButton
        icon="remove"
        fill="primaryTint"
        color="primary"
        label={t('common.decrease', { label })}
        isDisabled={count <= min}
        onPress={() => setCount(count - 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={1.4}
        value={String(field.value)}
        onChangeText={(text) => field.onChange(parseCount(text) ?? text)}
        style={styles.input}
      />
      <IconButton
        icon="add"
        fill="primary"
        color="inverse"
        label={t('common.increase', { label })}
        isDisabled={count >= max}
        onPress={() => setCount(count + 1)}
      />
    </Row>
  );
  return (
    <Field error={fieldState.error}>
      <SplitRow accessory={stepper}>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </SplitRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.section,
    width: sizes.control,
    minHeight: sizes.touchTarget,
    color: colors.heading,
    textAlign: 'center',
  },
});
