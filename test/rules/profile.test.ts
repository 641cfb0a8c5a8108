import { buildUser } from '@goreto/backend/accounts/buildUser';
import { doc, updateDoc } from 'firebase/firestore';
import { beforeEach, expect, test } from 'vitest';
import { createRulesEnvironment, isAllowed } from './environment';

const { databases, seedDocument } = await createRulesEnvironment();
const updateProfile = (changes) => updateDoc(doc(databases.traveller, 'users/traveller'), changes);

beforeEach(() =>
  seedDocument(
    'users/traveller',
    buildUser({ id: 'traveller', name: 'Asha', referralCode: 'ASHA2222', createdAt: 0 }),
  ),
);

test.each([
  { name: 'आशा कार्की' },
  { phone: '+9779841234567' },
  { language: 'ne' },
  { 'notifications.messages': false },
])('the owner may write %o', async (changes) => {
  expect(await isAllowed(updateProfile(changes))).toBe(true);
});

test.each([
  { role: 'admin' },
  { pointsBalance: 500 },
  { referredBy: 'friend' },
  { referralCode: 'MINE' },
  { pushToken: 'token' },
  { deletionRequestedAt: 1 },
  { email: 'a@example.com' },
  { extra: true },
  { name: '' },
  { name: 'x'.repeat(81) },
  { name: 5 },
  { phone: 'none' },
  { language: 'fr' },
  { 'notifications.messages': 'no' },
  { 'notifications.extra': true },
])('the owner may not write %o', async (changes) => {
  expect(await isAllowed(updateProfile(changes))).toBe(false);
});
