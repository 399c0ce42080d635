/**
 * Runs in the page. Imitates a phone's 200% text size, which the browser preview lacks: it scales
 * each text element, up to the maxFontSizeMultiplier of its React element.
 */
export function enlargeText() {
  const getMaxScale = (element) => {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"));
    const { maxFontSizeMultiplier = 1, allowFontScaling } = element[fiberKey].return.memoizedProps;
    return allowFontScaling === false ? 1 : Math.min(maxFontSizeMultiplier, 2);
  };
  const sizes = [...document.querySelectorAll("[class*='font-inter']:not([data-enlarged])")].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    }
  );
  for (const { element, fontSize, lineHeight } of sizes) {
    const scale = getMaxScale(element);
    element.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
    element.dataset.enlarged = "true";
  }
}
