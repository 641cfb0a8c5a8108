import type { Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { createAccountApi } from './accounts';
import { createBookingQueries } from './bookings';
import { createActionCaller } from './callAction';
import { createChatApi } from './chat';
import { createListingQueries } from './listings';
import { createModerationQueries } from './moderation';
import { createNoticeApi } from './notices';
import { createOperatorQueries } from './operators';
import { createPlanApi } from './plans';
import { createRewardQueries } from './rewards';
import { createSavedApi } from './saved';
import { createStaffQueries } from './staff';
import { createFileUploader } from './uploadFile';

interface Connection {
  auth: Auth;
  db: Firestore;
  functionsUrl: string;
}

/** Everything that a front end asks of the backend. Every failure is an `ActionError`. */
export function createClient({ auth, db, functionsUrl }: Connection) {
  return {
    callAction: createActionCaller(auth, functionsUrl),
    uploadFile: createFileUploader(auth, functionsUrl),
    accounts: createAccountApi(auth, db),
    bookings: createBookingQueries(db),
    chat: createChatApi(db),
    listings: createListingQueries(db),
    moderation: createModerationQueries(db),
    notices: createNoticeApi(db),
    operators: createOperatorQueries(db),
    plans: createPlanApi(db),
    rewards: createRewardQueries(db),
    saved: createSavedApi(db),
    staff: createStaffQueries(db),
    /** Skips Firestore's backoff, which can last a minute after a phone regains its network. */
    async reconnect(): Promise<void> {
      await disableNetwork(db);
      await enableNetwork(db);
    },
  };
}

export type GoretoClient = ReturnType<typeof createClient>;
