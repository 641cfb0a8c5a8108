import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { ErrorBanner } from '../../components/feedback/Banner';
import type { ActionFormState } from '../../components/forms/useActionForm';

interface SignInFormProps {
  state: ActionFormState;
  submitLabel: string;
  children: ReactNode;
}

export function SignInForm({ state, submitLabel, children }: SignInFormProps): ReactNode {
  return (
    <form noValidate onSubmit={state.submit} className="grid gap-4">
      <FormProvider {...state.form}>{children}</FormProvider>
      <ErrorBanner error={state.formError} />
      <Button type="submit" variant="primary" isBusy={state.isSubmitting}>
        {submitLabel}
      </Button>
    </form>
  );
}
