const { getDay, getInstant } = require('../support/festival');
const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

async function openMenuItem(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

test('export', async ({ page }) => {
  await signInToDemo(page, 'hours_checker');
  await openMenuItem(page, 'Export hours');
  await expect(page.getByText(/rows · /)).toBeVisible();
  await captureScreen(page, 'export');
});

test('export without hours, and with warnings', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await openMenuItem(page, 'Export hours');
  await expect(page.getByText('No hours on these days')).toBeVisible();
  await captureScreen(page, 'export-empty');

  const company = await festival.createCompany(
    'Van der Heijden and Daughters Event Staffing and Rigging B.V.',
  );
  const person = await festival.createUser('Ruben Kok', 'crew', { company_id: company.id });
  const day = getDay(-2);
  const times = { clock_in: getInstant(day, '10:00'), clock_out: getInstant(day, '18:00') };
  await festival.createTimeEntry(person, times);
  await page.reload();
  await page.getByRole('switch', { name: 'Approved only' }).click();
  await expect(page.getByText('1 row · 8h 00m')).toBeVisible();
  await page.getByRole('button', { name: 'Export and share' }).click();
  await page.getByText('Earlier exports').scrollIntoViewIfNeeded();
  await captureScreen(page, 'export-repeated');
});

test('audit log', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await openMenuItem(page, 'Audit log');
  await expect(page.getByText('Read-only')).toBeVisible();
  await captureScreen(page, 'audit-log');

  await page.getByRole('button', { name: 'Person: All' }).click();
  await expect(page.getByRole('radio', { name: /Marit de Wit/ })).toBeVisible();
  await captureScreen(page, 'audit-log-person');
});

test('audit log of a correction', async ({ page, festival }) => {
  const person = await festival.createUser('Ruben Kok', 'crew');
  const jobRole = await festival.createJobRole('Stagehand');
  await festival.createShift({ job_role_id: jobRole.id, assignees: [person] });
  const day = getDay(-2);
  const entry = await festival.createTimeEntry(person, {
    clock_in: getInstant(day, '13:52'),
    clock_out: getInstant(getDay(-1), '07:04'),
  });
  await festival.admin.patch(`/time-entries/${entry.id}`, {
    version: 1,
    clock_out: getInstant(day, '23:10'),
    reason: 'Forgot to clock out',
  });
  await signIn(page, festival.admin);
  await openMenuItem(page, 'Audit log');
  await expect(page.getByText('Forgot to clock out')).toBeVisible();
  await captureScreen(page, 'audit-log-correction');

  await page.getByRole('button', { name: /Created.*Time entry/ }).click();
  await captureScreen(page, 'audit-log-entry');
});
