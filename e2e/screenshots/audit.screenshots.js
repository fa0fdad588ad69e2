const { openMenuItem, pressButton } = require('../support/controls');
const { getDay, getInstant } = require('../support/festival');
const { captureOffline, captureReadStates } = require('../support/screenStates');
const { captureWithText, LONG_NAME, signInToDemo } = require('../support/screenshots');
const { test, signIn } = require('../support/test');

test('audit log', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await captureReadStates(page, 'audit', {
    path: '/audit',
    openScreen: () => openMenuItem(page, 'Audit log'),
  });
  await captureWithText(page, 'audit', 'Read-only');
  await captureOffline(page, 'audit');

  await pressButton(page, 'Person: All');
  await captureWithText(page, 'audit-person', 'Amira Berg');
  await pressButton(page, 'Close');

  await pressButton(page, 'Day: All');
  await captureWithText(page, 'audit-day', 'Show this day');
  await pressButton(page, 'Close');

  await pressButton(page, /^Search$/);
  await page.getByRole('searchbox').fill('nobody');
  await captureWithText(page, 'audit-no-match', 'Clear filters');
});

test('audit log of a correction', async ({ page, festival }) => {
  const checker = await festival.createUser(LONG_NAME, 'hours_checker');
  await signIn(page, checker);
  await openMenuItem(page, 'Audit log');
  await captureWithText(page, 'audit-empty', 'Nothing has changed yet');

  const person = await festival.createUser('Ruben Kok', 'crew');
  const day = getDay(-2);
  const entry = await festival.createTimeEntry(person, {
    clock_in: getInstant(day, '13:52'),
    clock_out: getInstant(getDay(-1), '07:04'),
  });
  await checker.patch(`/time-entries/${entry.id}`, {
    version: 1,
    clock_out: getInstant(day, '23:10'),
    reason: 'Forgot to clock out',
  });
  await pressButton(page, 'Refresh');
  await captureWithText(page, 'audit-correction', 'Forgot to clock out');

  await pressButton(page, /Created.*Time entry/);
  await captureWithText(page, 'audit-entry', "Show this record's history");
});

test('audit log of accounts and settings', async ({ page, festival }) => {
  const { admin } = festival;
  const person = await festival.createUser('Ruben Kok', 'crew');
  await admin.put('/permissions', {
    items: [{ app_role: 'planner', permission: 'schedule.edit', allowed: false }],
  });
  await admin.patch('/organization', { photo_retention_days: 30 });
  await admin.delete(`/users/${person.id}/sessions`);
  await signIn(page, admin);
  await openMenuItem(page, 'Audit log');
  await captureWithText(page, 'audit-organization', 'Signed out everywhere');

  await pressButton(page, /Organization settings/);
  await pressButton(page, "Show this record's history");
  await captureWithText(page, 'audit-record', 'Clock photos kept for');
});
