import { requireHttpsSetting, requireSetting } from '@goreto/core';

export interface Settings {
  firebase: { apiKey: string; projectId: string; authDomain: string };
  functionsUrl: string;
}

export function readSettings(): Settings {
  // Next inlines a variable only where it is written out as `process.env.NAME`.
  const variables = {
    NEXT_PUBLIC_FIREBASE_API_KEY: process.env.NEXT_PUBLIC_FIREBASE_API_KEY,
    NEXT_PUBLIC_FIREBASE_PROJECT_ID: process.env.NEXT_PUBLIC_FIREBASE_PROJECT_ID,
    NEXT_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.NEXT_PUBLIC_FIREBASE_AUTH_DOMAIN,
    NEXT_PUBLIC_FUNCTIONS_URL: process.env.NEXT_PUBLIC_FUNCTIONS_URL,
  };
  return {
    firebase: {
      apiKey: requireSetting(variables, 'NEXT_PUBLIC_FIREBASE_API_KEY'),
      projectId: requireSetting(variables, 'NEXT_PUBLIC_FIREBASE_PROJECT_ID'),
      authDomain: requireSetting(variables, 'NEXT_PUBLIC_FIREBASE_AUTH_DOMAIN'),
    },
    functionsUrl: requireHttpsSetting(variables, 'NEXT_PUBLIC_FUNCTIONS_URL'),
  };
}
