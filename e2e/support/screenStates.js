const { findText } = require('./controls');
const { captureScreen } = require('./screenshots');
const { expect } = require('./test');

const SERVER_FAILURE = {
  status: 500,
  json: { code: 'internal', message: 'Something went wrong on the server. Try again.' },
};

/** `path` is an API path such as '/shifts/{id}', or a RegExp that is tested on the URL's path. */
function createPathMatcher(path) {
  const pattern =
    path instanceof RegExp ? path : new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`);
  return ({ pathname }) => pattern.test(pathname);
}

/**
 * Captures `<name>-loading` and `<name>-failed`, and retries, which leaves the screen loaded.
 * `openScreen` must start the first read of `path` on this device, because cached data hides both.
 */
async function captureReadStates(page, name, { path, openScreen }) {
  const matchesPath = createPathMatcher(path);
  let releaseReads;
  const readsReleased = new Promise((resolve) => (releaseReads = resolve));
  async function failRead(route) {
    if (route.request().method() !== 'GET') return route.fallback();
    await readsReleased;
    return route.fulfill(SERVER_FAILURE);
  }
  await page.route(matchesPath, failRead);

  await openScreen();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  releaseReads();
  const failure = findText(page, "This couldn't be loaded");
  await expect(failure).toBeVisible();
  await captureScreen(page, `${name}-failed`);

  // A live update can refetch at any time, so the button may be gone before it is pressed.
  await page.unroute(matchesPath, failRead);
  await page
    .getByRole('button', { name: 'Try again' })
    .evaluateAll((buttons) => buttons.forEach((button) => button.click()));
  await expect(failure).toBeHidden();
}

/** Captures the loaded screen without a network as `<name>-offline`, and goes online again. */
async function captureOffline(page, name, noticeText = /^Offline\. Showing data/) {
  await page.context().setOffline(true);
  const notice = findText(page, noticeText);
  await expect(notice).toBeVisible();
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
  await expect(notice).toBeHidden();
}

/** Refuses the write to `path` that `submit` starts, and captures `<name>-refused`. */
async function captureRefusedWrite(page, name, { path, submit }) {
  const matchesPath = createPathMatcher(path);
  const json = { code: 'forbidden', message: "You don't have permission to do this." };
  const refuseWrite = (route) =>
    route.request().method() === 'GET' ? route.fallback() : route.fulfill({ status: 403, json });
  await page.route(matchesPath, refuseWrite);

  await submit();
  await expect(findText(page, json.message)).toBeVisible();
  await captureScreen(page, `${name}-refused`);
  await page.unroute(matchesPath, refuseWrite);
}

module.exports = { captureOffline, captureReadStates, captureRefusedWrite };
