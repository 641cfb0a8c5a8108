import type { StaffServices } from '@goreto/admin/src/services';
import { requestGoogleIdToken } from '../app/browser/requestGoogleIdToken';
import { createStackServices } from '../app/stackServices';
import { connectBrowser } from '../client/connectBrowser';
import { takeLoginToken } from '../client/takeLoginToken';
import { deriveUrls } from '../stack/addresses';

export async function connectDevServices(): Promise<StaffServices> {
  const urls = deriveUrls('staff', location.href);
  const client = await connectBrowser(urls, takeLoginToken());
  return {
    client,
    clock: createStackServices(urls).clock,
    async signInWithGoogle() {
      const idToken = await requestGoogleIdToken();
      if (idToken) await client.accounts.signInWithGoogle(idToken);
    },
  };
}
