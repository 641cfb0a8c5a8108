import { getInputSchema } from '@goreto/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Button, Card, Text } from '../../components';
import { FormError, TextField, useActionForm } from '../../components/forms';
import { callAction, getClient } from '../../data/client';
import { useTask } from '../../data/useTask';
import { useLanguage } from '../../i18n/language';
import { useSession } from '../../stores/session';
import { WelcomeLayout } from './WelcomeLayout';

export function CreateProfileScreen(): ReactNode {
  const language = useLanguage();
  const name = useSession((session) =>
    session.status === 'needsProfile' ? session.suggestedName : '',
  );
  const signOutTask = useTask(async () => (await getClient()).accounts.signOut());
  const { control, submit, isSubmitting } = useActionForm({
    schema: getInputSchema('account.createUser'),
    defaultValues: { name, referralCode: '' },
    onSubmit: (values) => callAction('account.createUser', { ...values, language }),
  });
  return (
    <WelcomeLayout>
      <Card>
        <Text variant="title" role="heading">
          {t('account.welcome')}
        </Text>
        <TextField
          control={control}
          name="name"
          label={t('account.name')}
          hint={t('account.nameHint')}
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="referralCode"
          label={t('account.referralCode')}
          icon="gift-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
        <FormError control={control} />
        <Button label={t('account.start')} isBusy={isSubmitting} onPress={submit} />
      </Card>
      <Button
        isCompact
        variant="text"
        label={t('account.otherAccount')}
        onPress={signOutTask.run}
      />
    </WelcomeLayout>
  );
}
