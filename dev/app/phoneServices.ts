import { createPhoneAuth } from '@goreto/mobile/src/device/connectFirebase';
import { createPhoneServices } from '@goreto/mobile/src/device/createPhoneServices';
import type { AppServices } from '@goreto/mobile/src/services';
import { connectEmulators } from '../client/connectEmulators';
import { deriveUrls } from '../stack/addresses';
import { createStackServices } from './stackServices';

/** The phone's real services, against the dev backend. */
export function createDevPhoneServices(): AppServices {
  const urls = deriveUrls('app', process.env.EXPO_PUBLIC_DEV_APP_URL ?? '');
  return {
    ...createPhoneServices({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    ...createStackServices(urls),
    connect: async () => connectEmulators(urls, createPhoneAuth),
  };
}
