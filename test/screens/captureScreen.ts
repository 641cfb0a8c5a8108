import { resolveFromRoot } from '../../scripts/paths';
import { expect, test } from '../support/fixtures';

/** Saves a picture of the settled screen, after scrolling `anchorText` to the top if given. */
export async function captureScreen(app, name, anchorText) {
  const { page } = app;
  if (anchorText) await app.findText(anchorText).evaluate((element) => element.scrollIntoView());
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.waitForFunction(() => {
    const isOnScreen = ({ top, bottom, left, width }) =>
      width > 0 && bottom > 0 && top < innerHeight && left < innerWidth;
    const images = [...document.images].filter((image) =>
      isOnScreen(image.getBoundingClientRect()),
    );
    return document.fonts.status === 'loaded' && images.every((image) => image.complete);
  });
  const path = resolveFromRoot('.dev', test.info().project.name, `${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
}
