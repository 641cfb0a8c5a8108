import type { AppServices } from '@goreto/mobile/src/services';
import { takeLoginToken } from '../client/takeLoginToken';
import { deriveUrls } from '../stack/addresses';
import { DateTimePicker } from './browser/DateTimePicker';
import { loadPhoneFonts } from './browser/loadPhoneFonts';
import { openWallet } from './browser/openWallet';
import { requestGoogleIdToken } from './browser/requestGoogleIdToken';
import { sharing } from './browser/sharing';
import { textFiles } from './browser/textFiles';
import { createStackServices } from './stackServices';

export function createBrowserServices(): AppServices {
  const urls = deriveUrls('app', location.href);
  const loginToken = takeLoginToken();
  // A test login starts from a clean phone.
  if (loginToken) localStorage.clear();
  loadPhoneFonts(urls.panel);
  return {
    ...createStackServices(urls),
    textFiles,
    sharing,
    DateTimePicker,
    openWallet,
    requestGoogleIdToken,
    connect: async () =>
      (await import('../client/connectBrowser')).connectBrowser(urls, loginToken),
  };
}
