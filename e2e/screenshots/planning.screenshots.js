const {
  CLOCK_CHANGE_PROJECT_NAME,
  createClockChangeScenario,
} = require('../support/clockChangeScenario');
const { chooseOption, pressButton } = require('../support/controls');
const { getInstant } = require('../support/festival');
const { createLongNamesScenario, LONG_NAMES } = require('../support/longNamesScenario');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen, captureWithText, signInToDemo } = require('../support/screenshots');
const { createStaffingScenario } = require('../support/staffingScenario');
const { test, expect, signIn } = require('../support/test');

const UNFINISHED_SHIFT = /Harbour Bar, 18:00.*Partial/;

/** Opens the day after tomorrow, which the demo festival has only partly staffed. */
async function openUnfinishedDay(page) {
  await signInToDemo(page, 'planner');
  await page
    .getByRole('radio', { name: /Partial/ })
    .nth(1)
    .click();
  await expect(page.getByRole('button', { name: UNFINISHED_SHIFT })).toBeVisible();
}

async function openBoardAction(page, name) {
  await pressButton(page, 'Planning actions');
  await pressButton(page, name);
}

test('board', async ({ page }) => {
  await openUnfinishedDay(page);
  await captureScreen(page, 'planning');
  await captureOffline(page, 'planning');

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('trapeze');
  await captureWithText(page, 'planning-no-match', 'Clear filters');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'Planning actions');
  await captureScreen(page, 'planning-actions');
});

test('board of a company manager', async ({ page }) => {
  await signInToDemo(page, 'company_manager');
  await captureWithText(page, 'planning-manager', /shifts · /);
});

test('empty board', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await captureWithText(page, 'planning-empty', 'Start with a role');

  await captureReadStates(page, 'planning', {
    path: '/projects/{id}/board',
    openScreen: () => festival.createJobRole('Bartender'),
  });
  await captureWithText(page, 'planning-empty-day', 'No shifts on this day');

  await pressButton(page, 'Add shift');
  await pressButton(page, 'Assign crew');
  await captureWithText(page, 'staffing-empty', 'Add people');
});

test('staffing', async ({ page }) => {
  await openUnfinishedDay(page);
  await captureReadStates(page, 'staffing', {
    path: '/shifts/{id}/staffing',
    openScreen: () => pressButton(page, UNFINISHED_SHIFT),
  });
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'staffing');
  await captureOffline(page, 'staffing');
  await captureRefusedWrite(page, 'staffing', {
    path: '/assignments',
    submit: () => pressButton(page, 'Assign 2'),
  });

  await pressButton(page, 'Assigned people');
  await captureScreen(page, 'staffing-assigned');
  await page
    .getByRole('button', { name: /^Replace / })
    .first()
    .click();
  await page.getByRole('searchbox', { name: 'Search people' }).fill('trapeze');
  await captureWithText(page, 'staffing-no-match', 'Clear filters');
});

test('staffing warnings and confirmations', async ({ page, festival }) => {
  const { day, planner, crew, barShift, riggingShift } = await createStaffingScenario(festival);
  const [noor, tess, yusuf] = crew;
  await planner.post('/assignments', { shift_id: barShift.id, user_ids: [noor.id] });
  await festival.createShift({
    job_role_id: barShift.job_role_id,
    starts_at: getInstant(day, '06:00'),
    ends_at: getInstant(day, '15:00'),
    assignees: [tess],
  });
  await signIn(page, planner);
  await page.goto(`/app/planning/staffing/${riggingShift.id}`);
  await captureWithText(page, 'staffing-overlap', /^Overlaps/);

  for (const { display_name: name } of [noor, tess, yusuf]) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Assign and finalize');
  await captureWithText(page, 'staffing-overstaff', 'Assign more than required?');
  await pressButton(page, 'Assign anyway');
  await expect(page.getByText('3 people assigned')).toBeVisible();

  await page.goto(`/app/planning/staffing/${riggingShift.id}`);
  await captureWithText(page, 'staffing-finalized', 'Unfinalize');
  await pressButton(page, 'Remove Noor');
  await captureWithText(page, 'staffing-remove', 'from this shift?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Replace Noor');
  await captureWithText(page, 'staffing-replace', 'Choose who replaces');
});

test('staffing as a lead of another company', async ({ page, festival }) => {
  const { planner, crew, barShift } = await createStaffingScenario(festival);
  const company = await festival.createCompany('Quayside Staff');
  const lead = await festival.createUser('Lotte Smit', 'lead', { company_id: company.id });
  await planner.post('/assignments', { shift_id: barShift.id, user_ids: [lead.id, crew[0].id] });
  await signIn(page, lead);
  await page.goto(`/app/planning/staffing/${barShift.id}`);
  await captureWithText(page, 'staffing-read-only', 'from another company');
});

test('the night on which the clocks go back', async ({ page, festival }) => {
  const { shift } = await createClockChangeScenario(festival);
  await signIn(page, festival.admin, CLOCK_CHANGE_PROJECT_NAME);
  await page.goto(`/app/planning/shift?shiftId=${shift.id}`);
  await captureWithText(page, 'shift-editor-repeated-hour', 'Second 02:30');
  await pressButton(page, 'Delete shift');
  await captureWithText(page, 'shift-delete', 'Delete this shift?');
  await pressButton(page, 'Cancel');
  await page.getByLabel('Start', { exact: true }).fill('01:00');
  await page.getByRole('checkbox', { name: '+1 day' }).click();
  await captureWithText(page, 'shift-editor-too-long', 'at most 24 hours');

  await page.goto('/app/planning/move-show');
  await pressButton(page, '+15 min');
  await captureWithText(page, 'move-show-repeated-hour', 'Second 02:45');
});

test('grid with the staffing panel', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.getByRole('button', { name: UNFINISHED_SHIFT }).first().click();
  await page.getByRole('checkbox').nth(0).click();
  await page.screenshot({ path: 'screenshots/planning-panel.wide.png' });
  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, 'Assigned people');
  await page.screenshot({ path: 'screenshots/planning-panel-dark.wide.png' });

  await page.emulateMedia({ colorScheme: 'light' });
  await chooseOption(page, 'Day', /Show/);
  await expect(page.getByText(/shifts · /)).toBeVisible();
  await page.screenshot({ path: 'screenshots/planning-single-day.wide.png' });
});

test('shift editor', async ({ page }) => {
  await openUnfinishedDay(page);
  await pressButton(page, 'Add shift');
  await captureWithText(page, 'shift-new', 'New shift');
  await pressButton(page, 'Save shift');
  await captureWithText(page, 'shift-new-invalid', 'Choose a role.');
  await pressButton(page, 'Close');

  await pressButton(page, UNFINISHED_SHIFT);
  await captureReadStates(page, 'shift-editor', {
    path: '/shifts/{id}',
    openScreen: () => pressButton(page, 'Edit shift'),
  });
  await captureWithText(page, 'shift-editor', 'Save shift');
  await page.getByLabel('Note for crew').fill('Black shirt, closed shoes.');
  await captureRefusedWrite(page, 'shift-editor', {
    path: '/shifts/{id}',
    submit: () => pressButton(page, 'Save shift'),
  });
});

test('bulk changes', async ({ page }) => {
  await openUnfinishedDay(page);
  await openBoardAction(page, 'Copy a day');
  await captureWithText(page, 'copy-day', /skipped/);
  await captureOffline(page, 'copy-day');
  await chooseOption(page, 'To', /Teardown/);
  await page.getByRole('switch', { name: 'Copy the people too' }).click();
  await captureWithText(page, 'copy-day-people', /^Copy \d+ shifts$/);
  await pressButton(page, 'Close');

  await openBoardAction(page, 'Finalize a day');
  await captureWithText(page, 'finalize-day', 'Skipped: not full yet');
  await pressButton(page, 'Close');

  await openBoardAction(page, 'Move a show');
  await pressButton(page, '+30 min');
  await captureWithText(page, 'move-show', /Move show and/);
  await captureRefusedWrite(page, 'move-show', {
    path: '/shows/{id}/move',
    submit: () => pressButton(page, /Move show and/),
  });
});

test('bulk changes without shifts or shows', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await page.goto('/app/planning/copy-day');
  await captureWithText(page, 'copy-day-empty', 'There are no shifts on');
  await page.goto('/app/planning/move-show');
  await captureWithText(page, 'move-show-empty', 'No shows yet');
});

test('long names', async ({ page, festival }) => {
  const { shift } = await createLongNamesScenario(festival);
  await signIn(page, festival.admin);
  await page.getByRole('radio', { name: /Partial/ }).click();
  await captureWithText(page, 'planning-long-names', LONG_NAMES.post);

  await pressButton(page, LONG_NAMES.post);
  await page.getByRole('checkbox', { name: LONG_NAMES.candidate }).click();
  await captureScreen(page, 'staffing-long-names');
  await pressButton(page, 'Assign 1');
  await captureWithText(page, 'staffing-success', '1 person assigned');

  await pressButton(page, LONG_NAMES.post);
  await pressButton(page, 'Edit shift');
  await captureWithText(page, 'shift-editor-long-names', 'Save shift');
  await page.getByLabel('Note for crew').fill('Black shirt');
  await festival.admin.patch(`/shifts/${shift.id}`, { version: shift.version, required: 110 });
  await pressButton(page, 'Save shift');
  await captureWithText(page, 'shift-editor-conflict', 'Use their version');
});
