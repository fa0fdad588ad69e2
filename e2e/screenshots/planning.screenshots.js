const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

/** Selects the day after tomorrow, which the demo festival has only partly staffed. */
async function selectUnfinishedDay(page) {
  await page
    .getByRole('radio', { name: /Partial/ })
    .nth(1)
    .click();
}

test('board and staffing', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await selectUnfinishedDay(page);
  const shiftLine = page.getByRole('button', { name: /Harbour Bar, 18:00.*Partial/ });
  await expect(shiftLine).toBeVisible();
  await captureScreen(page, 'planning');

  await shiftLine.click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen(page, 'staffing');

  await page.getByRole('button', { name: 'Assigned people' }).click();
  await captureScreen(page, 'staffing-assigned');

  await page.getByRole('button', { name: 'Edit shift' }).click();
  await expect(page.getByRole('button', { name: 'Save shift' })).toBeVisible();
  await captureScreen(page, 'shift-editor');
});

test('grid with the staffing panel', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page
    .getByRole('button', { name: /Harbour Bar, 18:00.*Partial/ })
    .first()
    .click();
  await page.getByRole('checkbox').nth(0).click();
  await page.screenshot({ path: 'screenshots/planning-panel.wide.png' });
});

test('new shift and bulk changes', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await selectUnfinishedDay(page);
  await page.getByRole('button', { name: 'Add shift' }).click();
  await captureScreen(page, 'shift-new');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Planning actions' }).click();
  await page.getByRole('button', { name: 'Copy a day' }).click();
  await expect(page.getByText(/skipped/).first()).toBeVisible();
  await captureScreen(page, 'copy-day');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Planning actions' }).click();
  await page.getByRole('button', { name: 'Move a show' }).click();
  await page.getByRole('button', { name: '+30 min' }).click();
  await expect(page.getByRole('button', { name: /Move show and/ })).toBeVisible();
  await captureScreen(page, 'move-show');
});

test('empty board', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await expect(page.getByRole('button', { name: 'Add role' })).toBeVisible();
  await captureScreen(page, 'planning-empty');
});
