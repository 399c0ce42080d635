/** Makes useWindowDimensions report a font scale of 2. React Native Web always reports 1. */
export function overrideFontScale(page) {
  return page.route("**/*.bundle?*", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("fontScale: 1,", "fontScale: 2,");
    await route.fulfill({ response, body });
  });
}

/**
 * Runs in the page. Imitates a phone's 200% text size, which the browser preview lacks: it scales
 * each text element, up to the maxFontSizeMultiplier of its React element.
 */
export function enlargeText() {
  const getMaxScale = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
    let fiber = element[fiberKey];
    while (fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
      fiber = fiber.return;
    }
    const { maxFontSizeMultiplier, allowFontScaling } = fiber.memoizedProps;
    return allowFontScaling === false ? 1 : Math.min(maxFontSizeMultiplier, 2);
  };
  const sizes = [
    ...document.querySelectorAll("[class*='font-inter']:not([data-enlarged], input)"),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = getMaxScale(element);
    element.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
    element.dataset.enlarged = "true";
  }
}
