import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../base/Button';
import { ScrollBody } from '../layout/ScrollBody';
import { StickyBar } from '../layout/StickyBar';
import { FormError } from './FormError';
import type { ActionForm } from './useActionForm';

interface FormBodyProps<Values extends FieldValues> {
  form: ActionForm<Values>;
  submitLabel: string;
  children: ReactNode;
}

/** A one-page form: scrolling fields over a sticky submit button. */
export function FormBody<Values extends FieldValues>({
  form,
  submitLabel,
  children,
}: FormBodyProps<Values>): ReactNode {
  return (
    <>
      <ScrollBody>
        <FormError control={form.control} />
        {children}
      </ScrollBody>
      <StickyBar>
        <Button grow label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
      </StickyBar>
    </>
  );
}
