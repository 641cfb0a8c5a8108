import { createClient, type GoretoClient } from '@goreto/client';
import { initializeApp, type FirebaseApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import type { Settings } from '../settings';
import { secureStorage } from './secureStorage';

export function createPhoneAuth(app: FirebaseApp): Auth {
  return initializeAuth(app, { persistence: getReactNativePersistence(secureStorage) });
}

export function connectFirebase({ firebase, functionsUrl }: Settings): GoretoClient {
  const app = initializeApp(firebase);
  return createClient({ auth: createPhoneAuth(app), db: getFirestore(app), functionsUrl });
}
