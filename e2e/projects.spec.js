const { chooseOption, getButton, openMenuItem } = require('./support/controls');
const { createOrganization, getDay, getInstant } = require('./support/festival');
const { test, expect, signIn, submitSignIn } = require('./support/test');

async function createFirstDayShift(festival, fields) {
  const day = festival.project.start_date;
  return festival.createShift({
    job_role_id: (await festival.createJobRole('Bartender')).id,
    starts_at: getInstant(day, '18:00'),
    ends_at: getInstant(day, '23:00'),
    ...fields,
  });
}

/** Adds a record of `kind`, such as 'role', from a screen that has its "Add" button. */
async function addRecord(page, kind, name) {
  await getButton(page, `Add ${kind}`).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, `Save ${kind}`).click();
  await expect(page.getByText(`${name} added`)).toBeVisible();
}

test('an admin goes from an empty organization to the first shift', async ({ page }) => {
  await submitSignIn(page, await createOrganization());
  await getButton(page, 'Not now').click();
  await getButton(page, 'New project').click();
  await page.getByLabel('Name', { exact: true }).fill('Harbour Lights');
  await getButton(page, 'Create project').click();
  await addRecord(page, 'role', 'Bartender');
  await openMenuItem(page, 'Roles & posts');
  await page.getByRole('radio', { name: 'Posts' }).click();
  await addRecord(page, 'post', 'Harbour Bar');
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Planning' }).click();
  await getButton(page, 'Add shift').click();
  await chooseOption(page, 'Post', 'Harbour Bar');
  await getButton(page, 'Save shift').click();

  await expect(
    page.getByRole('button', { name: /^Bartender, Harbour Bar, 10:00–18:00/ }),
  ).toBeVisible();
});

test('a project started from an earlier one opens with its shifts at the same times', async ({
  page,
  festival,
}) => {
  await createFirstDayShift(festival);
  await signIn(page, festival.admin);
  await page.getByRole('button', { name: /^Switch project/ }).click();

  await getButton(page, 'New project').click();
  await page.getByLabel('Name', { exact: true }).fill('Next Edition');
  await page.getByRole('button', { name: /^Start from/ }).click();
  await page.getByRole('radio', { name: 'Test Festival' }).click();
  await page.getByLabel('First day').fill(getDay(180));
  await getButton(page, 'Create project').click();

  await expect(getButton(page, 'Switch project, now Next Edition')).toBeVisible();
  await expect(page.getByRole('button', { name: /Bartender, 18:00–23:00/ })).toBeVisible();
});

test('another time zone keeps the clock times of shifts', async ({ page, festival }) => {
  const shift = await createFirstDayShift(festival);
  await signIn(page, festival.admin);
  await openMenuItem(page, 'Project settings');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('searchbox').fill('tokyo');
  await page.getByRole('radio', { name: 'Asia/Tokyo' }).click();
  await getButton(page, 'Save project').click();

  await expect(page.getByText('Project saved')).toBeVisible();
  const { items } = await festival.admin.get(`/projects/${festival.project.id}/shifts`);
  expect(items).toMatchObject([{ starts_at: `${shift.day}T09:00:00Z` }]);
});

test('a role with shifts is archived, and can be restored', async ({ page, festival }) => {
  await createFirstDayShift(festival);
  await signIn(page, festival.admin);
  await openMenuItem(page, 'Roles & posts');
  await getButton(page, 'Bartender').click();
  await getButton(page, 'Delete role').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await getButton(page, 'Restore Bartender').click();

  await expect(getButton(page, 'Bartender')).toBeVisible();
});

test('a new show leads on to moving it with its shifts', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await openMenuItem(page, /^Shows/);
  await getButton(page, 'Add show').click();
  await page.getByLabel('Name', { exact: true }).fill('Neon Tides');
  await getButton(page, 'Save show').click();

  await page.getByRole('button', { name: /20:00.*Neon Tides/ }).click();
  await page.getByRole('button', { name: 'Move with its shifts' }).click();

  await expect(page.getByRole('heading', { name: 'Move a show' })).toBeVisible();
});
