import { expect, test } from '../support/fixtures';

test.beforeAll(({ stack }) => stack.resetData('empty'));

async function requestCode(app, phone) {
  await app.openPath('');
  await app.fillField('Mobile number', phone);
  await app.press('Text me a code');
}

test('acceptance 1: a first sign-in on an empty catalogue shows "No listings yet"', async ({
  app,
  stack,
}) => {
  const consoleErrors = [];
  app.page.on(
    'console',
    (message) => message.type() === 'error' && consoleErrors.push(message.text()),
  );
  await requestCode(app, '984-111 2222');
  await app.expectText('Check your texts');
  await app.fillField('6-digit code', await stack.readSignInCode('+9779841112222'));
  await app.press('Sign in');
  await app.fillField('Full name', 'Nima Lama');
  await app.press('Start exploring');

  await app.expectText('No listings yet');
  expect(consoleErrors).toEqual([]);
});

test('a wrong code is refused beside the field', async ({ app, stack }) => {
  await requestCode(app, '9841113333');
  await app.expectText('Check your texts');
  const code = await stack.readSignInCode('+9779841113333');
  await app.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await app.press('Sign in');
  await app.expectText('That code is wrong. You have 4 tries left.');
});

test('an unreachable server keeps the typed number', async ({ app }) => {
  await app.blockBackend();
  await requestCode(app, '9841114444');
  await app.expectText(/Goreto can’t be reached/);
  await expect(app.findControl('Mobile number', 'textbox')).toHaveValue('9841114444');
});

test('a wrong referral code can be skipped after Google sign-in', async ({ app }) => {
  await app.openPath('');
  await app.press('Sign in with Google');
  await app.press('maya@example.com');
  await app.fillField('Referral code (optional)', 'NOSUCH');
  await app.press('Start exploring');
  await app.expectText(/We don’t know that referral code/);
  await app.fillField('Referral code (optional)', '');
  await app.press('Start exploring');
  await app.expectText('Namaste, Maya');
});

test('signing out lasts across a restart', async ({ app }) => {
  await app.signIn('asha');
  await app.press('Open menu');
  await app.press('Sign out');
  await app.expectText('Sign out?');
  await app.press('Sign out');
  await app.expectText('Sign in with Google');
  await app.page.reload();
  await app.expectText('Sign in with Google');
});

test('a user is signed out when the account is erased', async ({ app, stack }) => {
  const userId = await stack.createAccount();
  await stack.callAction(userId, 'account.requestDeletion', {});
  await app.signIn(userId);
  await stack.callAction('admin', 'staff.completeDeletion', { userId });
  await expect(app.findControl('Text me a code')).toBeVisible();
});

test('a user stays signed in when the record is briefly reported missing', async ({
  app,
  stack,
}) => {
  const user = await stack.getRecord('users', await stack.createAccount());
  const reference = stack.context.collections.users.doc(user.id);
  await app.signIn(user.id);
  await Promise.all([app.page.waitForResponse(/accounts:lookup/), reference.delete()]);
  await reference.set({ ...user, name: 'Dawa Sherpa' });
  await app.expectText('Namaste, Dawa');
});
