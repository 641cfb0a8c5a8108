import { HOUR_MS, parseRupees } from '@goreto/core';
import { expect, test } from '../support/fixtures';

test.beforeAll(({ stack }) => stack.resetData('catalogue'));

async function searchFor(app, text) {
  await app.press('Search');
  await app.fillField('What are you looking for?', text);
  await app.page.keyboard.press('Enter');
}

test('acceptance 9: "short trek under 30000" shows the chip and only prices within it', async ({
  app,
}) => {
  await app.signIn('asha');
  await searchFor(app, 'short trek under 30000');
  await app.expectText('Up to NPR 30,000');
  await app.expectText('Mardi Himal Trek');
  const prices = await app.page
    .getByTestId('listing-card')
    .getByText(/^NPR/)
    .filter({ visible: true })
    .allTextContents();
  expect(Math.max(...prices.map(parseRupees))).toBe(2_600_000);
});

test('"7-day trek under 60,000 with tea houses" finds treks', async ({ app }) => {
  await app.signIn('asha');
  await searchFor(app, '7-day trek under 60,000 with tea houses');
  await app.expectText('Tea houses');
  await app.expectText('Langtang Comfort Trek');
});

test('the model supplies a chip that the grammar cannot', async ({ app }) => {
  await app.signIn('asha');
  await searchFor(app, 'trek to the tallest mountain');
  await expect(app.findControl('Everest')).toBeVisible();
});

test('with no match, the chip to loosen is offered', async ({ app }) => {
  await app.signIn('asha');
  await searchFor(app, 'EBC under 5000');
  await app.press('Search without “Up to NPR 5,000”');
  await app.expectText('Everest on a Budget');
});

test('an edited chip changes the results', async ({ app }) => {
  await app.signIn('asha', 'results?text=EBC under 5000');
  await app.press('Up to NPR 5,000');
  await app.fillField('Highest price per person (NPR)', '60k');
  await app.press('Apply');
  await app.expectText('Everest on a Budget');
  await app.expectNoText('Everest Base Camp Trek');
});

test('a search with no network shows saved results and the banner', async ({ app }) => {
  await app.signIn('asha');
  await app.expectText('New on Goreto');
  await app.blockBackend();
  await app.page.reload();
  await searchFor(app, 'hotel in Pokhara');
  await app.expectText('Showing a saved copy.');
  await app.expectText('Phewa Lakefront Hotel');
});

test('acceptance 7: a viewed forecast shows offline with its "as of" time', async ({
  app,
  stack,
}) => {
  await app.signIn('asha', 'listings/everest-base-camp-trek');
  const asOfText = await app.findText(/^Sample forecast, as of/).textContent();
  await stack.standIns.clock.advance(4 * HOUR_MS);
  await app.blockBackend();
  await app.page.reload();
  await app.expectText('You’re offline');
  await app.expectText(asOfText);
});

test('with no saved forecast and no server, the strip says so', async ({ app }) => {
  await app.page.route('**/planning', (route) => route.abort());
  await app.signIn('asha', 'listings/gokyo-lakes-trek');
  await app.expectText('Forecast unavailable');
});

test('acceptance 8: a price cut to 44,000 pushes the alert for 45,000 and makes it inactive', async ({
  app,
  openApp,
}) => {
  await app.signIn('asha', 'listings/manaslu-circuit-trek');
  await app.press('Set price alert');
  await app.fillField('Target price per person (NPR)', '45,000');
  await app.press('Save alert');
  await app.expectText('Price alert saved.');
  await app.openPath('price-alerts');

  const operatorApp = await openApp();
  await operatorApp.signIn('laligurans', 'operator/listings/manaslu-circuit-trek');
  await operatorApp.press('Edit');
  await operatorApp.press('Price', 'tab');
  await operatorApp.fillField('Price per person (NPR)', '44000');
  await operatorApp.press('Review', 'tab');
  await operatorApp.press('Save listing');

  await app.expectText(/Manaslu Circuit Trek is now NPR\s44,000/);
  await app.expectText('Inactive: target reached');
});

test('a heart tapped offline survives a restart and reaches the server', async ({ app, stack }) => {
  await app.signIn('bikash');
  await app.expectText('New on Goreto');
  await app.blockBackend();
  await app.press('Add Phewa Lakefront Hotel to wishlist');
  await app.openPath('wishlist');
  await expect(app.findControl('Remove Phewa Lakefront Hotel')).toBeVisible();
  await app.unblockBackend();
  await expect.poll(() => stack.listRecords('wishlistItems', { userId: 'bikash' })).toHaveLength(1);
});

test('a withdrawn listing in the wishlist says so', async ({ app, stack }) => {
  const { id: listingId, operatorId } = await stack.createListing({ title: 'Short-lived Trek' });
  await app.signIn('asha');
  await app.press('Add Short-lived Trek to wishlist');
  await stack.callAction(operatorId, 'catalogue.setListingStatus', {
    listingId,
    status: 'archived',
  });
  await app.openPath('wishlist');
  await app.expectText('This listing has been withdrawn');
});

test('Compare marks the best of four treks and refuses a fifth', async ({ app }) => {
  await app.signIn('asha');
  for (const name of ['mardi-himal', 'gokyo-lakes', 'rara-lake', 'upper-mustang', 'tilicho-lake']) {
    await app.openPath(`listings/${name}-trek`);
    await app.press('Add to compare');
  }
  await app.expectText(/You can compare up to 4 treks/);
  await app.openPath('compare');
  await expect(
    app.page.getByLabel('Mardi Himal Trek · NPR 15,500 · best in this row'),
  ).toBeVisible();
});

test('Home does not page through the catalogue while a linked page covers it', async ({ app }) => {
  await app.signIn('bikash', 'listings/everest-base-camp-trek');
  await app.expectText(/Sample forecast/);
  const hiddenCards = app.page.getByTestId('listing-card').filter({ visible: false });
  // One page of 12, and the recently viewed trek.
  expect(await hiddenCards.count()).toBeLessThanOrEqual(13);
});
