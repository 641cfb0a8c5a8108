import { ActionError, describeError } from '@goreto/core';
import { useEffect, useEffectEvent } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { createResolver } from './createResolver';

/** The `type` of a field error whose message is already translated. */
export const TRANSLATED_ERROR_TYPE = 'translated';

interface ActionFormOptions<Values extends FieldValues> {
  schema: z.ZodType<unknown, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Receives the values as typed. The server parses them with the same schema. */
  onSubmit(values: Values): Promise<unknown>;
  /** Called after every edit, to save a draft. */
  onChange?(values: Values): void;
}

export interface ActionForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): void;
  isSubmitting: boolean;
}

/** A form that validates with `schema` and shows a failed submission beside the field at fault. */
export function useActionForm<Values extends FieldValues>(
  options: ActionFormOptions<Values>,
): ActionForm<Values> {
  const form = useForm<Values>({
    resolver: createResolver(options.schema),
    defaultValues: options.defaultValues,
  });

  const handleEdit = useEffectEvent((name: Path<Values>) => {
    options.onChange?.(form.getValues());
    // A wizard shows errors before any submission, and they must clear as they are corrected.
    if (form.getFieldState(name).invalid) void form.trigger(name);
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => name && handleEdit(name as Path<Values>),
      }),
    [subscribe],
  );

  async function submitValues(values: Values): Promise<void> {
    try {
      await options.onSubmit(values);
    } catch (error) {
      const field = error instanceof ActionError ? error.field : undefined;
      const name = field && get(values, field) !== undefined ? (field as Path<Values>) : 'root';
      form.setError(name, { type: TRANSLATED_ERROR_TYPE, message: describeError(error) });
    }
  }

  return {
    ...form,
    submit: () => void form.handleSubmit(submitValues)(),
    isSubmitting: form.formState.isSubmitting,
  };
}
