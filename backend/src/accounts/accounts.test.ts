import { MINUTE_MS } from '@goreto/core';
import { describe, expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';

const phone = '+9779841234567';

async function sendCode(backend) {
  await backend.callAction(null, 'account.sendCode', { phone });
  return /\d{6}/.exec(backend.sms.listEntries(phone)[0].text)[0];
}

const verifyCode = (backend, code) =>
  backend.callAction(null, 'account.verifyCode', { phone, code });

describe('a sign-in code', () => {
  test('works once', async () => {
    const backend = createTestBackend();
    const code = await sendCode(backend);
    await expect(verifyCode(backend, code)).resolves.toHaveProperty('customToken');
    await expect(verifyCode(backend, code)).rejects.toThrow('code_expired');
  });

  test('expires after 5 minutes', async () => {
    const backend = createTestBackend();
    const code = await sendCode(backend);
    backend.advanceTime(5 * MINUTE_MS);
    await expect(verifyCode(backend, code)).rejects.toThrow('code_expired');
  });

  test('is locked after 5 wrong attempts', async () => {
    const backend = createTestBackend();
    const code = await sendCode(backend);
    const wrongCode = code === '000000' ? '111111' : '000000';
    for (let attempt = 0; attempt < 5; attempt += 1)
      await verifyCode(backend, wrongCode).catch(() => {});
    await expect(verifyCode(backend, code)).rejects.toThrow('code_attempts_exhausted');
  });

  test('is sent in Nepali as a single SMS', async () => {
    const backend = createTestBackend();
    await backend.callAction(null, 'account.sendCode', { phone, language: 'ne' });
    const [{ text }] = backend.sms.listEntries(phone);
    expect(text).toMatch(/^\d{6} तपाईंको/);
    expect(text.length).toBeLessThanOrEqual(70);
  });

  test('is stored as a hash', async () => {
    const backend = createTestBackend();
    const code = await sendCode(backend);
    const [stored] = await backend.listRecords('signInCodes');
    expect(Object.values(stored)).not.toContain(code);
  });

  test('is sent to one number at most 5 times an hour', async () => {
    const backend = createTestBackend();
    for (let sendCount = 0; sendCount < 5; sendCount += 1) await sendCode(backend);
    await expect(sendCode(backend)).rejects.toMatchObject({
      code: 'rate_limited',
      values: { count: 60 },
    });
  });

  test('is refused before any write when no SMS service was handed in', async () => {
    const backend = createTestBackend({ sms: undefined });
    await expect(sendCode(backend)).rejects.toThrow('service_unavailable');
    expect(await backend.context.db.listCollections()).toEqual([]);
  });
});

describe('createUser', () => {
  async function setUp() {
    const backend = createTestBackend();
    const { uid } = await backend.context.auth.createUser({ phoneNumber: phone });
    return {
      backend,
      uid,
      createUser: (input) => backend.callAction(uid, 'account.createUser', input),
    };
  }

  test('sets the traveller claim', async () => {
    const { backend, uid, createUser } = await setUp();
    await createUser({ name: 'Nima', role: 'admin' });
    expect((await backend.context.auth.getUser(uid)).customClaims).toEqual({ role: 'traveller' });
  });

  test('does not restore the claim of an admin who is being demoted', async () => {
    const { backend, uid, createUser } = await setUp();
    await createUser({ name: 'Nima' });
    await backend.context.collections.users.doc(uid).update({ role: 'admin' });
    await createUser({ name: 'Nima' });
    expect((await backend.context.auth.getUser(uid)).customClaims).toEqual({ role: 'traveller' });
  });

  test('returns the first record when repeated', async () => {
    const { createUser } = await setUp();
    const user = await createUser({ name: 'Nima' });
    expect(await createUser({ name: 'Someone Else' })).toEqual(user);
  });

  test('accepts a referral code in lower case with stray spaces', async () => {
    const { backend, createUser } = await setUp();
    await backend.createAccount({ id: 'asha' });
    expect(await createUser({ name: 'Nima', referralCode: ' asha 2222 ' })).toMatchObject({
      referredBy: 'asha',
    });
  });

  test('writes nothing for an unknown referral code', async () => {
    const { backend, createUser } = await setUp();
    await expect(createUser({ name: 'Nima', referralCode: 'NOSUCH' })).rejects.toThrow(
      'referral_unknown',
    );
    expect(await backend.listRecords('users')).toEqual([]);
  });
});
