const { test, expect, signIn } = require('./support/test');

test('a reload keeps the session and the open screen', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page).toHaveURL('/app/more');

  await page.reload();

  await expect(page.getByText('Ada Admin')).toBeVisible();
});
