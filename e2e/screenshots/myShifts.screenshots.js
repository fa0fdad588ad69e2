const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

test('my shifts', async ({ page }) => {
  await signInToDemo(page, 'crew');
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await captureScreen(page, 'my-shifts');

  await page.getByRole('button', { name: 'Bartender' }).first().click();
  await captureScreen(page, 'my-shifts-detail');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'My badge' }).click();
  await captureScreen(page, 'my-badge');
});

test('no shifts, and the calendar feed', async ({ page, festival }) => {
  await signIn(page, await festival.createUser('Noor Visser', 'crew'));
  await expect(page.getByText('No shifts yet')).toBeVisible();
  await captureScreen(page, 'my-shifts-empty');

  await page.goto('/app/calendar');
  await expect(page.getByRole('button', { name: 'Create address' })).toBeVisible();
  await captureScreen(page, 'calendar-feed-empty');
  await page.getByRole('button', { name: 'Create address' }).click();
  await expect(page.getByText('Your private address')).toBeVisible();
  await captureScreen(page, 'calendar-feed');
});
