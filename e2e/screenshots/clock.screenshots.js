const { testCameraOptions } = require('../support/camera');
const { captureScreen } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

const MINUTE_MS = 60_000;

test.use(testCameraOptions);

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const getInstantIn = (minutes) =>
  new Date((Math.floor(Date.now() / MINUTE_MS) + minutes) * MINUTE_MS).toISOString();

async function createBartender(festival, minutesUntilShift) {
  const noor = await festival.createUser('Noor Visser', 'crew');
  await festival.createPost('Main Gate', { type: 'gate' });
  await festival.createShift({
    job_role_id: (await festival.createJobRole('Bartender')).id,
    post_id: (await festival.createPost('Harbour Bar')).id,
    starts_at: getInstantIn(minutesUntilShift),
    note: 'Black shirt. Report to Sanne.',
    assignees: [noor],
  });
  return noor;
}

async function openClock(page, person) {
  await signIn(page, person);
  await page.getByRole('tab', { name: 'Clock' }).click();
  await expect(page.getByRole('button', { name: 'Add photo' })).toBeVisible();
}

test('clock before a shift', async ({ page, festival }) => {
  await openClock(page, await createBartender(festival, 5));
  await captureScreen(page, 'clock');

  await pressButton(page, 'Add photo');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'clock-photo');
});

test('clock during a shift', async ({ page, festival }) => {
  const noor = await createBartender(festival, -188);
  await festival.createTimeEntry(noor, { clock_in: getInstantIn(-192) });
  await openClock(page, noor);
  await pressButton(page, 'Clock in');
  await captureScreen(page, 'clock-double');
  await pressButton(page, 'OK');

  await page.context().setOffline(true);
  await pressButton(page, 'Take a break');
  await captureScreen(page, 'clock-break');
  await pressButton(page, 'End break');
  await captureScreen(page, 'clock-offline');

  await page.route('**/time-entries/sync', (route) => route.abort());
  await page.context().setOffline(false);
  await expect(page.getByText("Can't sync right now")).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'clock-sync-banner');
  await pressButton(page, 'View');
  await captureScreen(page, 'sync-status-pending');

  await page.context().clearCookies();
  await page.reload();
  await expect(page.getByText("2 clock times haven't been sent")).toBeVisible();
  await page.getByText(/Clock-in at/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sign-in-unsent');
});

test('clock after a missed clock-out', async ({ page, festival }) => {
  const noor = await festival.createUser('Noor Visser', 'crew');
  await festival.createTimeEntry(noor, { clock_in: getInstantIn(-25 * 60) });
  await openClock(page, noor);
  await captureScreen(page, 'clock-overdue');

  await pressButton(page, 'Clock in');
  await captureScreen(page, 'clock-overdue-offer');
});

test('sync status', async ({ page, festival }) => {
  await openClock(page, await festival.createUser('Noor Visser', 'crew'));
  await pressButton(page, 'Clock out');
  await pressButton(page, 'Yes, clock out');
  await pressButton(page, 'View');
  await captureScreen(page, 'sync-status-refused');

  await pressButton(page, 'Clear');
  await pressButton(page, 'Clear list');
  await captureScreen(page, 'sync-status-empty');
});
