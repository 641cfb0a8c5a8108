import { describe, expect, test } from 'vitest';

const TEXT = 'नमस्ते Zoë: <b>NPR 1,000</b> & 100%?';
const DELIVERY = { timeout: 30_000 };

/** `createSubject` returns the adapter, a test `phone`, and `readLatestText` for that phone. */
export function describeSmsContract(name, createSubject) {
  test(`${name} as an SmsService delivers text unchanged`, async () => {
    const { adapter, phone, readLatestText } = await createSubject();
    await adapter.send(phone, TEXT);
    await expect.poll(readLatestText, DELIVERY).toBe(TEXT);
  });
}

/** `createSubject` returns the adapter, a test `address`, and `readLatestMail` giving `{ title, text }`. */
export function describeMailContract(name, createSubject) {
  test(`${name} as a MailService delivers subject and body as plain text`, async () => {
    const { adapter, address, readLatestMail } = await createSubject();
    await adapter.send(address, 'भुक्तानी received', TEXT);
    await expect
      .poll(readLatestMail, DELIVERY)
      .toMatchObject({ title: 'भुक्तानी received', text: TEXT });
  });
}

/** `createSubject` returns both halves of the adapter, and `storeToken`, which saves a user's token. */
export function describePushContract(name, createSubject) {
  async function registerPhone() {
    const { sender, receiver, storeToken } = await createSubject();
    const messages = [];
    receiver.onReceive((message) => messages.push(message));
    const token = await receiver.register();
    await storeToken('asha', token);
    return { sender, receiver, token, messages };
  }

  describe(`${name} as a PushService`, () => {
    test('a push reaches the open app with its link', async () => {
      const { sender, messages } = await registerPhone();
      await sender.send('asha', 'Title', TEXT, 'bookings/1');
      await expect
        .poll(() => messages, DELIVERY)
        .toEqual([
          { userId: 'asha', title: 'Title', body: TEXT, link: 'bookings/1', wasOpened: false },
        ]);
    });

    test('registering again gives the same token', async () => {
      const { receiver, token } = await registerPhone();
      expect(await receiver.register()).toBe(token);
    });

    test('unregistering retires the token', async () => {
      const { receiver, token } = await registerPhone();
      await receiver.unregister();
      expect(await receiver.register()).not.toBe(token);
    });
  });
}
