const { captureWithText } = require('../support/captureWithText');
const { pressButton } = require('../support/controls');
const { createLongNamesScenario, LONG_NAMES } = require('../support/longNamesScenario');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen, signInToDemo } = require('../support/screenshots');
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

  await pressButton(page, 'Planning actions');
  await captureScreen(page, 'planning-actions');
  await pressButton(page, 'Close');

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('trapeze');
  await captureWithText(page, 'Clear filters', 'planning-no-match');
});

test('empty board', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await captureWithText(page, 'Start with a role', 'planning-empty');

  await captureReadStates(page, 'planning', {
    path: '/projects/{id}/board',
    openScreen: () => festival.createJobRole('Bartender'),
  });
  await captureWithText(page, 'No shifts on this day', 'planning-empty-day');

  await pressButton(page, 'Add shift');
  await pressButton(page, 'Assign crew');
  await captureWithText(page, 'Add people', 'staffing-empty');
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
  await captureWithText(page, 'Clear filters', 'staffing-no-match');
});

test('grid with the staffing panel', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.getByRole('button', { name: UNFINISHED_SHIFT }).first().click();
  await page.getByRole('checkbox').nth(0).click();
  await page.screenshot({ path: 'screenshots/planning-panel.wide.png' });
});

test('shift editor', async ({ page }) => {
  await openUnfinishedDay(page);
  await pressButton(page, 'Add shift');
  await captureWithText(page, 'New shift', 'shift-new');
  await pressButton(page, 'Save shift');
  await captureWithText(page, 'Choose a role.', 'shift-new-invalid');
  await pressButton(page, 'Close');

  await pressButton(page, UNFINISHED_SHIFT);
  await captureReadStates(page, 'shift-editor', {
    path: '/shifts/{id}',
    openScreen: () => pressButton(page, 'Edit shift'),
  });
  await captureWithText(page, 'Save shift', 'shift-editor');
  await page.getByLabel('Note for crew').fill('Black shirt, closed shoes.');
  await captureRefusedWrite(page, 'shift-editor', {
    path: '/shifts/{id}',
    submit: () => pressButton(page, 'Save shift'),
  });
});

test('bulk changes', async ({ page }) => {
  await openUnfinishedDay(page);
  await openBoardAction(page, 'Copy a day');
  await captureWithText(page, /skipped/, 'copy-day');
  await captureOffline(page, 'copy-day');
  await pressButton(page, 'Close');

  await openBoardAction(page, 'Finalize a day');
  await captureWithText(page, 'Skipped: not full yet', 'finalize-day');
  await pressButton(page, 'Close');

  await openBoardAction(page, 'Move a show');
  await pressButton(page, '+30 min');
  await captureWithText(page, /Move show and/, 'move-show');
  await captureRefusedWrite(page, 'move-show', {
    path: '/shows/{id}/move',
    submit: () => pressButton(page, /Move show and/),
  });
});

test('bulk changes without shifts or shows', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await page.goto('/app/planning/copy-day');
  await captureWithText(page, 'There are no shifts on', 'copy-day-empty');
  await page.goto('/app/planning/move-show');
  await captureWithText(page, 'No shows yet', 'move-show-empty');
});

test('long names', async ({ page, festival }) => {
  const { shift } = await createLongNamesScenario(festival);
  await signIn(page, festival.admin);
  await page.getByRole('radio', { name: /Partial/ }).click();
  await captureWithText(page, LONG_NAMES.post, 'planning-long-names');

  await pressButton(page, LONG_NAMES.post);
  await page.getByRole('checkbox', { name: LONG_NAMES.candidate }).click();
  await captureScreen(page, 'staffing-long-names');
  await pressButton(page, 'Assign 1');
  await captureWithText(page, '1 person assigned', 'staffing-success');

  await pressButton(page, LONG_NAMES.post);
  await pressButton(page, 'Edit shift');
  await captureWithText(page, 'Save shift', 'shift-editor-long-names');
  await page.getByLabel('Note for crew').fill('Black shirt');
  await festival.admin.patch(`/shifts/${shift.id}`, { version: shift.version, required: 110 });
  await pressButton(page, 'Save shift');
  await captureWithText(page, 'Use their version', 'shift-editor-conflict');
});
