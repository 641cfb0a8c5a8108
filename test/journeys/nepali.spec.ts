import { addCalendarDays, formatBikramSambat, formatDateWithWeekday } from '@goreto/core';
import { expect, test } from '../support/fixtures';

async function chooseNepaliInProfile(app, userId) {
  await app.signIn(userId);
  await app.press('Open menu');
  await app.press(/^Profile/);
  await app.press('नेपाली', 'radio');
  await app.waitForLanguageSync(userId, 'ne');
}

async function expectBothCalendars(app, date) {
  await expect(app.findText(formatBikramSambat(date, 'ne')).locator('..')).toContainText(
    formatDateWithWeekday(date, 'ne'),
  );
}

test('the switch on Sign-in translates the form and keeps the typed number', async ({ app }) => {
  await app.openPath('');
  await app.fillField('Mobile number', '9841115555');
  await app.press('नेपाली', 'radio');
  await expect(app.findControl('मोबाइल नम्बर', 'textbox')).toHaveValue('9841115555');
});

test('the language chosen in Profile lasts across a restart', async ({ app, stack }) => {
  await chooseNepaliInProfile(app, await stack.createAccount());
  await app.expectText('भाषा');
  await app.page.reload();
  await app.expectText('भाषा');
});

test('a phone set to Nepali books and pays in Nepali, with both calendars', async ({
  openApp,
  stack,
}) => {
  const { listingId, startDate } = await stack.createDeparture({ daysAhead: 30 });
  const travellerId = await stack.createAccount();
  const app = await openApp({ locale: 'ne-NP' });
  await app.signIn(travellerId, `listings/${listingId}`);
  await expectBothCalendars(app, startDate);

  await app.press(new RegExp(`^${formatDateWithWeekday(startDate, 'ne')}`));
  await app.press('यात्री: एक थप्नुहोस्');
  await app.expectFact('अहिले बैना (20%)', 'NPR 20,000');
  await app.expectFact('बाँकी रकम', 'NPR 80,000');
  await expectBothCalendars(app, addCalendarDays(startDate, -7));
  await app.press('अहिले NPR 20,000 तिर्नुहोस्');
  await app.payInWallet();
  await app.expectFact('तिर्न बाँकी', 'NPR 80,000');

  const [booking] = await stack.listRecords('bookings', { travellerId });
  await stack.callAction(booking.operatorId, 'bookings.confirm', { bookingId: booking.id });
  await app.press('बाँकी रकम तिर्नुहोस्');
  await app.payInWallet();
  await app.expectText(/अब केही तिर्नुपर्दैन।$/);
});

test('a push arrives in the language chosen in Profile', async ({ app, stack }) => {
  const booking = await stack.createBooking({ status: 'deposit_paid' });
  await chooseNepaliInProfile(app, booking.travellerId);
  await expect
    .poll(() => stack.getRecord('users', booking.travellerId))
    .toMatchObject({ pushToken: expect.any(String) });

  await stack.callAction(booking.operatorId, 'bookings.confirm', { bookingId: booking.id });
  await expect(app.page.getByRole('alert')).toContainText('बुकिङ पक्का भयो');
});

test('a notice from before the switch is listed in Nepali', async ({ app, stack }) => {
  const booking = await stack.createBooking({ status: 'confirmed' });
  await chooseNepaliInProfile(app, booking.travellerId);
  await app.openPath('notices');
  await app.expectText('बुकिङ पक्का भयो');
});

test('a language whose write was lost in a restart is written again', async ({
  openApp,
  stack,
}) => {
  const userId = await stack.createAccount();
  const app = await openApp({ locale: 'ne-NP' });
  await app.page.route('**/Write/**', (route) => route.abort());
  await app.signIn(userId);
  await app.page.waitForFunction(() =>
    JSON.parse(localStorage['file:device.durable.user.json']).text.includes('"language":"ne"'),
  );
  await app.page.reload();
  await app.page.unrouteAll();
  await app.waitForLanguageSync(userId, 'ne');
});

test('the assistant is asked to answer in Nepali', async ({ openApp, stack }) => {
  const userId = await stack.createAccount();
  await stack.createListing();
  const app = await openApp({ locale: 'ne-NP' });
  await app.signIn(userId, 'plan/assistant');
  await app.waitForLanguageSync(userId, 'ne');
  await app.press('सगरमाथा आधार शिविर कहिले जाने?');
  await app.expectText(/उत्तम महिना हुन्।$/);
});
