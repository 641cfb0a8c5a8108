import {
  ActionError,
  describeError,
  getInputSchema,
  type ActionInput,
  type ActionName,
  type ActionOutput,
} from '@goreto/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { SyntheticEvent } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from '../../data/useAction';

/** The `type` of a field error whose message is already translated. */
export const SERVER_ERROR_TYPE = 'server';

export interface ActionFormState {
  form: UseFormReturn;
  submit(event: SyntheticEvent): void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  formError: Error | null;
}

function getFieldName(error: Error | null): string | undefined {
  return error instanceof ActionError ? error.field : undefined;
}

/** Validates with the action's own schema, and sends the values as typed for the server to parse. */
export function useActionForm<Name extends ActionName>(
  name: Name,
  defaultValues: ActionInput<Name>,
  onSuccess: (output: ActionOutput<Name>) => unknown,
): ActionFormState {
  const schema = getInputSchema(name) as z.ZodType<FieldValues, FieldValues>;
  const form = useForm<FieldValues>({
    resolver: zodResolver(schema, undefined, { raw: true }),
    defaultValues: defaultValues as FieldValues,
  });
  const { mutate, isPending, error } = useAction(name, onSuccess);

  function showFieldError(failure: Error): void {
    const fieldName = getFieldName(failure);
    const fieldError = { type: SERVER_ERROR_TYPE, message: describeError(failure) };
    if (fieldName) form.setError(fieldName, fieldError, { shouldFocus: true });
  }

  return {
    form,
    submit: form.handleSubmit((values) =>
      mutate(values as ActionInput<Name>, { onError: showFieldError }),
    ),
    isSubmitting: isPending,
    formError: getFieldName(error) ? null : error,
  };
}
