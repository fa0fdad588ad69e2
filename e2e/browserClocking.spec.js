const { chromium } = require('@playwright/test');
const { waitForServiceWorker } = require('./support/serviceWorker');
const { listEntries } = require('./support/siteScenario');
const { test, expect, signIn } = require('./support/test');

test.use({ serviceWorkers: 'allow' });

test('an offline clock-in survives closing the browser', async ({
  festival,
  launchOptions,
}, testInfo) => {
  const launchBrowser = (options) =>
    chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      ...options,
    });
  const firstRun = await launchBrowser();
  const page = await firstRun.newPage();
  await signIn(page, await festival.createUser('Noor Visser', 'crew'));
  await waitForServiceWorker(page);
  await firstRun.setOffline(true);
  await page.getByRole('tab', { name: 'Clock' }).click();
  await page.getByRole('button', { name: 'Clock in', exact: true }).click();
  await expect(page.getByText('Worked so far')).toBeVisible();
  await firstRun.close();

  const secondRun = await launchBrowser({ offline: true });
  const reopenedPage = await secondRun.newPage();
  await reopenedPage.goto('/app/clock');
  await expect(reopenedPage.getByRole('button', { name: '1 to sync' })).toBeVisible();
  await secondRun.setOffline(false);

  await expect
    .poll(() => listEntries(festival), { timeout: 60_000 })
    .toMatchObject([{ status: 'open' }]);
  await secondRun.close();
});
