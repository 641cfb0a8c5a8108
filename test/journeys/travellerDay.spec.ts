import { formatDateWithWeekday } from '@goreto/core';
import { expect, test } from '../support/fixtures';
import { throttleNetwork, UNLIMITED_THROUGHPUT } from '../support/weakNetwork';

test.use({ viewport: { width: 360, height: 640 } });
test.beforeAll(({ stack }) => stack.resetData('empty'));

function dropNextRequest({ page }, firestoreStream) {
  return page.route(`**/${firestoreStream}/**`, (route) => route.abort(), { times: 1 });
}

test('a traveller gets from sign-up to an offline trip pack on a weak signal', async ({
  app,
  stack,
}) => {
  const { listingId, startDate } = await stack.createDeparture();
  await app.openPath('');
  await app.fillField('Mobile number', '9841117777');
  await throttleNetwork(app.page, UNLIMITED_THROUGHPUT);

  await test.step('sign up with a referral code', async () => {
    await dropNextRequest(app, 'Listen');
    await app.press('Text me a code');
    await app.expectText('Check your texts');
    await app.fillField('6-digit code', await stack.readSignInCode('+9779841117777'));
    await app.press('Sign in');
    await app.fillField('Full name', 'Nima Lama');
    await app.fillField('Referral code (optional)', 'ASHA2222');
    await app.press('Start exploring');
  });

  await test.step('find a trek and a date', async () => {
    await app.press('Treks');
    await app.press(/^Everest Base Camp Trek/);
    await app.press('Book');
    await app.press('Choose a date');
    await app.page.getByRole('dialog').getByText(formatDateWithWeekday(startDate)).click();
    await expect(
      app.findText('Total NPR 50,000. The deposit isn’t refunded if you cancel.'),
    ).toBeInViewport();
  });

  await test.step('lose the signal while paying the deposit', async () => {
    await app.press('Pay NPR 10,000 now');
    await app.page.getByTitle('Wallet').waitFor();
    const [payment] = await stack.listRecords('payments');
    await stack.standIns.wallet.submitPayment(payment.providerRef, 'delay');
    await app.blockBackend();
    await app.press('Close');
    await app.expectText('If you paid, don’t pay again');

    await app.page.unrouteAll();
    await stack.standIns.wallet.decideDelayedPayments('completed');
    await app.press('Check now');
    await app.expectText('Deposit paid');
  });

  await test.step('message the operator', async () => {
    await dropNextRequest(app, 'Write');
    await app.press('Message operator');
    await app.press('What should I bring?');
    await app.expectText(/· sent$/);
    await app.press('Back');
  });

  const [booking] = await stack.listRecords('bookings', { listingId });

  await test.step('pay the balance', async () => {
    await stack.callAction(booking.operatorId, 'bookings.confirm', { bookingId: booking.id });
    await app.press('Pay balance');
    await app.payInWallet();
    await app.expectFact('Paid', 'NPR 50,000');
  });

  await test.step('show the voucher after a restart with no signal', async () => {
    await app.blockBackend();
    await app.openPath('home');
    await app.press(/^Trip pack:/);
    await app.expectText(booking.reference);
  });
});
