import { expect, test as baseTest } from '../support/fixtures';

/** Drives one page of the staff site. The last match is the one in the topmost dialog. */
function createDriver(page, stack) {
  const findControl = (name, role = 'button') => page.getByRole(role, { name, exact: true }).last();
  const findRow = (text) => page.getByRole('row').filter({ hasText: text });
  return {
    page,
    findControl,
    findRow,
    press: (name, role) => findControl(name, role).click(),
    fillField: (label, text) => page.getByLabel(label, { exact: true }).fill(text),
    openRow: (text) => findRow(text).getByRole('button').click(),
    expectText: (text) => expect(page.getByText(text).last()).toBeVisible(),
    expectFact: (label, value) =>
      expect(page.locator(`dt:text-is("${label}") + dd`)).toHaveText(value),

    async openPath(path) {
      await page.goto(`${stack.urls.staff}/${path}`);
      await this.waitForContent();
    },

    async waitForContent() {
      await page.locator('h1').waitFor();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
    },

    async signIn(path, userId = 'admin') {
      await page.goto(await stack.createLoginUrl(`${stack.urls.staff}/${path}`, userId));
      await this.waitForContent();
    },

    async submitForm(valuesByLabel, submitLabel) {
      for (const [label, text] of Object.entries(valuesByLabel)) await this.fillField(label, text);
      await page.locator('form').getByRole('button', { name: submitLabel, exact: true }).click();
    },

    async submitSearch(text) {
      await page.getByRole('searchbox').fill(text);
      await page.keyboard.press('Enter');
      await page.waitForURL((url) => url.searchParams.get('q') === text.trim());
    },
  };
}

export const test = baseTest.extend({
  /** Opens the site in another browser. */
  openSite: ({ openApp, stack }, provide) =>
    provide(async () => createDriver((await openApp()).page, stack)),
  site: async ({ openSite }, provide) => provide(await openSite()),
});

export { expect };
