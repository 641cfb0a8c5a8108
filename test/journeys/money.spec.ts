import { readFile } from 'node:fs/promises';
import { MINUTE_MS } from '@goreto/core';
import { expect, test } from '../support/fixtures';
import { readPdfText } from '../support/readPdfText';

async function openBooking(app, stack, status) {
  const booking = await stack.createBooking({ status });
  await app.signIn(booking.travellerId, `bookings/${booking.id}`);
  return booking;
}

test('acceptance 5: a refused payment leaves the hold, which then expires', async ({
  app,
  stack,
}) => {
  const booking = await openBooking(app, stack, 'pending_payment');
  await stack.standIns.wallet.setBehaviour({ paymentMode: 'fail' });
  await app.press('Pay deposit');
  await app.payInWallet();
  await app.expectText(/^The payment didn’t go through/);
  await app.expectText('Awaiting payment');

  await stack.standIns.clock.advance(30 * MINUTE_MS);
  await app.expectText('Expired');
  expect((await stack.getRecord('departures', booking.departureId)).seatsTaken).toBe(0);
});

test('acceptance 11: the invoice PDF shows its number and the amount paid', async ({
  app,
  stack,
}) => {
  const [{ number }] = (await openBooking(app, stack, 'deposit_paid')).invoices;
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.press(`Invoice ${number}`),
  ]);
  const text = await readPdfText(await readFile(await download.path()));
  expect(text).toContain(`Invoice ${number}`);
  expect(text).toContain('Amount paid so far NPR 20,000');
});

test('an invoice download with no network shows an error', async ({ app, stack }) => {
  await openBooking(app, stack, 'deposit_paid');
  await app.expectText('Deposit paid');
  await app.blockBackend();
  await app.press(/^Invoice /);
  await app.expectText(/Goreto can’t be reached/);
});

test('a delayed payment shows as being checked until the wallet decides', async ({
  app,
  stack,
}) => {
  await openBooking(app, stack, 'pending_payment');
  await stack.standIns.wallet.setBehaviour({ paymentMode: 'delay' });
  await app.press('Pay deposit');
  await app.payInWallet();
  await app.expectText('Checking your payment');
  await stack.standIns.wallet.decideDelayedPayments('completed');
  await app.press('Check now');
  await app.expectText('Deposit paid');
});

test('cancelling shows the exact refund first, then its state', async ({ app, stack }) => {
  await openBooking(app, stack, 'fully_paid');
  await app.press('Cancel booking');
  await app.expectText(/You get back NPR\s80,000/);
  await app.press('Yes, cancel it');
  await app.expectText('On its way');
  await stack.standIns.clock.advance(MINUTE_MS);
  await app.expectText('Sent');
});

test('a push is shown when received, and opens its booking', async ({ app, stack }) => {
  const {
    id: bookingId,
    travellerId,
    operatorId,
    reference,
  } = await stack.createBooking({ status: 'deposit_paid' });
  await app.signIn(travellerId);
  await expect
    .poll(async () => (await stack.getRecord('users', travellerId)).pushToken)
    .not.toBeNull();
  await stack.callAction(operatorId, 'bookings.confirm', { bookingId });
  await app.press(/^Booking confirmed/);
  await app.expectText(`Booking ${reference}`);
});

test('the bell counts notices until they are read', async ({ app, stack }) => {
  await app.signIn((await stack.createBooking({ status: 'confirmed' })).travellerId);
  await app.press('Notices, 2 new');
  await app.press('Mark all as read');
  await app.press('Back');
  await expect(app.findControl('Notices')).toBeVisible();
});

test('a return address that claims success for an unpaid booking changes nothing', async ({
  stack,
}) => {
  const booking = await stack.createBooking();
  const payment = await stack.startPayment(booking);
  await fetch(
    `${stack.urls.functions}/wallet/return/${payment.id}?status=Completed&amount=${payment.amountPaisa}`,
  );
  expect(await stack.getRecord('bookings', booking.id)).toMatchObject({
    status: 'pending_payment',
    paidPaisa: 0,
  });
});

test('a private file is not served without a signature', async ({ stack }) => {
  const { docUrls } = await stack.submitVerification(await stack.createAccount());
  expect((await fetch(`${stack.urls.functions}/files/${docUrls[0]}`)).status).toBe(404);
});
