import { createParagraphField, MAX_REASON_LENGTH } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Button, type ButtonProps } from '../base/Button';
import { Text } from '../base/Text';
import { Sheet } from '../layout/Sheet';
import { FormError } from './FormError';
import { TextField } from './TextField';
import { useActionForm } from './useActionForm';

export interface ReasonSheetProps {
  title: string;
  message: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  fieldLabel?: string;
  initialText?: string;
  lengthLimit?: number;
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one paragraph, and closes when `onSubmit` has succeeded. */
export function ReasonSheet(props: ReasonSheetProps): ReactNode {
  const { lengthLimit = MAX_REASON_LENGTH, submitVariant = 'danger' } = props;
  const { control, submit, isSubmitting } = useActionForm({
    schema: z.object({ reason: createParagraphField(lengthLimit) }),
    defaultValues: { reason: props.initialText ?? '' },
    async onSubmit({ reason }) {
      await props.onSubmit(reason);
      props.onClose();
    },
  });
  return (
    <Sheet hasInput title={props.title} onClose={props.onClose}>
      <Text>{props.message}</Text>
      <TextField
        multiline
        control={control}
        name="reason"
        label={props.fieldLabel ?? t('common.reason')}
        lengthLimit={lengthLimit}
      />
      <FormError control={control} />
      <Button
        variant={submitVariant}
        label={props.submitLabel}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
