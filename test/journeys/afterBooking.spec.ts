import { expect, test } from '../support/fixtures';

test.beforeAll(({ stack }) => stack.resetData('empty'));

async function createPaidBooking(stack, options) {
  return stack.createBooking({
    departure: await stack.createDeparture({ daysAhead: 2 }),
    status: 'fully_paid',
    ...options,
  });
}

function completeBooking(stack, booking) {
  return stack.standIns.clock.advance(booking.deadlineAt - stack.context.clock.now());
}

test('acceptance 6: Write review is unavailable until the booking is completed', async ({
  app,
  stack,
}) => {
  const booking = await createPaidBooking(stack, { status: 'deposit_paid' });
  await app.signIn(booking.travellerId, `bookings/${booking.id}`);
  await expect(app.findControl('Write review')).toBeDisabled();

  await completeBooking(
    stack,
    await stack.callAction(booking.operatorId, 'bookings.confirm', { bookingId: booking.id }),
  );
  await app.press('Write review');
  await app.press('4 stars', 'radio');
  await app.fillField('Your review', 'Cold and wonderful.');
  await app.press('Post review');
  await expect(app.findControl('Edit review')).toBeVisible();
  await app.openPath(`listings/${booking.listingId}`);
  await app.expectText('Cold and wonderful.');
});

test("acceptance 10: a friend's first completed booking shows +500 in the referrer's ledger", async ({
  app,
  openApp,
  stack,
}) => {
  const friendApp = await openApp();
  await friendApp.openPath('');
  await friendApp.press('Sign in with Google');
  await friendApp.press('zoe@example.com');
  await friendApp.fillField('Referral code (optional)', 'asha2222');
  await friendApp.press('Start exploring');
  await friendApp.expectText('Namaste, Zoë');

  const [friend] = await stack.listRecords('users', { referredBy: 'asha' });
  await completeBooking(stack, await createPaidBooking(stack, { travellerId: friend.id }));
  await app.signIn('asha', 'rewards');
  await app.expectFact('Referral', '+500');
});

test('a redeemed reward comes off the next booking', async ({ app, stack }) => {
  const booking = await createPaidBooking(stack);
  await completeBooking(stack, booking);
  await stack.callAction('admin', 'staff.saveReward', {
    rewardId: 'lodge',
    title: 'Lodge night',
    costPoints: '900',
    discount: '1000',
  });
  await app.signIn(booking.travellerId, 'rewards');
  await app.press('Redeem: Lodge night');
  await app.press('Redeem');
  await app.expectText('100 points');

  const { id, listingId } = await stack.createDeparture();
  await app.openPath(`listings/${listingId}/book?departureId=${id}`);
  await app.press('Pay NPR 9,800 now');
  await app.payInWallet();
  await app.expectFact('Total', 'NPR 49,000');
});

test('the referral code is shared as a QR picture', async ({ app }) => {
  await app.signIn('asha', 'rewards');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Share QR')]);
  expect(download.suggestedFilename()).toBe('Goreto-ASHA2222.png');
});

test('a traveller on the trail reports a problem', async ({ app, stack }) => {
  const booking = await createPaidBooking(stack);
  await completeBooking(stack, booking);
  await app.signIn(booking.travellerId, 'trips');
  await app.press(/On the trail/);
  await app.press('Report a problem');
  await app.fillField('What went wrong?', 'There was no porter.');
  await app.press('Send report');
  await app.expectText('Goreto is looking into this report');
});

test('the whole trip pack opens after a restart with no network', async ({ app, stack }) => {
  const booking = await stack.createBooking({ status: 'confirmed' });
  await app.signIn(booking.travellerId);
  await app.page.waitForFunction(
    (userId) => localStorage[`file:${userId}.durable.tripPacks.json`]?.includes('Sample forecast'),
    booking.travellerId,
  );
  await app.blockBackend();
  await app.page.reload();
  await app.press(/^Trip pack:/);

  for (const text of [
    booking.reference,
    'Gorak Shep',
    /as of/,
    'Licensed guide',
    /Thamel/,
    'Call Test Treks',
    'Call Tourist Police',
    /HACE/,
    'Four-season sleeping bag',
  ]) {
    await app.expectText(text);
  }
});

test('a waitlisted traveller is told after a cancellation', async ({ app, stack }) => {
  const booking = await stack.createBooking({
    departure: await stack.createDeparture({ capacity: 2 }),
  });
  await app.signIn(await stack.createAccount(), `listings/${booking.listingId}`);
  await app.press(/Full$/);
  await app.press('Join waitlist');
  await app.expectText('You’re on the waitlist');
  await app.press('Back');

  await stack.callAction(booking.travellerId, 'bookings.cancel', {
    bookingId: booking.id,
    expectedRefundPaisa: 0,
    expectedKeptPaisa: 0,
  });
  await app.press(/^Places have come free/);
  await expect(app.findControl('Pay NPR 10,000 now')).toBeVisible();
});

test('a profile change is stored in its clean form', async ({ app, stack }) => {
  await app.signIn('asha', 'profile');
  await app.fillField('Full name', '  Asha   Gurung ');
  await app.fillField('Contact phone', '९८४१२३४५६७');
  await app.press('Save');
  await app.press('Messages', 'switch');
  await expect
    .poll(() => stack.getRecord('users', 'asha'))
    .toMatchObject({
      name: 'Asha Gurung',
      phone: '+9779841234567',
      notifications: { messages: false },
    });
});

test('an admin completes a deletion request, which signs the user out', async ({
  app,
  openApp,
}) => {
  await app.signIn('bikash', 'profile/deletion');
  await app.press('Request data deletion');
  await app.press('Yes, delete my data');
  const adminApp = await openApp();
  await adminApp.signIn('admin');
  await adminApp.press('Deletions, 1 new', 'tab');
  await adminApp.press('Mark done');
  await adminApp.press('Erase now');
  await app.expectText('Sign in with Google');
});
