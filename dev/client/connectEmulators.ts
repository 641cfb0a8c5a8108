import { createClient, type GoretoClient } from '@goreto/client';
import { initializeApp, type FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { PROJECT_ID, type StackUrls } from '../stack/addresses';

export function connectEmulators(
  urls: StackUrls,
  createAuth: (app: FirebaseApp) => Auth,
  appName?: string,
): GoretoClient {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = createAuth(app);
  connectAuthEmulator(auth, urls.auth, { disableWarnings: true });
  const db = getFirestore(app);
  const { hostname, port } = new URL(urls.firestore);
  connectFirestoreEmulator(db, hostname, Number(port));
  return createClient({ auth, db, functionsUrl: urls.functions });
}
