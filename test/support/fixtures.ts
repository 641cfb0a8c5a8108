import { test as baseTest, expect } from '@playwright/test';
import { connectToStack } from './connectToStack';
import { trackListeners } from './trackListeners';

function announceConnectivity(isOnline) {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
  dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}

/** Drives one page of the app. Screens under the top one stay in the DOM, so only visible matches count. */
function createDriver(page, stack) {
  const { urls } = stack;
  const findText = (text) =>
    page.getByText(text, { exact: true }).filter({ visible: true }).first();
  const findControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  return {
    page,
    findText,
    findControl,
    press: (name, role) => findControl(name, role).click(),
    fillField: (name, text) => findControl(name, 'textbox').fill(text),
    expectText: (text) => expect(findText(text)).toBeVisible(),
    expectNoText: (text) => expect(findText(text)).toBeHidden(),
    /** Checks the value in the row that has `label`. */
    expectFact: (label, value) =>
      expect(findText(label).locator('..')).toHaveText(`${label}${value}`),
    openPath: (path) => page.goto(`${urls.app}/${path}`),

    /** Waits until the app has written `language` to the user's record. */
    waitForLanguageSync: (userId, language) =>
      expect.poll(() => stack.getRecord('users', userId)).toMatchObject({ language }),

    async signIn(userId, path = '') {
      await page.goto(await stack.createLoginUrl(`${urls.app}/${path}`, userId));
      await expect(page.getByRole('tab', { includeHidden: true }).first()).toBeAttached();
    },

    async pickDate(label, date) {
      await this.press(new RegExp(`^${label} `));
      await page.locator('dialog input').fill(date);
      await this.press('Done');
    },

    async payInWallet(choice = 'Pay now') {
      await page.frameLocator('iframe[title=Wallet]').getByRole('button', { name: choice }).click();
      await expect(page.locator('iframe[title=Wallet]')).toBeHidden();
    },

    /** Cuts the backend off and leaves the app's own files reachable, as they are on a phone. */
    blockBackend: () =>
      page.route(
        (url) => !url.href.startsWith(urls.app),
        (route) => route.abort(),
      ),

    /** Signals a reconnection with events, because `setOffline` would also cut the app's own files. */
    async unblockBackend() {
      await page.evaluate(announceConnectivity, false);
      await page.unrouteAll();
      await page.evaluate(announceConnectivity, true);
    },
  };
}

export const test = baseTest.extend({
  // Playwright requires the first parameter to be a destructuring pattern.
  stack: [({ browserName: _ }, provide) => provide(connectToStack()), { scope: 'worker' }],

  /** Opens the app on another phone. Fails the test on any uncaught error in a page. */
  openApp: async ({ browser, stack }, provide) => {
    const pages = [];
    const pageErrors = [];
    const listenerRemovers = [];
    await provide(async (contextOptions) => {
      const page = await browser.newPage(contextOptions);
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      pages.push(page);
      listenerRemovers.push(trackListeners(page));
      return createDriver(page, stack);
    });
    await stack.standIns.wallet.setBehaviour({ paymentMode: 'complete', refundMode: 'complete' });
    await Promise.all(pages.map((page) => page.close()));
    await Promise.all(listenerRemovers.map((removeListeners) => removeListeners()));
    expect(pageErrors).toEqual([]);
  },

  app: async ({ openApp }, provide) => provide(await openApp()),
});

export { expect };
