import { requireHttpsSetting, requireSetting } from '@goreto/core/startup';

export interface GoogleSettings {
  webClientId?: string;
  iosClientId?: string;
}

/** Who runs the marketplace. Nepal's e-commerce law requires the app to show this. */
export type Company = Record<
  'name' | 'address' | 'registrationNo' | 'pan' | 'phone' | 'email',
  string
>;

export interface Settings {
  company: Company;
  firebase: { apiKey: string; projectId: string };
  functionsUrl: string;
  google: GoogleSettings;
}

export function readSettings(): Settings {
  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    EXPO_PUBLIC_COMPANY_NAME: process.env.EXPO_PUBLIC_COMPANY_NAME,
    EXPO_PUBLIC_COMPANY_ADDRESS: process.env.EXPO_PUBLIC_COMPANY_ADDRESS,
    EXPO_PUBLIC_COMPANY_REGISTRATION: process.env.EXPO_PUBLIC_COMPANY_REGISTRATION,
    EXPO_PUBLIC_COMPANY_PAN: process.env.EXPO_PUBLIC_COMPANY_PAN,
    EXPO_PUBLIC_COMPANY_PHONE: process.env.EXPO_PUBLIC_COMPANY_PHONE,
    EXPO_PUBLIC_COMPANY_EMAIL: process.env.EXPO_PUBLIC_COMPANY_EMAIL,
  };
  return {
    company: {
      name: requireSetting(variables, 'EXPO_PUBLIC_COMPANY_NAME'),
      address: requireSetting(variables, 'EXPO_PUBLIC_COMPANY_ADDRESS'),
      registrationNo: requireSetting(variables, 'EXPO_PUBLIC_COMPANY_REGISTRATION'),
      pan: requireSetting(variables, 'EXPO_PUBLIC_COMPANY_PAN'),
      phone: requireSetting(variables, 'EXPO_PUBLIC_COMPANY_PHONE'),
      email: requireSetting(variables, 'EXPO_PUBLIC_COMPANY_EMAIL'),
    },
    firebase: {
      apiKey: requireSetting(variables, 'EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: requireSetting(variables, 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
    },
    functionsUrl: requireHttpsSetting(variables, 'EXPO_PUBLIC_FUNCTIONS_URL'),
    google: {
      webClientId: requireSetting(variables, 'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID'),
      iosClientId: requireSetting(variables, 'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID'),
    },
  };
}
