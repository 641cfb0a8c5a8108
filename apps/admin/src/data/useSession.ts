import type { GoretoClient, Observer, Unsubscribe } from '@goreto/client';
import type { User } from '@goreto/core';
import { removeServerQueries } from './queryClient';
import type { Resource } from './resource';
import { useLiveQuery } from './useLiveQuery';

type Session = { status: 'signedOut' | 'refused' } | { status: 'admin'; user: User };

/** Reads only the account's own User record. */
function watchRole(client: GoretoClient, userId: string, observer: Observer<Session>): Unsubscribe {
  let currentUser: User | null = null;
  const unsubscribe = client.accounts.watchUser(userId, {
    onData(user) {
      currentUser = user;
      if (user?.role !== 'admin') return observer.onData({ status: 'refused' });
      // The rules read the role from the token, so no query may start before it is current.
      client.accounts.refreshRoleClaim('admin').then(() => {
        if (user === currentUser) observer.onData({ status: 'admin', user });
      }, observer.onError);
    },
    onError: observer.onError,
  });
  return () => {
    currentUser = null;
    unsubscribe();
  };
}

function watchSession(client: GoretoClient, observer: Observer<Session>): Unsubscribe {
  let stopWatchingRole: Unsubscribe | undefined;
  const stopWatchingAccount = client.accounts.watchAuthAccount((account) => {
    stopWatchingRole?.();
    removeServerQueries();
    if (account) stopWatchingRole = watchRole(client, account.id, observer);
    else observer.onData({ status: 'signedOut' });
  });
  return () => {
    stopWatchingAccount();
    stopWatchingRole?.();
  };
}

export function useSession(): Resource<Session> {
  return useLiveQuery('session', watchSession);
}
