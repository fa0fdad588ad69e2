const { test: baseTest, expect } = require('@playwright/test');
const { createFestival } = require('./festival');
const { installFontScale } = require('./fontScale');

async function submitSignIn(page, { email, password }) {
  await page.goto('/app/');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs in, declines the practice tour if it is offered, and opens the project. */
async function signIn(page, account, projectName = 'Test Festival') {
  await page.addLocatorHandler(page.getByRole('button', { name: 'Not now' }), (button) =>
    button.click(),
  );
  await submitSignIn(page, account);
  await page.getByRole('button', { name: projectName }).click();
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeHidden();
}

const test = baseTest.extend({
  emulatesFontScale: [false, { option: true }],

  /** A new organization with an empty project; see createFestival. */
  festival: async ({}, use) => use(await createFestival()),

  /** Opens another device: a page with its own storage. An uncaught page error fails the test. */
  openDevice: async ({ browser, emulatesFontScale }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      if (emulatesFontScale) await installFontScale(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  page: async ({ openDevice }, use) => use(await openDevice()),
});

module.exports = { test, expect, signIn, submitSignIn };
