/** Runs in the page. The props that limit scaling never reach the DOM, so it reads the React tree. */
function scaleText(fontScale) {
  const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
  const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];

  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    // The components between this element and its parent element have no `stateNode`.
    for (let fiber = element[fiberKey]?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const scaledElements = new WeakSet();

  function scaleNewText() {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
      (element) => !scaledElements.has(element),
    );
    for (const element of elements) {
      scaledElements.add(element);
      const scale = getScale(element);
      for (const property of SCALED_PROPERTIES) {
        const size = parseFloat(getComputedStyle(element)[property]);
        if (size) element.style[property] = `${size * scale}px`;
      }
    }
  }

  new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true });
}

/** Emulates a phone's font size setting, which react-native-web fixes at 1. */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scaleText, fontScale);
  // Layouts that depend on the setting read it from `useWindowDimensions`.
  await page.route('**/_expo/static/js/**', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: script.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
}
