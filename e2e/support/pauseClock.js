// Playwright refuses to pause in the past, and the page's time runs on until the call arrives.
const PAUSE_LEAD_MS = 15_000;

/** Stops the timers of a page on which `page.clock.install` ran before it loaded. */
async function pauseClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
}

module.exports = { pauseClock };
