const outboxVersion1 = require('../../test/outboxVersion1.json');
const { waitForPasswordLink } = require('../support/accounts');
const { findButton, pressButton } = require('../support/controls');
const { captureScreen, captureWithText, LONG_NAME } = require('../support/screenshots');
const { test, expect, submitSignIn } = require('../support/test');

/** Runs in the page. It writes to the database of src/platform/browser/storage.js. */
async function storeRecords(records) {
  const request = indexedDB.open('tentpole');
  await new Promise((resolve) => (request.onsuccess = resolve));
  const transaction = request.result.transaction('storage', 'readwrite');
  for (const record of records) {
    transaction.objectStore('storage').put(JSON.stringify(record), record.key);
  }
  await new Promise((resolve) => (transaction.oncomplete = resolve));
}

test('sign-in', async ({ page }) => {
  await page.goto('/app/');
  await captureWithText(page, 'sign-in', 'Forgot your password?');

  await submitSignIn(page, { email: 'nobody@example.org', password: 'wrong password' });
  await captureWithText(page, 'sign-in-refused', 'Account not found or wrong password');

  await page.goto('/app/set-password#expired');
  await captureWithText(page, 'set-password-expired', 'This link no longer works');
});

test('sign-in with many unsent records', async ({ page }) => {
  const records = ['Noor Visser', LONG_NAME, 'Zoë Smit'].flatMap((personName, index) =>
    Object.values(outboxVersion1).map((record) => ({
      ...record,
      key: `${record.key}-${index}`,
      details: { ...record.details, personName },
    })),
  );
  await page.goto('/app/');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await page.evaluate(storeRecords, records);
  await page.reload();

  await pressButton(page, 'Show all');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'sign-in-unsent-all');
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
