import { formatPhone } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { useToast } from '../../components/feedback/ToastProvider';
import { Field } from '../../components/forms/Field';
import { TaskButton } from '../../components/forms/TaskButton';
import { useActionForm } from '../../components/forms/useActionForm';
import { useServices } from '../../services';
import { SignInForm } from './SignInForm';

export function CodeStep({ phone, onBack }: { phone: string; onBack(): void }): ReactNode {
  const { client } = useServices();
  const showToast = useToast();
  const state = useActionForm('account.verifyCode', { phone, code: '' }, ({ customToken }) =>
    client.accounts.signInWithToken(customToken),
  );

  async function resendCode(): Promise<void> {
    await client.callAction('account.sendCode', { phone });
    state.form.reset();
    showToast(t('account.codeResent'));
  }

  return (
    <>
      <p className="text-muted">{t('account.codeSent', { phone: formatPhone(phone) })}</p>
      <SignInForm state={state} submitLabel={t('account.signIn')}>
        <Field
          autoFocus
          name="code"
          label={t('account.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      </SignInForm>
      <div className="grid grid-cols-2 gap-2">
        <TaskButton task={resendCode}>{t('account.resend')}</TaskButton>
        <Button onClick={onBack}>{t('account.changeNumber')}</Button>
      </div>
    </>
  );
}
