import { defineSecret } from 'firebase-functions/params';
import { createConfiguredServices } from './src/createConfiguredServices';
import { createFunctions } from './src/createFunctions';

// Add the wallet, SMS, push and mail adapters to these services; docs/services.md says how.
export = createFunctions(() => createConfiguredServices(process.env), {
  secrets: [defineSecret('GORETO_HASH_KEY')],
});
