import { addCalendarDays, toNepalDate } from '@goreto/core';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { test as baseTest } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { emulateFontScale } from './emulateFontScale';

/** The same tour runs in each project's language and text size. */
const test = baseTest.extend({
  fontScale: [1, { option: true }],
  app: async ({ app, fontScale }, provide) => {
    if (fontScale !== 1) await emulateFontScale(app.page, fontScale);
    await provide(app);
  },
  texts: ({ locale }, provide) =>
    provide(
      requireTypeScript(`../../apps/mobile/src/locales/${locale.slice(0, 2)}`, import.meta.url)
        .catalogue,
    ),
});

test.beforeAll(({ stack }) => stack.resetData('sample'));

// After a lost session every path shows Sign-in, which would pass the checks in place of its screen.
test.afterEach(({ app, texts }) => app.expectNoText(texts.account.google));

/** Navigates within the running app, which is faster than loading it again. */
async function capturePath(app, name, path) {
  await app.page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
  await captureScreen(app, name);
}

async function findBookingId(stack, status) {
  return (await stack.listRecords('bookings', { travellerId: 'asha', status }))[0].id;
}

test('signing in', async ({ app, stack, texts: { account } }) => {
  await app.openPath('');
  await captureScreen(app, 'sign-in');
  await app.fillField(account.mobileNumber, '9841112222');
  await app.press(account.sendCode);
  await captureScreen(app, 'sign-in-code', account.codeTitle);
  await app.fillField(account.code, await stack.readSignInCode('+9779841112222'));
  await app.press(account.verify);
  await captureScreen(app, 'sign-in-profile', account.welcome);
});

test('finding a trip', async ({ app, texts }) => {
  await app.signIn('asha');
  await app.expectText(texts.home.regions);
  await captureScreen(app, 'home');
  await app.press(texts.navigation.openMenu);
  await captureScreen(app, 'drawer');
  await capturePath(app, 'explore', 'explore');
  await capturePath(app, 'search', 'search');
  await app.press(texts.search.examples.trek);
  await captureScreen(app, 'results');
  await capturePath(app, 'results-empty', 'results?text=everest trek under 5000');
  await app.openPath('listings/phewa-lakefront-hotel');
  await captureScreen(app, 'listing-calendar', texts.departures.checkInDates);
  for (const listingId of [
    'poon-hill-sunrise-trek',
    'langtang-valley-trek',
    'annapurna-base-camp-trek',
    'everest-base-camp-trek',
  ]) {
    await app.openPath(`listings/${listingId}`);
    await app.press(texts.compare.add);
    await app.press(
      new RegExp(texts.wishlist.add.replace('{{title}}', listingId.replaceAll('-', ' ')), 'i'),
    );
  }
  await captureScreen(app, 'listing');
  await captureScreen(app, 'listing-weather', texts.departures.title);
  await captureScreen(app, 'listing-route', texts.listings.route);
  await captureScreen(app, 'listing-ascent', texts.ascent.title);
  await captureScreen(app, 'listing-reviews', texts.reviews.title);
  await app.press(texts.alerts.set);
  await app.fillField(texts.alerts.targetLabel, '70k');
  await captureScreen(app, 'price-alert-sheet');
  await app.press(texts.alerts.save);
  await app.press(texts.alerts.saved);
  for (const path of ['compare', 'wishlist', 'price-alerts']) await capturePath(app, path, path);
  await capturePath(app, 'reviews', 'listings/everest-base-camp-trek/reviews');
  await app.blockBackend();
  // The dev server's fonts stand in for the phone's own, which need no network.
  await app.page.route('**/fonts/**', (route) => route.continue());
  await app.openPath('home');
  await captureScreen(app, 'home-offline', texts.common.offlineTitle);
  await captureScreen(app, 'home-offline-listings', texts.home.regions);
  await app.openPath('listings/rara-lake-trek');
  await captureScreen(app, 'listing-offline', texts.common.offlineTitle);
});

test('bookings', async ({ app, stack, texts }) => {
  const startDate = addCalendarDays(toNepalDate(stack.context.clock.now()), 30);
  await app.signIn('asha');
  await capturePath(
    app,
    'booking-form',
    `listings/everest-base-camp-trek/book?departureId=everest-base-camp-trek_${startDate}`,
  );
  for (const path of ['trips', 'notices']) await capturePath(app, path, path);
  for (const status of ['pending_payment', 'confirmed', 'cancelled']) {
    await capturePath(app, `booking-${status}`, `bookings/${await findBookingId(stack, status)}`);
  }
  await capturePath(
    app,
    'write-review',
    `bookings/${await findBookingId(stack, 'completed')}/review`,
  );
  await capturePath(app, 'guests', `bookings/${await findBookingId(stack, 'fully_paid')}/guests`);
  await capturePath(app, 'trip-pack', `bookings/${await findBookingId(stack, 'fully_paid')}/pack`);
  await captureScreen(app, 'trip-pack-packing', texts.tripPack.packing);
});

test('planning', async ({ app, texts }) => {
  await app.signIn('asha');
  await capturePath(app, 'assistant-start', 'plan/assistant');
  await app.press(texts.assistant.starters.budget);
  await app.expectText(texts.assistant.followUps.cheaper);
  await captureScreen(app, 'assistant');
  await capturePath(app, 'advisor', 'plan/advisor');
  await app.press(texts.advisor.submit);
  await app.expectText(texts.advisor.bestMatch);
  await captureScreen(app, 'advice');
  await capturePath(app, 'planner', 'plan/new');
  await app.press(new RegExp(`^${texts.planner.where}`));
  await app.press(texts.region.pokhara);
  await app.press(texts.planner.interests.trekking, 'checkbox');
  await app.fillField(texts.planner.budget, '45k');
  await app.press(texts.planner.submit);
  await app.press(texts.planner.save);
  await captureScreen(app, 'trip-plan');
  await capturePath(app, 'plan', 'plan');
  await capturePath(app, 'budget', 'plan/budget?listingId=upper-mustang-trek');
  await app.fillField(texts.budget.fields.gear, '8,000');
  await captureScreen(app, 'budget-breakdown', texts.budget.breakdown);
});

test('the account', async ({ app }) => {
  await app.signIn('asha');
  for (const path of [
    'rewards',
    'profile',
    'profile/deletion',
    'help',
    'help/terms',
    'help/privacy',
    'messages',
  ]) {
    await capturePath(app, path.replace('/', '-'), path);
  }
  await app.press(/Khumbu Footsteps/);
  await captureScreen(app, 'thread');
  await capturePath(app, 'operator-profile', 'operators/khumbu');
  await capturePath(app, 'verification-form', 'verification');
});

test('the operator', async ({ app, stack, texts }) => {
  await app.signIn('khumbu');
  await captureScreen(app, 'operator-home');
  await app.press(/^Langtang Comfort Trek/);
  await captureScreen(app, 'operator-departure');
  for (const page of ['listings', 'bookings', 'inbox', 'earnings', 'reviews'])
    await capturePath(app, `operator-${page}`, `operator/${page}`);
  await capturePath(
    app,
    'operator-booking',
    `bookings/${await findBookingId(stack, 'deposit_paid')}`,
  );
  await capturePath(app, 'operator-verification', 'verification');
  await capturePath(app, 'operator-add-dates', 'operator/listings/gokyo-lakes-trek/add-dates');
  await capturePath(app, 'operator-listing', 'operator/listings/gokyo-lakes-trek');
  await app.press(texts.common.edit);
  for (const [step, label] of Object.entries(texts.wizard.steps)) {
    await app.press(label, 'tab');
    await captureScreen(app, `wizard-${step}`);
  }
});

test('the admin', async ({ app, stack }) => {
  const [review] = await stack.listRecords('reviews', { listingId: 'phewa-lakefront-hotel' });
  await stack.callAction('lakeside', 'catalogue.reportReview', {
    reviewId: review.id,
    reason: 'The music was from another hotel.',
  });
  await stack.callAction('bikash', 'account.requestDeletion', {});
  await app.signIn('admin');
  for (const page of ['verification', 'reviews', 'deletions'])
    await capturePath(app, `admin-${page}`, `admin/${page}`);
  await capturePath(app, 'admin-operator', 'admin/operators/applicant');
});
