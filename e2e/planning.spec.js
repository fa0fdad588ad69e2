const { getButton } = require('./support/controls');
const { getInstant, TIME_ZONE } = require('./support/festival');
const { test, expect, signIn } = require('./support/test');

const DAY_MS = 24 * 60 * 60 * 1000;
const WIDE_VIEWPORT = { width: 1440, height: 900 };

const getShiftLine = (page) => page.getByRole('button', { name: /Bartender, \d\d:\d\d–/ });

/** Creates the role, and a shift from 18:00 to 23:00 on the festival's first day. */
async function createEveningShift(festival, fields) {
  const day = festival.project.start_date;
  const role = await festival.createJobRole('Bartender');
  return festival.createShift({
    job_role_id: role.id,
    starts_at: getInstant(day, '18:00'),
    ends_at: getInstant(day, '23:00'),
    ...fields,
  });
}

async function selectFirstDay(page) {
  await page.getByRole('button', { name: /^Day: / }).click();
  await page.getByRole('dialog', { name: 'Day' }).getByRole('radio').first().click();
}

async function openFirstDay(page, account, projectName) {
  await signIn(page, account, projectName);
  await selectFirstDay(page);
}

async function assignPeople(page, names) {
  await getShiftLine(page).click();
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await getButton(page, `Assign ${names.length}`).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function openEditor(page) {
  await getShiftLine(page).click();
  await getButton(page, 'Edit shift').click();
}

async function openBulkChange(page, name) {
  await getButton(page, 'Planning actions').click();
  await page.getByRole('button', { name }).click();
}

/** Creates a project of one day in 2027 with one shift, and returns the shift. */
async function createDatedShift({ admin }, day, startsAt) {
  const dates = { start_date: day, end_date: day };
  const project = await admin.post('/projects', { name: 'Dated', time_zone: TIME_ZONE, ...dates });
  const role = { project_id: project.id, name: 'Bartender', color: '#7E57C2' };
  return admin.post('/shifts', {
    project_id: project.id,
    job_role_id: (await admin.post('/job-roles', role)).id,
    day,
    starts_at: startsAt,
    ends_at: new Date(Date.parse(startsAt) + 4 * 60 * 60 * 1000).toISOString(),
    required: 1,
  });
}

test('acceptance check 1: empty app', async ({ page, festival }) => {
  await signIn(page, festival.admin);

  await expect(page.getByRole('heading', { name: 'Start with a role' })).toBeVisible();
  await expect(getButton(page, 'Add role')).toBeVisible();
});

test('acceptance check 2: shift status', async ({ page, festival }) => {
  await createEveningShift(festival, { required: 3 });
  for (const name of ['Tess', 'Lotte', 'Yusuf']) await festival.createUser(name, 'crew');
  await openFirstDay(page, await festival.createUser('Pia Planner', 'planner'));
  await expect(getShiftLine(page)).toContainText('Open');

  await assignPeople(page, ['Tess']);
  await expect(getShiftLine(page)).toContainText('Partial');

  await assignPeople(page, ['Lotte', 'Yusuf']);
  await expect(getShiftLine(page)).toContainText('Ready to finalize');

  await getShiftLine(page).click();
  await getButton(page, 'Finalize').click();
  await expect(getShiftLine(page)).toContainText('Finalized');
});

test('acceptance check 3: company isolation', async ({ page, festival }) => {
  const inCompanyA = { company_id: (await festival.createCompany('Company A')).id };
  const inCompanyB = { company_id: (await festival.createCompany('Company B')).id };
  await festival.createUser('Anna Own', 'crew', inCompanyA);
  await festival.createUser('Bram Other', 'crew', inCompanyB);
  const assignees = [await festival.createUser('Bea Other', 'crew', inCompanyB)];
  const shift = await createEveningShift(festival, { required: 3, assignees });
  const manager = await festival.createUser('Mia Manager', 'company_manager', inCompanyA);
  await openFirstDay(page, manager);

  await getShiftLine(page).click();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('checkbox', { name: 'Anna Own' })).toBeVisible();
  await expect(sheet).toContainText('1 of 3 assigned');
  await expect(sheet).not.toContainText('Other');
  const direct = await manager.get(
    `/shifts/${shift.id}/candidates?company=${inCompanyB.company_id}`,
  );
  expect(direct.items).toEqual([]);
});

test('acceptance check 9: time zone', async ({ openDevice, festival }) => {
  await createEveningShift(festival);
  const page = await openDevice({ timezoneId: 'Asia/Tokyo' });

  await openFirstDay(page, festival.admin);

  await expect(getShiftLine(page)).toContainText('18:00–23:00');
});

test('a device in New York saves a 23:30 shift without moving it', async ({ page, festival }) => {
  const shift = await createDatedShift(festival, '2027-07-11', '2027-07-11T21:30:00Z');
  await signIn(page, festival.admin, 'Dated');
  await openEditor(page);
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('23:30');

  await page.getByLabel('End', { exact: true }).fill('04:00');
  await getButton(page, 'Save shift').click();

  await expect(page.getByText('Shift saved')).toBeVisible();
  expect(await festival.admin.get(`/shifts/${shift.id}`)).toMatchObject({
    starts_at: '2027-07-11T21:30:00Z',
    ends_at: '2027-07-12T02:00:00Z',
  });
});

test("a time inside the device's own clock change shows unchanged", async ({ page, festival }) => {
  await createDatedShift(festival, '2027-03-14', '2027-03-14T01:30:00Z');

  await signIn(page, festival.admin, 'Dated');

  await expect(getShiftLine(page)).toContainText('02:30–06:30');
});

test('a new shift is staffed straight from the editor', async ({ page, festival }) => {
  await festival.createJobRole('Bartender');
  await festival.createUser('Tess', 'crew');
  await signIn(page, festival.admin);

  await getButton(page, 'Add shift').click();
  await getButton(page, 'Assign crew').click();
  await page.getByRole('checkbox', { name: 'Tess' }).click();
  await getButton(page, 'Assign 1').click();

  await expect(getShiftLine(page)).toHaveAccessibleName(/1 of 1 assigned/);
});

test("a save over someone else's change keeps both edits", async ({ page, festival }) => {
  const shift = await createEveningShift(festival);
  await openFirstDay(page, festival.admin);
  await openEditor(page);
  await page.getByLabel('Note for crew').fill('Black shirt');
  await festival.admin.patch(`/shifts/${shift.id}`, { version: 1, required: 4 });

  await getButton(page, 'Save shift').click();
  await expect(page.getByRole('alert')).toContainText('They changed: people required');
  await getButton(page, 'Save my changes').click();

  await expect(page.getByText('Shift saved')).toBeVisible();
  const saved = await festival.admin.get(`/shifts/${shift.id}`);
  expect(saved).toMatchObject({ note: 'Black shirt', required: 4 });
});

test('a manager fills the quota that a planner gave their company', async ({
  page,
  openDevice,
  festival,
}) => {
  const inCompany = { company_id: (await festival.createCompany('Tapline Crew')).id };
  await festival.createUser('Tess', 'crew', inCompany);
  await festival.createUser('Yusuf', 'crew', inCompany);
  await createEveningShift(festival, { required: 3 });
  await openFirstDay(page, await festival.createUser('Pia Planner', 'planner'));
  await openEditor(page);
  await getButton(page, 'Add company quota').click();
  await getButton(page, 'Tapline Crew').click();
  await page.getByLabel('Quota of Tapline Crew', { exact: true }).fill('1');
  await getButton(page, 'Save shift').click();
  await expect(page.getByText('Shift saved')).toBeVisible();

  const managerPage = await openDevice();
  await openFirstDay(managerPage, await festival.createUser('Mia', 'company_manager', inCompany));
  await getShiftLine(managerPage).click();
  for (const name of ['Tess', 'Yusuf']) await managerPage.getByRole('checkbox', { name }).click();
  await getButton(managerPage, 'Assign 2').click();
  await expect(managerPage.getByRole('alert')).toContainText('quota');
  await managerPage.getByRole('checkbox', { name: 'Yusuf' }).click();
  await getButton(managerPage, 'Assign 1').click();

  await expect(getShiftLine(managerPage)).toContainText('1/3');
});

test('a deleted shift leaves the board', async ({ page, festival }) => {
  await createEveningShift(festival);
  await openFirstDay(page, festival.admin);
  await openEditor(page);

  await getButton(page, 'Delete shift').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No shifts on this day' })).toBeVisible();
});

test('a day is copied with its people, and then finalized', async ({ page, festival }) => {
  await createEveningShift(festival, { assignees: [await festival.createUser('Tess', 'crew')] });
  await openFirstDay(page, await festival.createUser('Pia Planner', 'planner'));

  await openBulkChange(page, 'Copy a day');
  await page.getByRole('switch', { name: 'Copy the people too' }).click();
  await getButton(page, 'Copy 1 shift').click();
  await expect(page.getByText('1 shift copied')).toBeVisible();
  await openBulkChange(page, 'Finalize a day');
  await getButton(page, 'Finalize 1 shift').click();

  await expect(getShiftLine(page)).toContainText('Finalized');
  const { items } = await festival.admin.get(`/projects/${festival.project.id}/shifts`);
  expect(items.map(({ status }) => status)).toEqual(['partial', 'finalized']);
});

test('a delayed show takes its shift along', async ({ page, festival }) => {
  const show = await festival.admin.post('/shows', {
    project_id: festival.project.id,
    name: 'Neon Tides',
    starts_at: getInstant(festival.project.start_date, '19:00'),
  });
  await createEveningShift(festival, { show_id: show.id });
  await openFirstDay(page, festival.admin);

  await openBulkChange(page, 'Move a show');
  await getButton(page, '+30 min').click();
  await getButton(page, 'Move show and 1 shift').click();

  await expect(getShiftLine(page)).toContainText('18:30–23:30');
});

test('a wide window staffs a shift beside the grid', async ({ openDevice, festival }) => {
  await createEveningShift(festival, { required: 2 });
  await festival.createUser('Tess', 'crew');
  const page = await openDevice({ viewport: WIDE_VIEWPORT });
  await signIn(page, festival.admin);

  await getShiftLine(page).click();
  const panel = page.getByRole('region', { name: 'Staffing' });
  await panel.getByRole('checkbox', { name: 'Tess' }).click();
  await getButton(panel, 'Assign 1').click();

  await expect(getShiftLine(page)).toContainText('1/2');
});

test('the grid mounts only the visible shifts of a busy role', async ({ openDevice, festival }) => {
  const { id: roleId } = await festival.createJobRole('Bartender');
  const repeatDays = Array.from({ length: 7 }, (_, index) =>
    new Date(Date.parse(festival.project.start_date) + index * DAY_MS).toISOString().slice(0, 10),
  );
  const createDailyShift = (start, end) =>
    festival.createShift({
      job_role_id: roleId,
      starts_at: getInstant(repeatDays[0], start),
      ends_at: getInstant(repeatDays[0], end),
      repeat_days: repeatDays,
    });
  await Promise.all(Array.from({ length: 60 }, () => createDailyShift('10:00', '12:00')));
  await createDailyShift('20:00', '22:00');
  const page = await openDevice({ viewport: WIDE_VIEWPORT });
  await signIn(page, festival.admin);
  await getShiftLine(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('20:00–22:00')).toHaveCount(repeatDays.length, { timeout: 1000 });
  }).toPass();

  expect(await getShiftLine(page).count()).toBeLessThan(30 * repeatDays.length);
});
