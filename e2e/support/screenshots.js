const { AxeBuilder } = require('@axe-core/playwright');
const accounts = require('../../dev/accounts.json');
const { findText } = require('./controls');
const { setFontScale } = require('./fontScale');
const { expect, signIn } = require('./test');

// 60 characters
const LONG_NAME = 'Maximiliana Wilhelmina van Oldenbarnevelt-Vandenberghe Smits';
const PHONE = { width: 390, height: 844 };
const ALL_VARIANTS = [
  { name: 'light', axeOptions: {} },
  // Only the colours differ from the light variant.
  { name: 'dark', colorScheme: 'dark', axeOptions: { runOnly: ['color-contrast'] } },
  { name: 'large', fontScale: 2 },
  { name: 'narrow', viewport: { width: 320, height: 568 } },
  { name: 'wide', viewport: { width: 1440, height: 900 } },
];
const VARIANTS = ALL_VARIANTS.filter(
  ({ name }) => process.env.SCREENSHOT_VARIANTS?.split(',').includes(name) ?? true,
);

/** Signs in to the demo festival with the test login of `appRole`. */
async function signInToDemo(page, appRole) {
  await signIn(
    page,
    accounts.find((account) => account.app_role === appRole),
    'Harbour Lights',
  );
}

async function listSeriousViolations(page, axeOptions) {
  // The legacy mode opens no second page, which only a page with frames needs.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ ...axeOptions, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
}

/** Runs in the page. A spinner never stops changing the DOM, so the wait has a frame limit. */
async function waitForStableLayout() {
  const STABLE_FRAME_COUNT = 5;
  const MAX_FRAME_COUNT = 30;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  for (let index = 0; index < MAX_FRAME_COUNT && stableFrameCount < STABLE_FRAME_COUNT; index++) {
    stableFrameCount += 1;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

async function applyVariant(page, { colorScheme = 'light', viewport = PHONE, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setFontScale(page, fontScale);
  await page.evaluate(waitForStableLayout);
}

/** Saves the current screen as screenshots/<name>.<variant>.png, and checks its accessibility. */
async function captureScreen(page, name) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: `screenshots/${name}.${variant.name}.png` });
    if (variant.axeOptions) {
      expect.soft(await listSeriousViolations(page, variant.axeOptions), name).toEqual([]);
    }
  }
  await applyVariant(page, {});
}

/** Captures the screen once it shows `text`. */
async function captureWithText(page, name, text) {
  await expect(findText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

module.exports = { LONG_NAME, captureScreen, captureWithText, signInToDemo };
