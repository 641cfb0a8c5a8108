import { expectAccessible } from '../support/expectAccessible';
import { expect } from '../support/fixtures';
import { saveScreenshot } from '../support/saveScreenshot';
import { findLayoutProblems } from './findLayoutProblems';

/** Saves a picture and checks accessibility. The checks are soft, so one run lists every finding. */
export async function captureScreen(app, name, anchorText) {
  await saveScreenshot(app, name, anchorText);
  await expect.soft(expectAccessible(app.page), `axe findings on ${name}`).resolves.toBeUndefined();
  expect.soft(await app.page.evaluate(findLayoutProblems), `layout of ${name}`).toEqual([]);
}
