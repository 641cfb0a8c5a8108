import { expect, test } from '../support/fixtures';

const WEAK_SIGNAL = {
  offline: false,
  latency: 400,
  downloadThroughput: 50_000,
  uploadThroughput: 25_000,
};

test.use({ viewport: { width: 360, height: 640 } });

/** Slows the network, and drops the reply to the first call of `action` after the server has run it. */
async function degradeNetwork({ page }, action) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', WEAK_SIGNAL);
  let hasDropped = false;
  await page.route(new RegExp(`/${action.split('.')[0]}$`), async (route) => {
    if (hasDropped || route.request().postDataJSON()?.data.action !== action)
      return route.continue();
    hasDropped = true;
    await route.fetch();
    await route.abort();
  });
}

test('a traveller whose reply is lost gets one booking', async ({ app, stack }) => {
  const { id, listingId } = await stack.createDeparture();
  await app.signIn(await stack.createAccount(), `listings/${listingId}/book?departureId=${id}`);
  await app.expectFact('Total', 'NPR 50,000');
  await degradeNetwork(app, 'bookings.create');

  await app.press('Pay NPR 10,000 now');
  await app.payInWallet();
  await app.expectText('Deposit paid');
  expect(await stack.listRecords('bookings', { listingId })).toHaveLength(1);
});

test('an operator whose reply is lost still sees the booking confirmed', async ({ app, stack }) => {
  const booking = await stack.createBooking({ status: 'deposit_paid' });
  await app.signIn(booking.operatorId, `bookings/${booking.id}`);
  await app.expectText('Deposit paid');
  await degradeNetwork(app, 'bookings.confirm');
  await app.press('Confirm booking');
  await app.expectText('Confirmed by the operator');
});
