import type { GoretoClient, Unsubscribe } from '@goreto/client';
import type { ActionError, User } from '@goreto/core';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { subscribeWithClient } from '../data/client';
import { markReachable, markUnreachable } from '../data/connectivity';
import { queryClient } from '../data/queryClient';
import { DEVICE_OWNER, readOffline, removeUserFiles, writeOffline } from '../offline/offlineCopy';
import { getServices } from '../services';

type Session =
  | { status: 'loading' | 'signedOut'; user?: undefined }
  | { status: 'failed'; error: ActionError; user?: undefined }
  | { status: 'needsProfile'; suggestedName: string; user?: undefined }
  | { status: 'signedIn'; user: User };

const SAVED_USER_ADDRESS = { owner: DEVICE_OWNER, tier: 'durable', key: 'user' } as const;

export const useSession = create<Session>(() => ({ status: 'loading' }));

/** A context instead of the store, so that no screen renders without a user during sign-out. */
export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside UserContext');
  return user;
}

export function getCurrentUserId(): string | undefined {
  return useSession.getState().user?.id;
}

function setSession(session: Session): void {
  const user = session.user ?? null;
  const previousUserId = getCurrentUserId();
  useSession.setState(session, true);
  writeOffline(SAVED_USER_ADDRESS, user);
  if (session.status === 'signedOut' || (user && user.id !== previousUserId)) {
    queryClient.clear();
    removeUserFiles(user?.id ?? null);
    getServices().sharing.removeFiles();
  }
}

/** Signs the saved user in at once. Firebase confirms or ends the session when it has loaded. */
export function restoreSession(): void {
  const user = readOffline<User | null>(SAVED_USER_ADDRESS)?.value;
  useSession.setState(user ? { status: 'signedIn', user } : { status: 'loading' }, true);
}

/** This listener lasts as long as the session, so it also reports whether Firestore is reachable. */
function watchUserRecord(client: GoretoClient, userId: string, suggestedName: string): Unsubscribe {
  let latestUser: User | null = null;
  const unsubscribe = client.accounts.watchUser(userId, {
    async onData(user) {
      markReachable();
      latestUser = user;
      // Signing out deletes trip packs and queued messages, so Auth must confirm an erasure: the SDK
      // also reports a record as missing when a write to it overtakes the first snapshot.
      if (!user && getCurrentUserId() === userId) return client.accounts.signOutIfErased();
      if (!user) return setSession({ status: 'needsProfile', suggestedName });
      // A new role's screens need the new claim. After a failure the next snapshot tries again.
      await client.accounts.refreshRoleClaim(user.role).catch(() => undefined);
      if (user === latestUser) setSession({ status: 'signedIn', user });
    },
    onError(error) {
      if (error.code === 'unreachable') markUnreachable();
      if (useSession.getState().status === 'loading') setSession({ status: 'failed', error });
    },
  });
  return () => {
    latestUser = null;
    unsubscribe();
  };
}

export function watchSession(): Unsubscribe {
  let stopWatchingUser: Unsubscribe | undefined;
  const stopWatchingAccount = subscribeWithClient((client) =>
    client.accounts.watchAuthAccount((account) => {
      stopWatchingUser?.();
      if (!account) return setSession({ status: 'signedOut' });
      if (account.id !== getCurrentUserId()) setSession({ status: 'loading' });
      stopWatchingUser = watchUserRecord(client, account.id, account.displayName ?? '');
    }),
  );
  return () => {
    stopWatchingAccount();
    stopWatchingUser?.();
  };
}
