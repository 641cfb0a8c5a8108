import type { GoretoClient } from '@goreto/client';
import { ActionError } from '@goreto/core';
import { getClient } from '../../data/client';
import { useConnectivity } from '../../data/connectivity';

const WRITE_TIMEOUT_MS = 8000;

/** Firestore keeps an offline write pending for ever, so this one fails instead and the screen can say so. */
export const saveProfile: GoretoClient['accounts']['updateProfile'] = async (userId, changes) => {
  if (!useConnectivity.getState().isConnected) throw new ActionError('unreachable');
  const { accounts } = await getClient();
  await new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ActionError('unreachable')), WRITE_TIMEOUT_MS);
    accounts
      .updateProfile(userId, changes)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
};
