import { ACTIONS } from '@goreto/core';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';

const listActions = (...accessLevels) =>
  Object.keys(ACTIONS).filter((name) => accessLevels.includes(ACTIONS[name].access));

test('only the sign-in actions are public', () => {
  expect(listActions('public')).toEqual(['account.sendCode', 'account.verifyCode']);
});

test('every other action refuses a signed-out caller', async () => {
  const backend = createTestBackend();
  for (const name of listActions('authenticated', 'user', 'operator', 'admin')) {
    await expect(backend.callAction(null, name, {}), name).rejects.toThrow('unauthenticated');
  }
});

test('every operator and admin action refuses a traveller', async () => {
  const backend = createTestBackend();
  const travellerId = await backend.createAccount();
  for (const name of listActions('operator', 'admin')) {
    await expect(backend.callAction(travellerId, name, {}), name).rejects.toThrow('forbidden');
  }
});
