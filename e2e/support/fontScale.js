/**
 * Emulates a phone's text size setting. react-native-web has none: it reports a `fontScale` of 1,
 * and drops the `allowFontScaling` and `maxFontSizeMultiplier` props.
 */

/** Serves the bundle with a `Dimensions` module whose `fontScale` follows setFontScale. */
function installFontScale(context) {
  return context.route('**/_expo/static/js/web/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale:1,',
      'fontScale:globalThis.emulatedFontScale??1,',
    );
    await route.fulfill({ response, body });
  });
}

/** Runs in the page. */
function applyFontScale(fontScale) {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

  /** Returns the nearest value of a React prop of the text, or of the text that it is nested in. */
  function findTextProp(element, propName) {
    const outerElement = (element.closest('[dir="auto"]') ?? element).parentElement;
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey];
    for (; fiber && fiber.stateNode !== outerElement; fiber = fiber.return) {
      const value = fiber.memoizedProps?.[propName];
      if (value !== undefined) return value;
    }
    return undefined;
  }

  function getMultiplier(element) {
    if (findTextProp(element, 'allowFontScaling') === false) return 1;
    return Math.min(fontScale, findTextProp(element, 'maxFontSizeMultiplier') || fontScale);
  }

  function scaleText(styleElement) {
    styleElement.textContent = '';
    const rules = [...document.querySelectorAll(TEXT_SELECTOR)].map((element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = getMultiplier(element);
      const scaleLength = (length) =>
        length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
      return {
        element,
        css: `[data-text-index="${index}"] {
          font-size: ${scaleLength(fontSize)} !important;
          line-height: ${scaleLength(lineHeight)} !important;
        }`,
      };
    });
    rules.forEach(({ element }, index) => (element.dataset.textIndex = index));
    styleElement.textContent = rules.map(({ css }) => css).join('');
  }

  if (fontScale === (globalThis.emulatedFontScale ?? 1)) return;
  globalThis.stopScalingText?.();
  globalThis.emulatedFontScale = fontScale;
  visualViewport.dispatchEvent(new Event('resize'));
  if (fontScale === 1) return;

  const styleElement = document.head.appendChild(document.createElement('style'));
  const observer = new MutationObserver(() => scaleText(styleElement));
  observer.observe(document.body, { childList: true, subtree: true });
  scaleText(styleElement);
  globalThis.stopScalingText = () => {
    observer.disconnect();
    styleElement.remove();
  };
}

const setFontScale = (page, fontScale) => page.evaluate(applyFontScale, fontScale);

module.exports = { installFontScale, setFontScale };
