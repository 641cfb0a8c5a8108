// On a weak signal the system reports no change of network, so these tests end an outage with
// `unrouteAll`, which sends the app no event.
import { expect, test } from '../support/fixtures';
import { dropNextReply } from '../support/weakNetwork';

async function restartOffline(app) {
  await app.blockBackend();
  await app.page.reload();
}

test('a failed screen loads by itself when the signal returns', async ({ app, stack }) => {
  await app.signIn(await stack.createAccount());
  await restartOffline(app);
  await app.expectText('You’re offline');
  await stack.createListing({ title: 'Published During The Outage' });
  await app.page.unrouteAll();
  await app.expectText('Published During The Outage');
});

test('a load whose requests hang can be restarted', async ({ app, stack }) => {
  const { id, title } = await stack.createListing();
  await app.page.clock.install();
  await app.signIn(await stack.createAccount());
  let isHanging = true;
  await app.page.route('**/Listen/**', (route) => isHanging || route.continue());
  await app.openPath(`listings/${id}`);
  await app.expectText('Listing');
  await app.page.clock.fastForward(15_000);
  isHanging = false;
  await app.press(/^(Refresh|Try again)$/);
  await app.expectText(title);
});

test('a dropped photo is requested again', async ({ app, stack }) => {
  await stack.createListing({ photos: ['dropped'] });
  let requestCount = 0;
  await app.page.route('**/files/dropped*', (route) => {
    requestCount += 1;
    return route.abort();
  });
  await app.signIn(await stack.createAccount());
  await expect.poll(() => requestCount).toBeGreaterThan(1);
});

test('a booking that was only seen in a list opens offline', async ({ app, stack }) => {
  const booking = await stack.createBooking({ status: 'confirmed' });
  await app.signIn(booking.travellerId);
  await app.expectText(/^Pay the balance by/);
  await restartOffline(app);
  await app.press(/^Pay the balance by/);
  await app.expectFact('Still to pay', 'NPR 80,000');
});

test('after a restart inside the wallet, the deposit is not asked for again', async ({
  app,
  stack,
}) => {
  const booking = await stack.createBooking();
  await app.signIn(booking.travellerId, `bookings/${booking.id}`);
  await app.press('Pay deposit');
  await app.page.getByTitle('Wallet').waitFor();
  await restartOffline(app);
  await app.expectText('If you paid, don’t pay again');
  await app.expectNoText('Pay deposit');

  // The wallet reports no payment, so the button returns.
  await app.page.unrouteAll();
  await app.expectText('Pay deposit');
});

test('an earlier refusal is hidden during the next payment', async ({ app, stack }) => {
  const booking = await stack.createBooking();
  await stack.finishPayment(await stack.startPayment(booking), 'fail');
  await app.signIn(booking.travellerId, `bookings/${booking.id}`);
  await app.expectText(/you weren’t charged/);
  await app.press('Pay deposit');
  await app.expectNoText(/you weren’t charged/);
});

test('a traveller whose reply is lost gets one booking', async ({ app, stack }) => {
  const { id, listingId } = await stack.createDeparture();
  await app.signIn(await stack.createAccount(), `listings/${listingId}/book?departureId=${id}`);
  await app.expectFact('Total', 'NPR 50,000');
  await dropNextReply(app.page, 'bookings.create');

  await app.press('Pay NPR 10,000 now');
  await app.payInWallet();
  await app.expectText('Deposit paid');
  expect(await stack.listRecords('bookings', { listingId })).toHaveLength(1);
});

test('an operator whose reply is lost still sees the booking confirmed', async ({ app, stack }) => {
  const booking = await stack.createBooking({ status: 'deposit_paid' });
  await app.signIn(booking.operatorId, `bookings/${booking.id}`);
  await app.expectText('Deposit paid');
  await dropNextReply(app.page, 'bookings.confirm');
  await app.press('Confirm booking');
  await app.expectText('Confirmed by the operator');
});
