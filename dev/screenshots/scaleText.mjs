/**
 * Runs in the page, and doubles text as a phone's accessibility setting would, which react-native-web does not support.
 * It must not refer to anything outside itself.
 */
export function installTextScaling() {
  const FONT_SCALE = 2;
  window.previewFontScale = FONT_SCALE;

  // react-native-web drops the scaling props, so they are read from the Text or TextInput that rendered `element`.
  function getScale(element) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !['Text', 'TextInput'].includes(fiber.type?.displayName)) {
      fiber = fiber.return;
    }
    const { allowFontScaling = true, maxFontSizeMultiplier = FONT_SCALE } = fiber?.memoizedProps ?? {};
    return allowFontScaling ? Math.min(FONT_SCALE, maxFontSizeMultiplier) : 1;
  }

  function scaleElement(element) {
    const scale = getScale(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = scale;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }

  new MutationObserver(() =>
    document.querySelectorAll(':is([dir=auto], [dir=auto] span):not([data-scaled])').forEach(scaleElement),
  ).observe(document, { childList: true, subtree: true });
}
