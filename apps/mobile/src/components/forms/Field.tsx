import { isErrorCode } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Control, FieldError, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';
import { TRANSLATED_ERROR_TYPE } from './useActionForm';
import { useAnnouncement } from './useAnnouncement';
import { useScrollIntoView } from './useScrollIntoView';

/** The props of every control that is bound to a form. */
export interface BoundFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  label?: string;
  hint?: string;
  /** Shown at the right of the label. */
  accessory?: ReactNode;
  error?: FieldError;
  children: ReactNode;
}

function translateFieldError({ type, message }: FieldError): string | undefined {
  if (type === TRANSLATED_ERROR_TYPE) return message;
  return t(`errors.${isErrorCode(message) ? message : 'invalid_input'}`);
}

/** A label, a hint, a control and its error. */
export function Field({ label, hint, accessory, error, children }: FieldProps): ReactNode {
  const message = error && translateFieldError(error);
  const view = useScrollIntoView(message);
  useAnnouncement(message);
  return (
    <View ref={view} style={styles.field}>
      {label !== undefined && (
        <Row>
          <Text variant="strong" grow>
            {label}
          </Text>
          {accessory}
        </Row>
      )}
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
      {children}
      {message !== undefined && (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={17} color="danger" />
          <Text variant="label" color="danger" grow>
            {message}
          </Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
