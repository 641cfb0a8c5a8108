// Grants or removes the admin role, with the project's Application Default Credentials.
import { parseArgs } from 'node:util';
import { setRole } from '@goreto/backend/accounts/setRole';
import { runAudited } from '@goreto/backend/actions/runAudited';
import { createCollections } from '@goreto/backend/database/collections';
import { parsePhone } from '@goreto/core';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { project: { type: 'string' } },
});
const [command, identifier] = positionals;
if (!values.project || !identifier || (command !== 'grant' && command !== 'remove')) {
  exitWithMessage(
    'Usage: npm run admin -- <grant|remove> <sign-in phone or email> --project <project id>',
  );
}

const app = initializeApp({ projectId: values.project });
const auth = getAuth(app);
const collections = createCollections(getFirestore(app));

const phoneNumber = identifier.includes('@') ? null : parsePhone(identifier);
const [account] = (await auth.getUsers([phoneNumber ? { phoneNumber } : { email: identifier }]))
  .users;
if (!account || !(await collections.users.doc(account.uid).get()).exists) {
  exitWithMessage(`${identifier} has no account: they must sign in to the app once first.`);
}

const ordinaryRole = (await collections.operators.doc(account.uid).get()).exists
  ? 'operator'
  : 'traveller';
const role = command === 'grant' ? 'admin' : ordinaryRole;
await runAudited(
  { clock: Date, collections },
  { action: `script.${command}`, adminId: account.uid, input: {} },
  () => setRole({ auth, collections }, account.uid, role),
);
console.log(`User ${account.uid} now has the role ${role}.`);
