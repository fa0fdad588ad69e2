const { BASE_URL } = require('./support/environment');
const { offerNewerBuild, waitForServiceWorker } = require('./support/serviceWorker');
const { test, expect, signIn } = require('./support/test');

test.use({ serviceWorkers: 'allow' });

test('the app opens offline with its session and project', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await waitForServiceWorker(page);
  await page.context().setOffline(true);

  await page.goto('/app/more');

  await expect(page.getByText('Ada Admin')).toBeVisible();
});

test('nothing loads from another host', async ({ page, festival }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await signIn(page, festival.admin);

  expect([...origins]).toEqual([BASE_URL]);
});

test('the refresh token is in an HttpOnly cookie and in no web storage', async ({
  page,
  festival,
}) => {
  await signIn(page, festival.admin);

  const { cookies, origins } = await page.context().storageState({ indexedDB: true });

  expect(cookies).toMatchObject([{ httpOnly: true, sameSite: 'Strict' }]);
  expect(JSON.stringify(origins)).toContain('Ada Admin');
  expect(JSON.stringify(origins)).not.toContain(cookies[0].value.split('.')[0]);
});

test('the manifest meets the requirements of an installable app', async ({ page }) => {
  await page.goto('/app/');
  const devTools = await page.context().newCDPSession(page);

  const { errors, data } = await devTools.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  for (const { src } of icons) await expect(await page.request.get(`/app/${src}`)).toBeOK();
});

test('a newer build is offered, and installs on request', async ({ page }) => {
  await offerNewerBuild(page);

  await page.getByRole('button', { name: 'Update' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller.scriptURL).catch(() => ''))
    .toContain('build=2');
});

test('signing in reaches a tab that was already open', async ({ page, festival }) => {
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/');
  await expect(otherTab.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await signIn(page, festival.admin);

  await expect(otherTab.getByRole('button', { name: 'Sign in' })).toBeHidden();
});

test('a sheet keeps the keyboard focus, and Escape returns it to the opener', async ({
  page,
  festival,
}) => {
  await festival.createJobRole('Bartender');
  await signIn(page, festival.admin);
  const opener = page.getByRole('button', { name: /^Status: / });
  await opener.press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Status' });
  await expect(sheet).toBeVisible();

  for (let pressCount = 0; pressCount < 12; pressCount += 1) await page.keyboard.press('Tab');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');

  await expect(opener).toBeFocused();
});

test("the browser's back button returns to the previous screen", async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Audit log' }).click();
  await expect(page.getByRole('heading', { name: 'Audit log' })).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});
