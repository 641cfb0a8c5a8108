import { expect, test, vi } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';

async function setUp(serviceOverrides) {
  const backend = createTestBackend(serviceOverrides);
  const booking = await backend.createBooking({ status: 'deposit_paid' });
  await backend.callAction(booking.travellerId, 'account.setPushToken', { pushToken: 'phone-1' });
  return { backend, booking, user: backend.context.collections.users.doc(booking.travellerId) };
}

test('a booking event notifies both sides', async () => {
  const { backend, booking } = await setUp();
  const userIds = (await backend.listRecords('notices')).map(({ userId }) => userId);
  expect(userIds.sort()).toEqual([booking.travellerId, booking.operatorId].sort());
});

test('a notice that is delivered twice is pushed once, with its link', async () => {
  const { backend, booking } = await setUp();
  await backend.deliverNotices();
  await backend.deliverNotices();
  expect(backend.push.listEntries()).toMatchObject([
    { recipient: booking.travellerId, title: 'Payment received', link: `bookings/${booking.id}` },
  ]);
});

test('a receipt is mailed with its invoice number', async () => {
  const { backend, booking } = await setUp();
  await backend.deliverNotices();
  expect(backend.mail.listEntries()).toMatchObject([
    { text: expect.stringContaining(booking.invoices[0].number) },
  ]);
});

test('a toggle stops the push', async () => {
  const { backend, user } = await setUp();
  await user.update({ 'notifications.bookings': false });
  await backend.deliverNotices();
  expect(backend.push.listEntries()).toEqual([]);
});

test('a retry repeats only the channel that failed', async () => {
  const { backend } = await setUp();
  vi.spyOn(backend.mail, 'send').mockRejectedValueOnce(new Error('Mail server unavailable'));
  await expect(backend.deliverNotices()).rejects.toThrow('failed on mail');
  await backend.deliverNotices();
  expect([backend.push.listEntries().length, backend.mail.listEntries().length]).toEqual([1, 1]);
});

test('delivery succeeds with no push or mail service', async () => {
  const { backend } = await setUp({ push: undefined, mail: undefined });
  await expect(backend.deliverNotices()).resolves.toBeUndefined();
});

test("registering a phone takes its token from the phone's previous user", async () => {
  const { backend, user } = await setUp();
  await backend.callAction(await backend.createAccount(), 'account.setPushToken', {
    pushToken: 'phone-1',
  });
  expect((await user.get()).data().pushToken).toBeNull();
});
