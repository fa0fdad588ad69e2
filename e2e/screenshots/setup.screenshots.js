const {
  CLOCK_CHANGE_PROJECT_NAME,
  createClockChangeScenario,
} = require('../support/clockChangeScenario');
const { openMenuItem, pressButton } = require('../support/controls');
const { createLongNamesScenario, LONG_NAMES } = require('../support/longNamesScenario');
const { captureOffline, captureRefusedWrite } = require('../support/screenStates');
const { captureScreen, captureWithText, signInToDemo } = require('../support/screenshots');
const { test, signIn } = require('../support/test');

const goBack = (page) => pressButton(page, /^Back$/);

test('first records of a project', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await openMenuItem(page, 'Crew companies');
  await captureWithText(page, 'companies-empty', 'No companies yet');
  await pressButton(page, 'Add company');
  await page.getByLabel('Name', { exact: true }).fill('Tapline Crew');
  await captureRefusedWrite(page, 'company-editor', {
    path: '/companies',
    submit: () => pressButton(page, 'Save company'),
  });
  await pressButton(page, 'Save company');
  await captureWithText(page, 'companies-success', 'Tapline Crew added');
  await goBack(page);

  await openMenuItem(page, /^Shows/);
  await captureWithText(page, 'shows-empty', 'No shows yet');
  await goBack(page);

  await openMenuItem(page, 'Roles & posts');
  await captureWithText(page, 'roles-empty', 'No roles yet');
  await page.getByRole('radio', { name: 'Posts' }).click();
  await captureWithText(page, 'posts-empty', 'No posts yet');
  await pressButton(page, 'Add post');
  await pressButton(page, 'Save post');
  await captureScreen(page, 'post-editor-invalid');
});

test('roles and posts', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await openMenuItem(page, 'Roles & posts');
  await captureOffline(page, 'roles');
  await pressButton(page, /^Bartender$/);
  await captureWithText(page, 'role-editor', 'Edit role');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Posts' }).click();
  await captureScreen(page, 'posts');
  await pressButton(page, /^Harbour Bar/);
  await captureWithText(page, 'post-editor', 'Edit post');
});

test('shows and days', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await openMenuItem(page, /^Shows/);
  await captureWithText(page, 'shows', 'Neon Tides');
  await pressButton(page, 'Neon Tides');
  await captureWithText(page, 'show-editor', 'Edit show');
  await pressButton(page, 'Close');
  await goBack(page);

  await openMenuItem(page, /^Days/);
  await captureWithText(page, 'project-days', 'Save days');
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
  await captureWithText(page, 'roles-archived', /^Restore$/);
});

test('a show at a repeated time, and a deleted one', async ({ page, festival }) => {
  const { show } = await createClockChangeScenario(festival);
  await signIn(page, festival.admin, CLOCK_CHANGE_PROJECT_NAME);
  await page.goto(`/app/setup/show?showId=${show.id}`);
  await captureWithText(page, 'show-editor-repeated-hour', 'Second 02:30');

  await page.goto('/app/setup/show?showId=deleted');
  await captureWithText(page, 'show-missing', 'This show no longer exists');
});
