const { getDay, TIME_ZONE } = require('../support/festival');
const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

async function openMenuItem(page, name) {
  await page.goto('/app/more');
  await page.getByRole('button', { name }).click();
}

test('project picker and new project', async ({ page, festival }) => {
  const otherProjects = [
    ['Winter Lights on the Old Harbour Quay, Anniversary Edition', 150],
    ['Spring Fair', -120],
  ];
  for (const [name, dayOffset] of otherProjects) {
    const dates = { start_date: getDay(dayOffset), end_date: getDay(dayOffset + 4) };
    await festival.admin.post('/projects', { name, time_zone: TIME_ZONE, ...dates });
  }
  await signIn(page, festival.admin);
  await page.getByRole('button', { name: /^Switch project/ }).click();
  await expect(page.getByText('Spring Fair')).toBeVisible();
  await captureScreen(page, 'projects');

  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('button', { name: /^Start from/ }).click();
  await page.getByRole('radio', { name: 'Spring Fair' }).click();
  await captureScreen(page, 'project-new');
});

test('project set-up', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await openMenuItem(page, 'Project settings');
  await page.getByLabel('First day').fill(getDay(-6));
  await captureScreen(page, 'project-settings');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await openMenuItem(page, /^Days/);
  await captureScreen(page, 'project-days');

  await openMenuItem(page, 'Roles & posts');
  await page.getByRole('button', { name: 'Bartender' }).click();
  await captureScreen(page, 'role-editor');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: 'Posts' }).click();
  await captureScreen(page, 'posts');
  await page.getByRole('button', { name: 'Harbour Bar' }).click();
  await captureScreen(page, 'post-editor');

  await openMenuItem(page, /^Shows/);
  await captureScreen(page, 'shows');
  await page.getByRole('button', { name: 'Neon Tides' }).click();
  await captureScreen(page, 'show-editor');
});
