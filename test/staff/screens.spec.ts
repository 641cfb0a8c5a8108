import { saveScreenshot } from '../support/saveScreenshot';
import { test } from './fixtures';
import { seedPages } from './seedPages';

async function captureBothThemes(site, name) {
  for (const colorScheme of ['light', 'dark']) {
    await site.page.emulateMedia({ colorScheme });
    await saveScreenshot(site, `${name}-${colorScheme}`);
  }
}

test('staff site', async ({ site, stack }) => {
  await stack.resetData('sample');
  const paths = await seedPages(stack);
  await site.openPath('');
  await captureBothThemes(site, 'sign-in');
  await site.signIn(paths.operator);
  await site.press('Record a payout');
  await site.submitForm(
    { 'Amount (NPR)': '9 lakh', 'Transfer reference': 'BANK-2042' },
    'Record payout',
  );
  await site.expectText('The most that can be paid');
  await captureBothThemes(site, 'payout-form');
  await site.openPath(paths['verification-dialog']);
  await site.press('Enlarge: Registration document');
  await captureBothThemes(site, 'document');
  for (const [name, path] of Object.entries(paths)) {
    await site.openPath(path);
    await captureBothThemes(site, name);
  }
});
