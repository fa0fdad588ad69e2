const { AxeBuilder } = require('@axe-core/playwright');
const accounts = require('../../dev/accounts.json');
const { expect, signIn } = require('./test');

const PHONE = { width: 390, height: 844 };
const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE, checksAccessibility: true },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE, checksAccessibility: true },
  { name: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { name: 'wide', colorScheme: 'light', viewport: { width: 1440, height: 900 } },
];
const LAYOUT_DELAY_MS = 400;

/** Signs in to the demo festival with the test login of `appRole`. */
async function signInToDemo(page, appRole) {
  await signIn(
    page,
    accounts.find((account) => account.app_role === appRole),
    'Harbour Lights',
  );
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
      ),
    );
}

/** Saves the current screen as screenshots/<name>.<variant>.png, and checks its accessibility. */
async function captureScreen(page, name) {
  for (const { name: variantName, colorScheme, viewport, checksAccessibility } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });
    if (checksAccessibility) expect.soft(await listSeriousViolations(page), name).toEqual([]);
  }
  await page.setViewportSize(PHONE);
}

module.exports = { captureScreen, signInToDemo };
