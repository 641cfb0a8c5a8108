import type { Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { createAccountApi } from './accounts';
import { createBookingQueries } from './bookings';
import { createActionCaller } from './callAction';
import { createListingQueries } from './listings';
import { createNoticeApi } from './notices';
import { createOperatorQueries } from './operators';
import { createFileUploader } from './uploadFile';

interface Connection {
  auth: Auth;
  db: Firestore;
  functionsUrl: string;
}

/** Everything that a front end asks of the backend. Every failure is an `ActionError`. */
export function createClient({ auth, db, functionsUrl }: Connection) {
  return {
    callAction: createActionCaller(auth.app, functionsUrl),
    uploadFile: createFileUploader(auth, functionsUrl),
    accounts: createAccountApi(auth, db),
    bookings: createBookingQueries(db),
    listings: createListingQueries(db),
    notices: createNoticeApi(db),
    operators: createOperatorQueries(db),
    /** Skips Firestore's backoff, which can last a minute after a phone regains its network. */
    async reconnect(): Promise<void> {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}

export type GoretoClient = ReturnType<typeof createClient>;
