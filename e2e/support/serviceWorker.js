const { expect } = require('./test');

async function waitForServiceWorker(page) {
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active.state))
    .toBe('activated');
}

/** Opens the sign-in screen, and makes the browser download a newer build. */
async function offerNewerBuild(page) {
  await page.goto('/app/');
  await waitForServiceWorker(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  // To the browser, a worker at another address is a newer build.
  await page.evaluate(() => navigator.serviceWorker.register('/app/service-worker.js?build=2'));
}

module.exports = { offerNewerBuild, waitForServiceWorker };
