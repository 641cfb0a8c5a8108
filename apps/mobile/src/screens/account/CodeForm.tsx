import { formatPhone, getInputSchema } from '@goreto/core';
import { t } from 'i18next';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Button, Card, Row, Text } from '../../components';
import { FormError, TextField, useActionForm } from '../../components/forms';
import { callAction, getClient } from '../../data/client';
import { useTask } from '../../data/useTask';
import { useLanguage } from '../../i18n/language';
import { showToast } from '../../stores/toast';

export function CodeForm({ phone, onBack }: { phone: string; onBack(): void }): ReactNode {
  const { control, submit, isSubmitting, reset } = useActionForm({
    schema: getInputSchema('account.verifyCode'),
    defaultValues: { phone, code: '' },
    async onSubmit(values) {
      const { customToken } = await callAction('account.verifyCode', values);
      await (await getClient()).accounts.signInWithToken(customToken);
    },
  });
  const language = useLanguage();
  const resendTask = useTask(async () => {
    await callAction('account.sendCode', { phone, language });
    reset();
    showToast(t('account.codeResent'));
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Card>
      <Text variant="title" role="heading">
        {t('account.codeTitle')}
      </Text>
      <Text>{t('account.codeSent', { phone: formatPhone(phone) })}</Text>
      <TextField
        autoFocus
        control={control}
        name="code"
        label={t('account.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
        style={styles.code}
      />
      <FormError control={control} />
      <Button label={t('account.verify')} isBusy={isSubmitting} onPress={submit} />
      <Row wrap>
        <Button
          grow
          isCompact
          variant="outline"
          label={t('account.resend')}
          isBusy={resendTask.isRunning}
          onPress={resendTask.run}
        />
        <Button
          grow
          isCompact
          variant="neutral"
          label={t('account.changeNumber')}
          onPress={onBack}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 20, fontWeight: '700', letterSpacing: 8, textAlign: 'center' },
});
