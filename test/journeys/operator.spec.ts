import { readFile } from 'node:fs/promises';
import { addCalendarDays, getPhotoUrl, toNepalDate } from '@goreto/core';
import sharp from 'sharp';
import { expect, test } from '../support/fixtures';
import { chooseFile, fillWizardUpToPhotos } from './operatorSteps';

test.beforeEach(({ stack }) => stack.resetData('empty'));

async function applyForVerification(app) {
  await app.press('Open menu');
  await app.press(/^List your business/);
  await app.fillField('Business name', 'Gita Treks');
  await app.fillField('Registration number', '2617/075');
  await app.press('Next: Payout');
  await app.fillField('Payout account', 'Sample Bank 123');
  await app.press('Next: Documents');
  for (const subject of ['Identity document', 'Registration document']) {
    await chooseFile(app, subject);
    await expect(app.findControl(`Enlarge ${subject}`)).toBeVisible();
  }
  await app.press('Submit for review');
  await app.expectText('In review');
}

test('a business goes from applying to refunding a cancelled departure', async ({
  app,
  openApp,
  stack,
}) => {
  const [adminApp, travellerApp] = [await openApp(), await openApp()];
  await app.signIn('bikash');
  await adminApp.signIn('admin');

  await test.step('apply and be rejected', async () => {
    await applyForVerification(app);
    await adminApp.press(/^Gita Treks/);
    await adminApp.press('Reject');
    await adminApp.fillField('Reason', 'The number does not match.');
    await adminApp.press('Reject details');
    await app.expectText('The number does not match.');
  });

  await test.step('resubmit and be approved', async () => {
    await app.press('Correct and resubmit');
    await app.fillField('Registration number', '2618/075');
    await app.press('Next: Payout');
    await app.press('Next: Documents');
    await app.press('Submit for review');
    await adminApp.press(/^Gita Treks/);
    await adminApp.expectText('2618/075');
    await adminApp.press('Approve');
    await app.expectText('Verified');
    await app.press('Back');
  });

  await test.step('publish a trek with a photo and a departure', async () => {
    await fillWizardUpToPhotos(app);
    await chooseFile(app, 'Photos');
    await app.expectText('Cover photo');
    await app.press('Next: Review');
    await app.press('Save listing');
    await app.press('Publish');
    await app.expectText('Live');
    await app.press('Add dates');
    await app.pickDate('Date', addCalendarDays(toNepalDate(stack.context.clock.now()), 30));
    await app.press('Save dates');
  });

  await test.step('receive a booking', async () => {
    await travellerApp.signIn('asha');
    await travellerApp.press(/^Poon Hill with Gita/);
    await travellerApp.press(/10 seats left/);
    await travellerApp.press('Pay NPR 9,000 now');
    await travellerApp.payInWallet();
    await travellerApp.expectText('Deposit paid');
  });

  await app.press(/1 of 10 booked/);
  await app.press('Cancel this date');
  await app.fillField('Reason', 'A landslide closed the road.');
  await app.press('Cancel and refund');
  await travellerApp.expectFact('Refund', 'NPR 9,000');
});

test('acceptance 2: a pending operator cannot publish', async ({ app, stack }) => {
  await stack.submitVerification('bikash');
  await stack.createListing({ operatorId: 'bikash', status: 'draft' });
  await app.signIn('bikash');
  await app.press('Listings', 'tab');
  await app.press(/^Everest Base Camp Trek/);
  await app.press('Publish');
  await app.expectText(/verification required/);
});

test('a photo is stored upright and without its location', async ({ app, stack }) => {
  await app.signIn('khumbu');
  await fillWizardUpToPhotos(app);
  await chooseFile(app, 'Photos');
  await app.press('Next: Review');
  await app.press('Save listing');
  await app.expectText('Manage listing');

  const [{ photos }] = await stack.listRecords('listings');
  const response = await fetch(getPhotoUrl(stack.urls.functions, photos[0], 'full'));
  const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ isPortrait: height > width, height, exif }).toEqual({
    isPortrait: true,
    height: 1280,
    exif: undefined,
  });
});

test('a file that is no photo is named as the cause', async ({ app }) => {
  await app.signIn('khumbu');
  await fillWizardUpToPhotos(app);
  await chooseFile(app, 'Photos', Buffer.from('not a picture'));
  await app.expectText(/That file isn’t a photo/);
});

test('an upload that loses its connection resumes on reconnection', async ({ app }) => {
  await app.signIn('khumbu');
  await fillWizardUpToPhotos(app);
  await app.blockBackend();
  await chooseFile(app, 'Photos');
  await app.expectText(/Goreto can’t be reached/);
  await app.unblockBackend();
  await app.expectText('Cover photo');
});

test('an interrupted upload resumes when its draft is opened', async ({ app, stack }) => {
  await app.signIn('khumbu');
  await fillWizardUpToPhotos(app);
  await app.page.route(`${stack.urls.functions}/catalogue`, (route) => route.abort());
  await chooseFile(app, 'Photos');
  await app.expectText(/^Uploading/);
  await app.press('Back');
  await app.page.unrouteAll();
  await app.press('Listings', 'tab');
  await app.press(/^Poon Hill with Gita/);
  await app.press('Photos', 'tab');
  await app.expectText('Cover photo');
});

test('a changed price reaches an unfinished edit of the listing', async ({ app, stack }) => {
  const { id, operatorId } = await stack.createListing({ status: 'draft', photos: [] });
  await app.signIn(operatorId, `operator/listings/${id}`);
  await app.press('Edit');
  await app.fillField('Title', 'A new title');
  await app.press('Back');
  await app.press('Change price');
  await app.fillField('Price per person (NPR)', '44000');
  await app.press('Save price');
  await app.press('Edit');
  await app.press('Price', 'tab');
  await app.expectText('Travellers pay exactly NPR 44,000 each.');
});

test('a new homestay has an evening check-in time', async ({ app }) => {
  await app.signIn('khumbu');
  await fillWizardUpToPhotos(app);
  await app.press('Basics', 'tab');
  await app.press('Homestay', 'radio');
  await app.press('Price', 'tab');
  await app.expectText('8:00 pm');
});

test('a statement that cannot be refreshed is marked as a saved copy', async ({ app, stack }) => {
  await app.signIn('khumbu');
  await app.expectText('NPR 0');
  await app.page.route(`${stack.urls.functions}/account`, (route) => route.abort());
  await app.press('Earnings');
  await app.expectText('You’re offline');
});

test('a date cannot be cancelled while its refund is unknown', async ({ app, stack }) => {
  const { operatorId, departureId } = await stack.createBooking({ status: 'confirmed' });
  await app.signIn(operatorId);
  await app.expectText('2 of 10 booked');
  await app.blockBackend();
  await app.openPath(`operator/departures/${departureId}`);
  await expect(app.findControl('Cancel this date')).toBeDisabled();
});

test('an unfinished listing survives a restart', async ({ app }) => {
  await app.signIn('khumbu');
  await fillWizardUpToPhotos(app);
  await app.openPath('operator/listings');
  await app.press(/^Poon Hill with Gita/);
  await app.press('Review', 'tab');
  await app.expectText('NPR 45,000');
  await app.expectText('Ghorepani');
});

test('a guest named =1+1 and a +977 phone stay text in the CSV', async ({ app, stack }) => {
  const booking = await stack.createBooking({ status: 'confirmed', travellers: 1 });
  await app.signIn(booking.travellerId, `bookings/${booking.id}`);
  await app.press('Add names');
  await app.fillField('Full name', '=1+1');
  await app.fillField('Nationality', 'नेपाली');
  await app.press('Save');
  await app.expectText('=1+1 · नेपाली');

  await app.signIn(booking.operatorId);
  await app.press(/1 of 10 booked/);
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Share CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    `"'=1+1","नेपाली","${booking.reference}","Test Traveller","'+9779841234567"`,
  );
});

test('a repeated registration number is flagged to the admin', async ({ app, stack }) => {
  await stack.submitVerification('asha', {
    businessName: 'First Treks',
    registrationNo: '2617/075',
  });
  await stack.submitVerification('bikash', { registrationNo: '२६१७-०७५' });
  await app.signIn('admin', 'admin/operators/bikash');
  await app.expectText('This registration number is also used by First Treks.');
});

test('details sent during a review must be shown before a decision', async ({ app, stack }) => {
  await stack.submitVerification('bikash', { payoutAccount: 'First account' });
  await app.signIn('admin', 'admin/operators/bikash');
  await app.expectText('First account');
  await stack.submitVerification('bikash', { payoutAccount: 'Second account' });
  await expect(app.findControl('Approve')).toBeHidden();
  await app.press('Show the new details');
  await app.expectText('Second account');
  await expect(app.findControl('Approve')).toBeVisible();
});

test('a review shows the decision of another admin', async ({ app, stack }) => {
  const { submission } = await stack.submitVerification('bikash');
  await app.signIn('admin', 'admin/operators/bikash');
  await app.expectText('In review');
  await stack.callAction(await stack.createAccount({ role: 'admin' }), 'staff.approveSubmission', {
    operatorId: 'bikash',
    submissionId: submission.id,
  });
  await app.expectText('Verified');
  await expect(app.findControl('Approve')).toBeHidden();
});

test('a document whose download fails can be loaded again', async ({ app, stack }) => {
  await stack.submitVerification('bikash');
  await app.page.route(`${stack.urls.functions}/files/**`, (route) => route.abort());
  await app.signIn('admin', 'admin/operators/bikash');
  const retryButton = app.findControl('Identity document: Try again');
  await expect(retryButton).toBeVisible();
  await app.page.unrouteAll();
  await retryButton.click();
  await expect(app.findControl('Identity document', 'img')).not.toHaveJSProperty('naturalWidth', 0);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`the day picked on a phone in ${timezoneId} is the day stored`, async ({
    openApp,
    stack,
  }) => {
    const listing = await stack.createListing();
    const startDate = addCalendarDays(toNepalDate(stack.context.clock.now()), 20);
    const app = await openApp({ timezoneId });
    await app.signIn(listing.operatorId, `operator/listings/${listing.id}/add-dates`);
    await app.pickDate('Date', startDate);
    await app.press('Save dates');
    await app.expectText('1 date added.');
    expect(await stack.listRecords('departures')).toMatchObject([{ startDate }]);
  });
}
