const { findButton, getButton, openMenuItem, pressButton } = require('../support/controls');
const { captureReadStates } = require('../support/screenStates');
const { captureWithText, LONG_NAME, signInToDemo } = require('../support/screenshots');
const { offerNewerBuild } = require('../support/serviceWorker');
const { test, expect, signIn } = require('../support/test');

test('more and settings of an admin', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await page.getByRole('tab', { name: 'More' }).click();
  await captureWithText(page, 'more', 'Audit log');

  await pressButton(page, /^Settings/);
  await pressButton(page, 'What data is kept');
  await captureWithText(page, 'privacy', 'Keep clock photos for');

  await pressButton(page, /^Keep clock photos for/);
  await captureWithText(page, 'photo-retention', '365 days');
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureWithText(page, 'photo-retention-shorten', 'Delete photos older than');
});

test('a planner with an unsent clock-in', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await expect(findButton(page, 'Add shift')).toBeVisible();
  await page.route('**/time-entries/sync', (route) => route.abort());
  await page.context().setOffline(true);
  await pressButton(page, 'My clock');
  await getButton(page, 'Clock in').click();
  await captureWithText(page, 'staff-clock', 'Saved, will sync');

  await pressButton(page, 'Back');
  await captureWithText(page, 'header-unsent', '1 to sync');

  await openMenuItem(page, /^Settings/);
  await pressButton(page, /^Sign out$/);
  await captureWithText(page, 'sign-out-unsent', "1 record hasn't been sent");
});

test('a project that does not load', async ({ page, festival }) => {
  await captureReadStates(page, 'open-project', {
    path: '/projects/{id}',
    openScreen: () => signIn(page, festival.admin),
  });
});

test('a render error', async ({ page, festival }) => {
  await page.route('**/me/shifts?*', (route) => route.fulfill({ json: { shifts: [null] } }));
  await signIn(page, await festival.createUser('Noor Visser', 'crew'));
  await captureWithText(page, 'render-error', 'Tentpole ran into a problem');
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
