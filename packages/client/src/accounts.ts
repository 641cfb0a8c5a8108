import type { Role, User } from '@goreto/core';
import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  type Auth,
} from 'firebase/auth';
import { updateDoc, type Firestore } from 'firebase/firestore';
import { fetchRecord } from './firestore/fetch';
import { getReference } from './firestore/references';
import type { Unsubscribe } from './firestore/types';
import { createRecordWatcher } from './firestore/watch';
import { throwActionError } from './toActionError';

interface AuthAccount {
  id: string;
  displayName: string | null;
}

export function createAccountApi(auth: Auth, db: Firestore) {
  return {
    watchAuthAccount: (onChange: (account: AuthAccount | null) => void): Unsubscribe =>
      onAuthStateChanged(auth, (account) =>
        onChange(account && { id: account.uid, displayName: account.displayName }),
      ),

    watchUser: createRecordWatcher(db, 'users'),

    fetchUser: (userId: string): Promise<User | null> =>
      fetchRecord(getReference(db, 'users', userId)),

    updateProfile: (
      userId: string,
      changes: Partial<Pick<User, 'name' | 'phone' | 'language' | 'notifications'>>,
    ): Promise<void> =>
      updateDoc(getReference(db, 'users', userId), changes).catch(throwActionError),

    async signInWithToken(customToken: string): Promise<void> {
      await signInWithCustomToken(auth, customToken).catch(throwActionError);
    },

    async signInWithGoogle(idToken: string): Promise<void> {
      const credential = GoogleAuthProvider.credential(idToken);
      await signInWithCredential(auth, credential).catch(throwActionError);
    },

    /** Rules read the role from the token, so the token is refreshed when the record differs. */
    async refreshRoleClaim(role: Role): Promise<void> {
      const token = await auth.currentUser?.getIdTokenResult().catch(throwActionError);
      if (token?.claims.role === role) return;
      await auth.currentUser?.getIdToken(true).catch(throwActionError);
    },

    /** The SDK signs out when a reload finds that the account is gone. */
    async signOutIfErased(): Promise<void> {
      await auth.currentUser?.reload().catch(() => undefined);
    },

    signOut: (): Promise<void> => signOut(auth),
  };
}
