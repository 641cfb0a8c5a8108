import { isErrorCode } from '@goreto/core';
import { t } from 'i18next';
import { useId, type ComponentProps, type ReactNode } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { SERVER_ERROR_TYPE } from './useActionForm';

interface FieldProps extends Pick<
  ComponentProps<'input'>,
  'type' | 'inputMode' | 'autoComplete' | 'autoFocus'
> {
  name: string;
  label: string;
  as?: 'input' | 'textarea' | 'select';
  /** The options of a `select`. */
  children?: ReactNode;
}

function describeFieldError({ type, message }: FieldError): string | undefined {
  if (type === SERVER_ERROR_TYPE) return message;
  return t(`errors.${isErrorCode(message) ? message : 'invalid_input'}`);
}

/** A labelled control of the enclosing `FormProvider`, with its error beneath it. */
export function Field({
  name,
  label,
  as: Control = 'input',
  ...controlProps
}: FieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const id = useId();
  const errorId = `${id}-error`;
  return (
    <div className="grid content-start gap-1.5">
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      <Control
        id={id}
        autoComplete="off"
        aria-invalid={fieldState.invalid}
        aria-describedby={fieldState.error && errorId}
        className={`text-input ${Control === 'textarea' ? 'min-h-24 py-2' : ''}`}
        {...field}
        {...controlProps}
      />
      {fieldState.error && (
        <p id={errorId} role="alert" className="text-red">
          {describeFieldError(fieldState.error)}
        </p>
      )}
    </div>
  );
}

export function ReasonField(): ReactNode {
  return <Field as="textarea" name="reason" label={t('fields.reason')} />;
}
