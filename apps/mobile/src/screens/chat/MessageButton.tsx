import type { ActionInput } from '@goreto/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components';
import { callAction } from '../../data/client';
import { openSavedCopy } from '../../data/useSavedCopy';
import { useTask } from '../../data/useTask';

export function MessageButton({
  label,
  subject,
}: {
  label: string;
  subject: ActionInput<'account.openThread'>;
}): ReactNode {
  const navigation = useNavigation();
  const openTask = useTask(async () => {
    // A subject's thread never changes, so one that was opened before opens offline too.
    const copy = openSavedCopy<{ threadId: string }>(['threadId', subject]);
    const params = copy.initial?.value ?? (await callAction('account.openThread', subject));
    copy.save(params);
    navigation.navigate('Thread', params);
  });
  return (
    <Button
      isCompact
      variant="outline"
      icon="chatbubble-ellipses-outline"
      label={label}
      isBusy={openTask.isRunning}
      onPress={openTask.run}
    />
  );
}
