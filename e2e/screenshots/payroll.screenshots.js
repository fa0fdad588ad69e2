const { openMenuItem, pressButton } = require('../support/controls');
const { getDay, getInstant } = require('../support/festival');
const { captureOffline, captureReadStates } = require('../support/screenStates');
const { captureWithText, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

const HOUR_MS = 60 * 60 * 1000;

test('export', async ({ page }) => {
  await signInToDemo(page, 'hours_checker');
  await captureReadStates(page, 'export', {
    path: '/export/preview',
    openScreen: () => openMenuItem(page, 'Export hours'),
  });
  await captureWithText(page, 'export', 'Companies');
  await captureOffline(page, 'export');
});

test('export without hours, and with warnings', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await openMenuItem(page, 'Export hours');
  await captureWithText(page, 'export-empty', 'No hours on these days');

  const company = await festival.createCompany(
    'Van der Heijden and Daughters Event Staffing and Rigging B.V.',
  );
  const person = await festival.createUser('Ruben Kok', 'crew', { company_id: company.id });
  const day = getDay(-2);
  const times = { clock_in: getInstant(day, '10:00'), clock_out: getInstant(day, '18:00') };
  await festival.createTimeEntry(person, times);
  await captureWithText(page, 'export-nothing-approved', 'Nothing is approved yet');

  await page.getByRole('switch', { name: 'Approved only' }).click();
  await expect(page.getByText('1 row · 8h 00m')).toBeVisible();
  await pressButton(page, 'Export and share');
  await page.getByText('Earlier exports').scrollIntoViewIfNeeded();
  await captureWithText(page, 'export-repeated', '1 row was exported before');

  await pressButton(page, 'Export and share');
  await captureWithText(page, 'export-confirmation', 'Export anyway?');

  await page.route(/\/export\?/, (route) => route.abort());
  await pressButton(page, 'Export anyway');
  await captureWithText(page, 'export-refused', "Can't reach server");
});

test('export to Excel with an unsynced kiosk and a changed entry', async ({ page }) => {
  await page.route('**/export/preview?*', async (route) => {
    const preview = await (await route.fetch()).json();
    const lastSyncAt = new Date(Date.now() - 2 * HOUR_MS).toISOString();
    preview.companies[0].changed_count = 1;
    preview.unsynced_kiosks = [
      { display_name: 'Crew Gate kiosk', last_sync_at: lastSyncAt, queue_length: 4 },
    ];
    await route.fulfill({ json: preview });
  });
  await signInToDemo(page, 'hours_checker');
  await openMenuItem(page, 'Export hours');

  await page.getByRole('radio', { name: 'Excel' }).click();
  await page.getByText('4 taps waiting').scrollIntoViewIfNeeded();
  await captureWithText(page, 'export-warnings', "1 kiosk hasn't synced");
});
