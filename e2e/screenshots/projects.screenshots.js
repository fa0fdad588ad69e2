const { pressButton } = require('../support/controls');
const { createOrganization, getDay, TIME_ZONE } = require('../support/festival');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen, captureWithText, signInToDemo } = require('../support/screenshots');
const { test, signIn, submitSignIn } = require('../support/test');

test('first project of an organization', async ({ page }) => {
  await submitSignIn(page, await createOrganization());
  await pressButton(page, 'Not now');
  await captureWithText(page, 'projects-empty', 'Set up your first event');

  await pressButton(page, 'New project');
  await pressButton(page, 'Create project');
  await captureScreen(page, 'project-new-invalid');
  await page.getByLabel('Name', { exact: true }).fill('Harbour Lights');
  await pressButton(page, /^Time zone/);
  await captureWithText(page, 'project-time-zone', 'UTC+00:00');
  await page.getByRole('searchbox').fill('amsterdam');
  await page.getByRole('radio', { name: 'Europe/Amsterdam' }).click();
  await captureRefusedWrite(page, 'project-new', {
    path: '/projects',
    submit: () => pressButton(page, 'Create project'),
  });

  await pressButton(page, 'Create project');
  await captureWithText(page, 'project-new-success', 'Harbour Lights created');
});

test('project picker and a copied project', async ({ page, festival }) => {
  const otherProjects = [
    ['Winter Lights on the Old Harbour Quay, the Anniversary Year!', 150],
    ['Spring Fair', -120],
  ];
  for (const [name, dayOffset] of otherProjects) {
    const dates = { start_date: getDay(dayOffset), end_date: getDay(dayOffset + 4) };
    await festival.admin.post('/projects', { name, time_zone: TIME_ZONE, ...dates });
  }
  await festival.admin.post('/practice/decline');
  await captureReadStates(page, 'projects', {
    path: '/projects',
    openScreen: () => submitSignIn(page, festival.admin),
  });
  await pressButton(page, 'Test Festival');
  await pressButton(page, /^Switch project/);
  await captureWithText(page, 'projects', 'Spring Fair');
  await captureOffline(page, 'projects');

  await pressButton(page, 'New project');
  await pressButton(page, /^Start from/);
  await page.getByRole('radio', { name: 'Spring Fair' }).click();
  await captureScreen(page, 'project-new');
  await page.getByLabel('Last day').fill(await page.getByLabel('First day').inputValue());
  await captureWithText(page, 'project-new-shorter', 'These dates are shorter');
});

test('project settings', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await page.goto('/app/setup/project');
  await page.getByLabel('First day').fill(getDay(-6));
  await captureScreen(page, 'project-settings');
  await captureRefusedWrite(page, 'project-settings', {
    path: '/projects/{id}',
    submit: () => pressButton(page, 'Save project'),
  });
});

test('another time zone', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await page.goto('/app/setup/project');
  await pressButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill('lisbon');
  await page.getByRole('radio', { name: 'Europe/Lisbon' }).click();
  await captureWithText(page, 'project-settings-zone', 'keep their clock times');
});
