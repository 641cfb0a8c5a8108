import { getInputSchema } from '@goreto/core';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Button, Column, Icon, Row, Text } from '../../components';
import { FormError, PhoneField, useActionForm } from '../../components/forms';
import { callAction, getClient } from '../../data/client';
import { useTask } from '../../data/useTask';
import { useLanguage } from '../../i18n/language';
import { getServices } from '../../services';
import { CodeForm } from './CodeForm';
import { WelcomeLayout } from './WelcomeLayout';

async function signInWithGoogle(): Promise<void> {
  const idToken = await getServices().requestGoogleIdToken();
  if (idToken) await (await getClient()).accounts.signInWithGoogle(idToken);
}

export function SignInScreen(): ReactNode {
  const [codePhone, setCodePhone] = useState<string | null>(null);
  const language = useLanguage();
  const googleTask = useTask(signInWithGoogle);
  const { control, submit, isSubmitting } = useActionForm({
    schema: getInputSchema('account.sendCode'),
    defaultValues: { phone: '' },
    onSubmit: async (values) =>
      setCodePhone((await callAction('account.sendCode', { ...values, language })).phone),
  });

  if (codePhone) {
    return (
      <WelcomeLayout>
        <CodeForm phone={codePhone} onBack={() => setCodePhone(null)} />
      </WelcomeLayout>
    );
  }
  return (
    <WelcomeLayout>
      <Column accessible role="heading" aria-level={1}>
        <Text variant="title" align="center">
          {t('account.headline')}
        </Text>
        <Text variant="display" color="primary" align="center">
          {t('account.headlineAccent')}
        </Text>
      </Column>
      <PhoneField
        control={control}
        name="phone"
        label={t('account.mobileNumber')}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button label={t('account.sendCode')} isBusy={isSubmitting} onPress={submit} />
      <Text variant="caption" align="center">
        {t('account.or')}
      </Text>
      <Button
        variant="dark"
        icon="logo-google"
        label={t('account.google')}
        isBusy={googleTask.isRunning}
        onPress={googleTask.run}
      />
      <Row gap="xs" justify="center">
        <Icon name="shield-checkmark" size={15} color="primary" />
        <Text variant="caption">{t('account.reassurance')}</Text>
      </Row>
    </WelcomeLayout>
  );
}
