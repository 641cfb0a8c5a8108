import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from './fixtures';

test.beforeAll(({ stack }) => stack.resetData('empty'));

test('an admin signs in with a phone code, and out again', async ({ site, stack }) => {
  const { phone } = await stack.getRecord('users', 'admin');
  await site.openPath('audit/');
  await expectAccessible(site.page);
  await site.submitForm({ 'Mobile number': phone.replace('+977', '') }, 'Text me a code');
  await site.expectText('Check your texts');
  await site.submitForm({ '6-digit code': await stack.readSignInCode(phone) }, 'Sign in');
  await site.expectText('Nothing logged yet');
  await site.press('Sign out');
  await site.expectText('Sign in with Google');
});

test('a Google account that has no profile is refused', async ({ site }) => {
  await site.openPath('');
  await site.press('Sign in with Google');
  await site.press('maya@example.com');
  await site.expectText('This site is for Goreto staff');
});

test('an operator is refused, and its browser sends no query', async ({ site, stack }) => {
  const requests = [];
  site.page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await site.signIn('', 'khumbu');
  await site.expectText('This site is for Goreto staff');
  expect(requests.join('\n')).toContain(encodeURIComponent('users/khumbu'));
  expect(requests.join('\n')).not.toContain('structuredQuery');
  expect(requests.join('\n')).not.toContain(stack.urls.functions);
});

test('an admin who loses the role loses the open page', async ({ site, stack }) => {
  const userId = await stack.createAccount({ role: 'admin' });
  await site.signIn('bookings/', userId);
  await stack.context.collections.users.doc(userId).update({ role: 'traveller' });
  await site.expectText('This site is for Goreto staff');
});

test('a page without a connection says so, and loads on a retry', async ({ site, stack }) => {
  await site.page.route(`${stack.urls.functions}/**`, (route) => route.abort());
  await site.signIn('');
  await site.expectText('You’re offline');
  await site.page.unrouteAll();
  await site.press('Try again');
  await site.expectFact('Bookings made', '0');
});

test('a live table keeps its rows while offline, and warns until it reconnects', async ({
  site,
}) => {
  const warning = site.page.getByText('This may be out of date');
  await site.signIn('operators/');
  await site.page.context().setOffline(true);
  await expect(warning).toBeVisible();
  await expect(site.findRow('Khumbu Footsteps')).toBeVisible();
  await site.page.context().setOffline(false);
  await expect(warning).toBeHidden();
});
