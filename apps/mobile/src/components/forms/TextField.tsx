import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, radii, shadows, sizes, spacing, typography } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { Field, type BoundFieldProps } from './Field';

/** Keeps a whole international number visible on a 360-point screen. */
const MAX_PHONE_FONT_SCALE = 1.7;

interface InputBoxProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  icon?: IconName;
  isInvalid?: boolean;
}

export function InputBox({ label, icon, isInvalid, style, ...props }: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} size={18} color={isFocused ? 'primary' : 'secondary'} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
    </Row>
  );
}

/** Turns red past the limit. The input has no `maxLength`, which would cut pasted text silently. */
export function LengthCounter({ length, limit }: { length: number; limit: number }): ReactNode {
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'secondary'} align="right">
      {t('common.lengthCounter', { length, limit })}
    </Text>
  );
}

type TextFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  InputBoxProps & { lengthLimit?: number };

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const { control, name, hint, lengthLimit, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const text = String(field.value ?? '');
  return (
    <Field
      label={props.label}
      hint={hint}
      error={fieldState.error}
      accessory={
        lengthLimit !== undefined && <LengthCounter length={text.length} limit={lengthLimit} />
      }
    >
      <InputBox
        {...inputProps}
        value={text}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </Field>
  );
}

export function PhoneField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return (
    <TextField
      icon="call-outline"
      inputMode="tel"
      autoComplete="tel"
      maxFontSizeMultiplier={MAX_PHONE_FONT_SCALE}
      placeholder={t('common.phonePlaceholder')}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.textBoxBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: shadows.focusRing },
  invalid: { borderColor: colors.danger },
  // The box's border shows focus, so the input draws no outline of its own.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 3,
    color: colors.heading,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 112,
    lineHeight: sizes.inputLine,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
