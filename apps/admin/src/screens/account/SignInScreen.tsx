import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '../../components/feedback/Banner';
import { Field } from '../../components/forms/Field';
import { TaskButton } from '../../components/forms/TaskButton';
import { useActionForm } from '../../components/forms/useActionForm';
import { useServices } from '../../services';
import { CodeStep } from './CodeStep';
import { SignInForm } from './SignInForm';
import { WelcomeLayout } from './WelcomeLayout';

export function SignInScreen({ sessionError }: { sessionError: Error | null }): ReactNode {
  const { signInWithGoogle } = useServices();
  const [codePhone, setCodePhone] = useState<string | null>(null);
  const state = useActionForm('account.sendCode', { phone: '' }, ({ phone }) =>
    setCodePhone(phone),
  );
  return (
    <WelcomeLayout title={t(codePhone ? 'account.codeTitle' : 'account.signIn')}>
      <ErrorBanner error={sessionError} />
      {codePhone ? (
        <CodeStep phone={codePhone} onBack={() => setCodePhone(null)} />
      ) : (
        <>
          <p className="text-muted">{t('account.introduction')}</p>
          <SignInForm state={state} submitLabel={t('account.sendCode')}>
            <Field name="phone" label={t('account.mobileNumber')} type="tel" autoComplete="tel" />
          </SignInForm>
          <p className="text-center text-muted">{t('account.or')}</p>
          <TaskButton task={signInWithGoogle}>{t('account.google')}</TaskButton>
        </>
      )}
    </WelcomeLayout>
  );
}
