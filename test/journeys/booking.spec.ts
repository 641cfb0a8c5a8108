import { addCalendarDays, formatDateWithWeekday } from '@goreto/core';
import { expect, test } from '../support/fixtures';

async function openBookingForm(app, stack, departureOptions) {
  const departure = await stack.createDeparture(departureOptions);
  await app.signIn(await stack.createAccount(), `listings/${departure.listingId}`);
  await app.press(new RegExp(`^${formatDateWithWeekday(departure.startDate)}`));
  await app.press('Travellers: add one');
  return departure;
}

test('acceptance 3: two travellers at NPR 50,000 pay a deposit of 20,000', async ({
  app,
  stack,
}) => {
  const { startDate } = await openBookingForm(app, stack, { daysAhead: 30 });
  await app.expectFact('Total', 'NPR 100,000');
  await app.expectFact('Deposit now (20%)', 'NPR 20,000');
  await app.expectFact('Balance', 'NPR 80,000');
  await app.expectText(new RegExp(`^${formatDateWithWeekday(addCalendarDays(startDate, -7))}`));

  await app.press('Pay NPR 20,000 now');
  await app.payInWallet();
  await app.expectText('Deposit paid');
  await app.expectFact('Still to pay', 'NPR 80,000');
});

test('acceptance 4: five days out, the deposit is the total', async ({ app, stack }) => {
  await openBookingForm(app, stack, { daysAhead: 5 });
  await app.expectFact('Deposit now (100%)', 'NPR 100,000');
  await app.expectFact('Balance', 'NPR 0');

  await app.press('Pay NPR 100,000 now');
  await app.payInWallet();
  await app.expectText('Paid in full');
});

test('the traveller pays the balance after the operator confirms', async ({
  app,
  openApp,
  stack,
}) => {
  const booking = await stack.createBooking({ status: 'deposit_paid' });
  await app.signIn(booking.travellerId);
  await app.press('Trips', 'tab');
  await app.press(/Everest Base Camp Trek/);

  const operatorApp = await openApp();
  await operatorApp.signIn(booking.operatorId, 'operator/bookings');
  await operatorApp.press(/Everest Base Camp Trek/);
  await operatorApp.press('Confirm booking');

  await app.press('Pay balance');
  await app.payInWallet();
  await app.expectText('Fully paid');
});

test('a declined booking shows the reason and the refund', async ({ app, stack }) => {
  const booking = await stack.createBooking({ status: 'deposit_paid' });
  await app.signIn(booking.operatorId, `bookings/${booking.id}`);
  await app.press('Decline');
  await app.fillField('Reason', 'The guide is ill.');
  await app.press('Decline and refund');
  await app.expectText('Declined by the operator');
  await app.expectText('The guide is ill.');
  await app.expectFact('Refund', 'NPR 20,000');
});

for (const [field, text, expectedMessage] of [
  ['Travellers', '21', 'A booking is for 1 to 20 people.'],
  ['Travellers', '11', 'Only 10 places are left on this date.'],
  ['Contact phone', '98412', /Enter a full phone number/],
]) {
  test(`${field} "${text}" is refused, with the form kept and nothing written`, async ({
    app,
    stack,
  }) => {
    const departure = await openBookingForm(app, stack);
    await app.expectText('Total');
    await app.fillField(field, text);
    await app.press(/^(Pay NPR|Continue to payment)/);

    await app.expectText(expectedMessage);
    await expect(app.findControl(field, 'textbox')).toHaveValue(text);
    expect(await stack.listRecords('bookings', { departureId: departure.id })).toEqual([]);
  });
}

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a phone in ${timezoneId} shows Nepal's dates`, async ({ openApp, stack }) => {
    const booking = await stack.createBooking({ status: 'deposit_paid' });
    const app = await openApp({ timezoneId });
    await app.signIn(booking.travellerId, `bookings/${booking.id}`);
    await app.expectText(new RegExp(`^${formatDateWithWeekday(booking.startDate)}`));
    await app.expectText(new RegExp(`^${formatDateWithWeekday(booking.balanceDueDate)}`));
  });
}

test('a restart with no network shows the saved Home and a banner', async ({ app, stack }) => {
  await stack.createListing({ title: 'Saved Trek' });
  await app.signIn(await stack.createAccount());
  await app.expectText('Saved Trek');
  await app.blockBackend();
  await app.page.reload();
  await app.expectText('You’re offline');
  await app.expectText('Saved Trek');
});
