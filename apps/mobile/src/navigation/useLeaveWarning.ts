import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import { askConfirmation } from '../stores/dialog';

export function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    dismissLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}

/** For a page that is one form: asks before leaving unsaved changes, and leaves once they are saved. */
export function useLeaveWarning({
  isDirty,
  isSubmitSuccessful,
}: {
  isDirty: boolean;
  isSubmitSuccessful: boolean;
}): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isSubmitSuccessful, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);
}
