import type { GoretoClient } from '@goreto/client';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import type { StackUrls } from '../stack/addresses';
import { connectEmulators } from './connectEmulators';

export async function connectBrowser(
  urls: StackUrls,
  loginToken: string | null,
): Promise<GoretoClient> {
  const client = connectEmulators(urls, (app) =>
    initializeAuth(app, { persistence: browserLocalPersistence }),
  );
  if (loginToken) await client.accounts.signInWithToken(loginToken);
  return client;
}
