import { resolveFromRoot } from '../../scripts/paths';
import { expect, test } from './fixtures';

const QUIET_PERIOD_MS = 400;

function waitForStableDom(quietPeriodMs) {
  return new Promise((resolve) => {
    let timer = setTimeout(resolve, quietPeriodMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, quietPeriodMs);
    });
    observer.observe(document.body, { childList: true, subtree: true });
  });
}

function areAssetsLoaded() {
  const isOnScreen = ({ top, bottom, left, width }) =>
    width > 0 && bottom > 0 && top < innerHeight && left < innerWidth;
  const images = [...document.images].filter((image) => isOnScreen(image.getBoundingClientRect()));
  return document.fonts.status === 'loaded' && images.every((image) => image.complete);
}

/** Saves a screenshot of the settled screen, after scrolling `anchorText` to the top if given. */
export async function saveScreenshot(app, name, anchorText) {
  const { page } = app;
  await page.getByRole('button').first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(waitForStableDom, QUIET_PERIOD_MS);
  if (anchorText) {
    await app.findText(anchorText).evaluate((element) => {
      element.style.scrollMarginTop = '28px';
      element.scrollIntoView();
    });
  }
  await page.waitForFunction(areAssetsLoaded);
  await page.screenshot({
    path: resolveFromRoot('.dev', test.info().project.name, `${name}.png`),
    animations: 'disabled',
  });
}
