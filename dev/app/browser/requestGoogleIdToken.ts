import { createButton, showSystemDialog } from './showSystemDialog';

const GOOGLE_ACCOUNTS = [
  { sub: 'google-maya', name: 'Maya Tamang', email: 'maya@example.com', email_verified: true },
  { sub: 'google-zoe', name: 'Zoë Müller', email: 'zoe@example.com', email_verified: true },
];

/** The Auth emulator accepts a JSON string of claims as a Google ID token. */
export function requestGoogleIdToken(): Promise<string | null> {
  return showSystemDialog<string>('Choose a test Google account', (finish) =>
    GOOGLE_ACCOUNTS.map((account) =>
      createButton(account.email, () => finish(JSON.stringify(account))),
    ),
  );
}
