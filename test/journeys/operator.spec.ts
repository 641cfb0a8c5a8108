import { readFile } from 'node:fs/promises';
import { addCalendarDays, getPhotoUrl, toNepalDate } from '@goreto/core';
import sharp from 'sharp';
import { renderPhoto } from '../../dev/sample/photos/renderPhoto';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ stack }) => stack.resetData('empty'));

/** Landscape pixels with a location, tagged to be shown turned upright, as a camera saves them. */
async function createCameraPhoto() {
  const { full } = await renderPhoto('peaks-upload');
  return sharp(full)
    .resize(3000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '27/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

async function chooseFile(app, subject, buffer) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press(`${subject}: Gallery`),
  ]);
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await createCameraPhoto()),
  });
}

async function fillWizardUpToPhotos(app) {
  await app.press('Add a listing');
  await app.press(/^Route or region/);
  await app.press(/^Poon Hill/);
  await app.fillField('Title', 'Poon Hill with Gita');
  await app.fillField('Description', 'Five easy days.');
  await app.press('Next: Details');
  await app.press('Next: Price');
  await app.fillField('Price per person (NPR)', 'Rs. 45,000/-');
  await app.fillField('Meeting point', 'Lakeside');
  await app.press('Next: Photos');
}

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

test('an upload that loses its connection can be retried', async ({ app }) => {
  await app.signIn('khumbu');
  await fillWizardUpToPhotos(app);
  await app.blockBackend();
  await chooseFile(app, 'Photos');
  await app.expectText(/Goreto can’t be reached/);
  await app.unblockBackend();
  await app.press('Try again');
  await app.expectText('Cover photo');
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
