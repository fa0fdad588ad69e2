const { getButton, openMenuItem } = require('./support/controls');
const { getTourCard, skipStep, startTour, tasks, waitForCard } = require('./support/practiceTour');
const { test, expect } = require('./support/test');

const { addRole, addShift, assignPerson, approveHours } = tasks;
const TOURS = [
  { appRole: 'admin', steps: [addRole, addShift, assignPerson, tasks.clockInSelf, approveHours] },
  { appRole: 'planner', steps: [addRole, addShift, assignPerson, tasks.clockInSelf] },
  { appRole: 'company_manager', steps: [assignPerson, tasks.clockInSelf] },
  { appRole: 'hours_checker', steps: [tasks.clockInSelf, approveHours] },
  { appRole: 'lead', methodName: 'By bar check-in', steps: [tasks.checkInAtBar] },
  { appRole: 'lead', methodName: 'At a kiosk', steps: [tasks.clockInAtKiosk] },
  { appRole: 'crew', steps: [tasks.clockInSelf] },
];

async function openTourScreen(page) {
  await getButton(page, 'Hide this card').click();
  await openMenuItem(page, 'Practice tour');
}

test('acceptance check 11: practice tour', async ({ page, festival }) => {
  const planner = await festival.createUser('Pia Planner', 'planner');
  const projectPath = `/projects/${festival.project.id}`;
  const readRealProject = () =>
    Promise.all([projectPath, `${projectPath}/shifts`].map((path) => planner.get(path)));
  const expected = await readRealProject();
  await startTour(page, planner);
  await skipStep(page, 'Add a role');

  await addShift(page);

  await expect(getTourCard(page).getByText('Shift added')).toBeVisible();
  expect((await planner.get('/practice')).steps).toContainEqual({
    name: 'add_shift',
    state: 'done',
  });
  expect(await readRealProject()).toEqual(expected);
});

for (const { appRole, methodName, steps } of TOURS) {
  test(`${appRole} completes the tour: ${methodName ?? 'On my own phone'}`, async ({
    page,
    festival,
  }) => {
    const company = await festival.createCompany('Tapline Crew');
    const fields = appRole === 'company_manager' ? { company_id: company.id } : {};
    await startTour(page, await festival.createUser('Noor Visser', appRole, fields), methodName);

    for (const performTask of steps) await performTask(page);

    await waitForCard(page, "You're ready");
    await getButton(page, 'Finish tour').click();
    await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
  });
}

test('the tour resumes at its step after leaving it', async ({ page, festival }) => {
  await startTour(page, festival.admin);
  await addRole(page);
  await waitForCard(page, 'Add a shift');
  await getButton(page, 'Leave tour').click();
  await page.getByRole('button', { name: 'Test Festival' }).click();
  await openMenuItem(page, 'Practice tour');
  await getButton(page, 'Resume the tour').click();

  await waitForCard(page, 'Add a shift');
});

test('restarting from inside the practice festival begins at the first step', async ({
  page,
  festival,
}) => {
  await startTour(page, festival.admin);
  await skipStep(page, 'Add a role');
  await waitForCard(page, 'Add a shift');
  await openTourScreen(page);

  await page.getByRole('button', { name: 'Restart the tour' }).click();
  await getButton(page.getByRole('alertdialog'), 'Restart').click();

  await waitForCard(page, 'Add a role');
});

test('deleting the open practice festival returns to the real projects', async ({
  page,
  festival,
}) => {
  await startTour(page, festival.admin);
  await waitForCard(page, 'Add a role');
  await openTourScreen(page);

  await page.getByRole('button', { name: 'Delete practice festival' }).click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(page.getByRole('button', { name: 'Test Festival' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Practice festival' })).toBeHidden();
});
