import { t } from 'i18next';
import { getClient } from '../../data/client';
import { askConfirmation } from '../../stores/dialog';

export async function confirmSignOut(): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('account.signOutTitle'),
    message: t('account.signOutMessage'),
    confirmLabel: t('account.signOut'),
    isDestructive: true,
  });
  if (isConfirmed) await (await getClient()).accounts.signOut();
}
