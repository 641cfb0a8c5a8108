import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { createTestBackend } from '../../../test/support/createTestBackend';
import { handleNewMessage } from './handleNewMessage';

async function setUp() {
  const backend = createTestBackend();
  const { id: listingId, operatorId } = await backend.createListing();
  const travellerId = await backend.createAccount();
  const { threadId } = await backend.callAction(travellerId, 'account.openThread', { listingId });
  await backend.callAction(operatorId, 'account.setPushToken', { pushToken: 'phone' });
  async function sendMessage() {
    const message = {
      threadId,
      senderId: travellerId,
      clientId: 'client-id',
      body: 'Namaste',
      sentAt: FieldValue.serverTimestamp(),
      readAt: null,
    };
    const { id } = await backend.context.collections.messages.add(message);
    await handleNewMessage(backend.context, { ...message, id });
  }
  await sendMessage();
  return { backend, listingId, operatorId, travellerId, threadId, sendMessage };
}

test('a message that is written twice is kept and pushed once', async () => {
  const { backend, sendMessage } = await setUp();
  await sendMessage();
  expect([
    (await backend.listRecords('messages')).length,
    backend.push.listEntries().length,
  ]).toEqual([1, 1]);
});

test.each([
  ['operatorId', 0],
  ['travellerId', 1],
])('after %s reads the thread, the operator has %i unread', async (reader, unreadCount) => {
  const fixture = await setUp();
  const { backend, threadId, operatorId } = fixture;
  await backend.callAction(fixture[reader], 'account.markThreadRead', { threadId });
  expect((await backend.getRecord('threads', threadId)).unreadCounts[operatorId]).toBe(unreadCount);
});

test('a block carries over to a new thread between the same people', async () => {
  const { backend, threadId, operatorId, travellerId } = await setUp();
  await backend.callAction(operatorId, 'account.setThreadBlocked', { threadId, isBlocked: true });
  const opened = await backend.callAction(travellerId, 'account.openThread', {
    listingId: (await backend.createListing({ operatorId })).id,
  });
  expect((await backend.getRecord('threads', opened.threadId)).blockedBy).toEqual([operatorId]);
});

test('a stranger cannot report a thread', async () => {
  const { backend, threadId } = await setUp();
  await expect(
    backend.callAction(await backend.createAccount(), 'account.reportThread', {
      threadId,
      reason: 'Curious',
    }),
  ).rejects.toThrow('not_found');
});

test('an operator cannot message their own listing', async () => {
  const { backend, listingId, operatorId } = await setUp();
  await expect(backend.callAction(operatorId, 'account.openThread', { listingId })).rejects.toThrow(
    'own_listing',
  );
});

test('a message that outlives its erased thread is deleted', async () => {
  const { backend, threadId, sendMessage } = await setUp();
  const { db, collections } = backend.context;
  await db.recursiveDelete(collections.messages);
  await collections.threads.doc(threadId).delete();
  await sendMessage();
  expect(await backend.listRecords('messages')).toEqual([]);
});
