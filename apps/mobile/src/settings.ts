import { requireHttpsSetting, requireSetting } from '@goreto/core/startup';

export interface GoogleSettings {
  webClientId?: string;
  iosClientId?: string;
}

export interface Settings {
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
  };
  return {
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
