const { expect } = require('./test');

async function waitForServiceWorker(page) {
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).active.state))
    .toBe('activated');
}

module.exports = { waitForServiceWorker };
