const { captureOffline, captureReadStates } = require('../support/screenStates');
const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test } = require('../support/test');

test('audit log', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await page.getByRole('tab', { name: 'More' }).click();
  await captureReadStates(page, 'audit', {
    path: '/audit',
    openScreen: () => page.getByRole('button', { name: 'Audit log' }).click(),
  });
  await captureScreen(page, 'audit');
  await captureOffline(page, 'audit');
});
