const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, submitSignIn } = require('../support/test');

test('sign-in', async ({ page }) => {
  await page.goto('/app/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await submitSignIn(page, { email: 'nobody@example.org', password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
});

test('more', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'more');
});
