import { APP_LINK_PREFIX, WALLET_RETURN_PATH } from '@goreto/core/startup';
import { openAuthSessionAsync } from 'expo-web-browser';

export async function openWallet(payUrl: string): Promise<void> {
  // An ephemeral session keeps the wallet's cookies off a shared phone and skips iOS's consent alert.
  await openAuthSessionAsync(payUrl, `${APP_LINK_PREFIX}${WALLET_RETURN_PATH}`, {
    preferEphemeralSession: true,
  });
}
