import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test.beforeAll(({ stack }) => stack.resetData('sample'));

test('sign-in', async ({ app, stack }) => {
  await app.openPath('');
  await app.expectText('Sign in with Google');
  await captureScreen(app, 'sign-in');
  await app.fillField('Mobile number', '9841112222');
  await app.press('Text me a code');
  await app.expectText('Check your texts');
  await captureScreen(app, 'sign-in-code');
  await app.fillField('6-digit code', await stack.readSignInCode('+9779841112222'));
  await app.press('Sign in');
  await app.expectText('Welcome to Goreto');
  await captureScreen(app, 'sign-in-profile');
});

test('booking', async ({ app }) => {
  await app.signIn('bikash');
  await app.expectText('Where to go');
  await captureScreen(app, 'home');
  await app.press(/^Everest Base Camp Trek/);
  await captureScreen(app, 'listing');
  await captureScreen(app, 'listing-route', 'Route by day');
  await app.press('Later month');
  await app.press(/seats left/);
  await app.press('Travellers: add one');
  await app.expectText('Total');
  await captureScreen(app, 'booking-form');
  await app.press(/^Pay NPR/);
  await app.payInWallet();
  await app.expectText('Deposit paid');
  await captureScreen(app, 'booking-detail');
  await app.openPath('trips');
  await app.expectText('Deposit paid');
  await captureScreen(app, 'trips');
  await app.press('Open menu');
  await captureScreen(app, 'drawer');
  await app.openPath('listings/phewa-lakefront-hotel');
  await captureScreen(app, 'listing-calendar', 'Check-in dates');
});
