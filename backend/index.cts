import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions';
import { readSettings } from './src/settings';

// Hand in the wallet and SMS adapters here; docs/services.md says how. An action whose service
// is missing refuses with `service_unavailable` before it changes anything.
export = createFunctions(() => ({ clock: Date, settings: readSettings(process.env) }), {
  secrets: [defineSecret('GORETO_HASH_KEY')],
});
