const { waitForPasswordLink } = require('../support/accounts');
const { pressButton } = require('../support/controls');
const { captureWithText, LONG_NAME } = require('../support/screenshots');
const { test, submitSignIn } = require('../support/test');

test('sign-in', async ({ page }) => {
  await page.goto('/app/');
  await captureWithText(page, 'sign-in', 'Forgot your password?');

  await submitSignIn(page, { email: 'nobody@example.org', password: 'wrong password' });
  await captureWithText(page, 'sign-in-refused', 'Account not found or wrong password');

  await page.goto('/app/set-password#expired');
  await captureWithText(page, 'set-password-expired', 'This link no longer works');
});

test('forgotten password', async ({ page, festival }) => {
  const { email } = await festival.createUser(LONG_NAME, 'crew');
  await page.goto('/app/');
  await pressButton(page, 'Forgot your password?');
  await captureWithText(page, 'forgot-password', 'Send link');

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send link');
  await captureWithText(page, 'forgot-password-sent', 'Check your inbox');

  await page.goto(await waitForPasswordLink(email));
  await captureWithText(page, 'set-password', LONG_NAME);
});
