const { captureWithText } = require('../support/captureWithText');
const { openMenuItem, pressButton } = require('../support/controls');
const { createLongNamesScenario, LONG_NAMES } = require('../support/longNamesScenario');
const { captureOffline, captureRefusedWrite } = require('../support/screenStates');
const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, signIn } = require('../support/test');

const goBack = (page) => pressButton(page, /^Back$/);

test('first records of a project', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await openMenuItem(page, 'Crew companies');
  await captureWithText(page, 'No companies yet', 'companies-empty');
  await pressButton(page, 'Add company');
  await page.getByLabel('Name', { exact: true }).fill('Tapline Crew');
  await captureRefusedWrite(page, 'company-editor', {
    path: '/companies',
    submit: () => pressButton(page, 'Save company'),
  });
  await pressButton(page, 'Save company');
  await captureWithText(page, 'Tapline Crew added', 'companies-success');
  await goBack(page);

  await openMenuItem(page, /^Shows/);
  await captureWithText(page, 'No shows yet', 'shows-empty');
  await goBack(page);

  await openMenuItem(page, 'Roles & posts');
  await captureWithText(page, 'No roles yet', 'roles-empty');
  await page.getByRole('radio', { name: 'Posts' }).click();
  await captureWithText(page, 'No posts yet', 'posts-empty');
  await pressButton(page, 'Add post');
  await pressButton(page, 'Save post');
  await captureScreen(page, 'post-editor-invalid');
});

test('roles and posts', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await openMenuItem(page, 'Roles & posts');
  await captureOffline(page, 'roles');
  await pressButton(page, /^Bartender$/);
  await captureWithText(page, 'Edit role', 'role-editor');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Posts' }).click();
  await captureScreen(page, 'posts');
  await pressButton(page, /^Harbour Bar/);
  await captureWithText(page, 'Edit post', 'post-editor');
});

test('shows and days', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await openMenuItem(page, /^Shows/);
  await captureWithText(page, 'Neon Tides', 'shows');
  await pressButton(page, 'Neon Tides');
  await captureWithText(page, 'Edit show', 'show-editor');
  await pressButton(page, 'Close');
  await goBack(page);

  await openMenuItem(page, /^Days/);
  await captureWithText(page, 'Save days', 'project-days');
  await captureRefusedWrite(page, 'project-days', {
    path: '/projects/{id}/days',
    submit: () => pressButton(page, 'Save days'),
  });
});

test('archiving a role with a long name', async ({ page, festival }) => {
  await createLongNamesScenario(festival);
  await festival.createJobRole('Stagehand');
  await signIn(page, festival.admin);
  await openMenuItem(page, 'Roles & posts');
  await pressButton(page, LONG_NAMES.role);
  await pressButton(page, 'Delete role');
  await captureScreen(page, 'role-delete');

  await pressButton(page, /^Delete$/);
  await captureWithText(page, /^Restore$/, 'roles-archived');
});
