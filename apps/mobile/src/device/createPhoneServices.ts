import type { GoogleSettings } from '../settings';
import { openWallet } from './openWallet';
import { requestGoogleIdToken } from './requestGoogleIdToken';
import { textFiles } from './textFiles';
import type { DeviceServices } from './types';

export function createPhoneServices(google: GoogleSettings): DeviceServices {
  return {
    textFiles,
    requestGoogleIdToken: () => requestGoogleIdToken(google),
    openWallet,
  };
}
