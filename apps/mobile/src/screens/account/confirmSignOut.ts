import { t } from 'i18next';
import { getClient } from '../../data/client';
import { getServices } from '../../services';
import { askConfirmation } from '../../stores/dialog';

const TOKEN_CLEARING_TIMEOUT_MS = 4000;

async function signOut(): Promise<void> {
  const client = await getClient();
  // Either step stops the pushes, and neither may keep someone signed in who has no signal.
  await Promise.race([
    Promise.allSettled([
      client.callAction('account.setPushToken', { pushToken: null }),
      getServices().push?.unregister(),
    ]),
    new Promise((resolve) => setTimeout(resolve, TOKEN_CLEARING_TIMEOUT_MS)),
  ]);
  await client.accounts.signOut();
}

export async function confirmSignOut(): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('account.signOutTitle'),
    message: t('account.signOutMessage'),
    confirmLabel: t('account.signOut'),
    isDestructive: true,
  });
  if (isConfirmed) await signOut();
}
