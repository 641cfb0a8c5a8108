import { expect, test } from '../support/fixtures';

async function openThread(app, stack) {
  const { id: listingId, operatorId } = await stack.createListing();
  await app.signIn(await stack.createAccount(), `listings/${listingId}`);
  await app.press('Message operator');
  await app.expectText(/^Say namaste/);
  const [thread] = await stack.listRecords('threads', { listingId });
  return { operatorId, threadId: thread.id };
}

async function sendMessage(app, text) {
  await app.fillField('Message', text);
  await app.press('Send');
}

test('messages sent offline survive a restart, arrive once and in order, and are read', async ({
  app,
  openApp,
  stack,
}) => {
  const { operatorId, threadId } = await openThread(app, stack);
  await app.blockBackend();
  await sendMessage(app, 'First');
  await sendMessage(app, 'Second');
  await app.page.reload();
  await expect(app.page.getByText('sending', { exact: true })).toHaveCount(2);
  await app.unblockBackend();

  const operatorApp = await openApp();
  await operatorApp.signIn(operatorId);
  await operatorApp.press('Inbox, 1 new', 'tab');
  await expect(app.page.getByText(/· sent$/)).toHaveCount(2);
  await operatorApp.press(/Second 2 new/);
  await expect(app.page.getByText(/· read$/)).toHaveCount(2);

  const messages = await stack.listRecords('messages', { threadId });
  messages.sort((first, second) => first.sentAt.toMillis() - second.sentAt.toMillis());
  expect(messages.map(({ body }) => body)).toEqual(['First', 'Second']);
});

test('a restart between a write and its acknowledgement leaves one message', async ({
  app,
  stack,
}) => {
  const { threadId } = await openThread(app, stack);
  await app.blockBackend();
  await sendMessage(app, 'Once');
  const filesBeforeWrite = await app.page.evaluate(() => ({ ...localStorage }));
  await app.unblockBackend();
  await app.expectText(/· sent$/);

  await app.page.evaluate((files) => Object.assign(localStorage, files), filesBeforeWrite);
  await app.page.reload();
  await sendMessage(app, 'Later');
  await expect(app.page.getByText(/· sent$/)).toHaveCount(2);
  expect(await stack.listRecords('messages', { threadId, body: 'Once' })).toHaveLength(1);
});

test('a queued message to someone who has blocked the sender says that it cannot be delivered', async ({
  app,
  stack,
}) => {
  const { operatorId, threadId } = await openThread(app, stack);
  await app.blockBackend();
  await sendMessage(app, 'Hello?');
  await stack.callAction(operatorId, 'account.setThreadBlocked', { threadId, isBlocked: true });
  await app.unblockBackend();
  await app.expectText('can’t be delivered');
});

test('over-long text is stopped with a counter and not cut', async ({ app, stack }) => {
  await openThread(app, stack);
  await app.fillField('Message', 'x'.repeat(2001));
  await app.expectText('2,001 / 2,000');
  await expect(app.findControl('Send')).toBeDisabled();
});

test("a reported chat shows its messages in the admin's moderation list", async ({
  app,
  stack,
}) => {
  await openThread(app, stack);
  await sendMessage(app, 'Why do you want cash?');
  await app.expectText(/· sent$/);
  await app.press('Chat options');
  await app.press('Report this chat');
  await app.fillField('Reason', 'Asked for cash');
  await app.press('Send report');
  await app.expectText(/^Thank you/);
  await app.signIn(await stack.createAccount({ role: 'admin' }), 'admin/reviews');
  await app.expectText('Test Traveller: Why do you want cash?');
});

test('after signing out, the phone holds no file, queued message or push token of that user', async ({
  app,
  stack,
}) => {
  const { threadId } = await openThread(app, stack);
  const { travellerId } = await stack.getRecord('threads', threadId);
  await app.page.route('**/Write/**', (route) => route.abort());
  await sendMessage(app, 'Private words');
  await app.openPath('profile');
  await app.expectText('Push notifications');
  await app.press('Sign out');
  await app.expectText('Sign out?');
  await app.press('Sign out');
  await app.expectText('Sign in with Google');

  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Private words|${travellerId}`),
  );
  expect((await stack.getRecord('users', travellerId)).pushToken).toBeNull();
});
