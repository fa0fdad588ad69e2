const { openMenuItem, pressButton } = require('../support/controls');
const { captureWithText, LONG_NAME, signInToDemo } = require('../support/screenshots');
const { offerNewerBuild } = require('../support/serviceWorker');
const { test, signIn } = require('../support/test');

test('more and settings of an admin', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await page.getByRole('tab', { name: 'More' }).click();
  await captureWithText(page, 'more', 'Audit log');

  await pressButton(page, /^Settings/);
  await pressButton(page, 'What data is kept');
  await captureWithText(page, 'privacy', 'Keep clock photos for');
});

test('settings of a crew member', async ({ page, festival }) => {
  await signIn(page, await festival.createUser(LONG_NAME, 'crew'));
  await openMenuItem(page, /^Settings/);
  await captureWithText(page, 'settings', 'Theme');

  await pressButton(page, /^Sign out$/);
  await captureWithText(page, 'sign-out', 'Sign out?');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Change password');
  await pressButton(page, 'Save');
  await captureWithText(page, 'change-password', 'Enter your password.');
});

test.describe('with a service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('update offer', async ({ page }) => {
    await offerNewerBuild(page);
    await captureWithText(page, 'update-offer', 'A new version');
  });
});
