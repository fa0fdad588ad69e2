const { createBar } = require('./support/siteScenario');
const { test, expect, signIn } = require('./support/test');

test('a confirmed shift stays marked as coming after a reload', async ({ page, festival }) => {
  const { person } = await createBar(festival);
  await signIn(page, person);

  await page.getByRole('button', { name: "I'm coming" }).click();
  await expect(page.getByText('Coming', { exact: true })).toBeVisible();
  await page.reload();

  await expect(page.getByText('Coming', { exact: true })).toBeVisible();
});

test('a copied calendar address serves the shift until it is revoked', async ({
  openDevice,
  request,
  festival,
}) => {
  const page = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  const { person } = await createBar(festival);
  await signIn(page, person);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Calendar feed' }).click();

  await page.getByRole('button', { name: 'Create address' }).click();
  await page.getByRole('button', { name: 'Copy address' }).click();
  await expect(page.getByText('Address copied')).toBeVisible();
  const { pathname } = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect(await (await request.get(pathname)).text()).toContain('SUMMARY:Bartender');

  await page.getByRole('button', { name: 'Revoke address' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('Address revoked')).toBeVisible();
  expect((await request.get(pathname)).status()).toBe(404);
});
