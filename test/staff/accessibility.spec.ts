import { expectAccessible } from '../support/expectAccessible';
import { expect, test } from './fixtures';
import { seedPages } from './seedPages';

test.beforeAll(({ stack }) => stack.resetData('empty'));

async function expectAccessibleInBothThemes(page) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}

test('no page or detail dialog has a serious axe finding', async ({ site, stack }) => {
  const paths = await seedPages(stack);
  await site.signIn('audit/');
  for (const path of Object.values(paths)) {
    await site.openPath(path);
    await expectAccessibleInBothThemes(site.page);
  }
});

test('a form that shows errors has no serious axe finding', async ({ site }) => {
  await site.signIn('permits/');
  await site.press('Add permit fee');
  await site.submitForm({}, 'Save');
  await site.expectText('Please fill this in.');
  await expectAccessibleInBothThemes(site.page);
});

test('the chosen theme overrides the system’s after a reload', async ({ site }) => {
  await site.signIn('rewards/');
  await site.press('Switch between light and dark');
  await site.openPath('rewards/');
  await expect(site.page.locator('body')).toHaveCSS('background-color', 'rgb(18, 20, 20)');
});

test('on a narrow screen a page starts above the fold, with the sections in a menu', async ({
  site,
}) => {
  await site.page.setViewportSize({ width: 360, height: 640 });
  await site.signIn('');
  await site.press(/^Menu/);
  await site.press('Operators', 'link');
  await expect(site.findControl('Operators', 'heading')).toBeInViewport();
});
