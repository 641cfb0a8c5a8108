import type { GoogleSettings } from '../settings';
import { DateTimePicker } from './DateTimePicker';
import { openWallet } from './openWallet';
import { requestGoogleIdToken } from './requestGoogleIdToken';
import { sharing } from './sharing';
import { textFiles } from './textFiles';
import type { DeviceServices } from './types';

export function createPhoneServices(google: GoogleSettings): DeviceServices {
  return {
    textFiles,
    sharing,
    DateTimePicker,
    requestGoogleIdToken: () => requestGoogleIdToken(google),
    openWallet,
  };
}
