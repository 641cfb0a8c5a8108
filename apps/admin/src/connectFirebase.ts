import { createClient } from '@goreto/client';
import { ActionError } from '@goreto/core';
import { initializeApp } from 'firebase/app';
import {
  AuthErrorCodes,
  getAuth,
  GoogleAuthProvider,
  signInWithPopup,
  type AuthError,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import type { StaffServices } from './services';
import type { Settings } from './settings';

function handlePopupError({ code }: AuthError): void {
  if (code === AuthErrorCodes.POPUP_CLOSED_BY_USER) return;
  if (code === AuthErrorCodes.EXPIRED_POPUP_REQUEST) return;
  const isOffline = code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
  throw new ActionError(isOffline ? 'unreachable' : 'sign_in_refused');
}

export function connectFirebase({ firebase, functionsUrl }: Settings): StaffServices {
  const app = initializeApp(firebase);
  const auth = getAuth(app);
  const provider = new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' });
  return {
    client: createClient({ auth, db: getFirestore(app), functionsUrl }),
    clock: { now: () => Date.now() },
    async signInWithGoogle() {
      await signInWithPopup(auth, provider).catch(handlePopupError);
    },
  };
}
