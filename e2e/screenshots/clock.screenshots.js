const { testCameraOptions } = require('../support/camera');
const { captureOffline } = require('../support/screenStates');
const { captureScreen, captureWithText } = require('../support/screenshots');
const { createBar, fillStorage, getInstantIn, LONG_NAMES } = require('../support/siteScenario');
const { test, expect, signIn } = require('../support/test');

test.use(testCameraOptions);

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

async function openClock(page, person) {
  await signIn(page, person);
  await page.getByRole('tab', { name: 'Clock' }).click();
  await expect(page.getByRole('heading', { name: 'Clock' })).toBeVisible();
}

test('clock before a shift', async ({ page, festival }) => {
  const { person } = await createBar(festival, { minutesUntilShift: 5 });
  await festival.createPost('Main Gate', { type: 'gate' });
  await openClock(page, person);
  await expect(page.getByText(/^Next shift/)).toBeVisible();
  await captureScreen(page, 'clock');
  await captureOffline(page, 'clock');

  await pressButton(page, 'Change post');
  await captureScreen(page, 'clock-post');
  await pressButton(page, 'Close');

  await fillStorage(page);
  await pressButton(page, 'Clock in');
  await expect(page.getByText("Your time wasn't saved")).toBeVisible();
  await captureScreen(page, 'clock-storage-full');
});

test('clock hours before a shift', async ({ page, festival }) => {
  const { person } = await createBar(festival, { minutesUntilShift: 5 * 60 });
  await openClock(page, person);
  await captureWithText(page, 'clock-too-early', 'Clocking in now counts as unplanned');

  await pressButton(page, 'Clock in');
  await expect(page.getByText('Unplanned work')).toBeVisible();
  await expect(page.getByRole('button', { name: 'to sync' })).toHaveCount(0);
  await captureScreen(page, 'clock-unplanned');
});

test('clock without its shifts', async ({ page, festival }) => {
  let releaseReads;
  const readsReleased = new Promise((resolve) => (releaseReads = resolve));
  await page.route('**/me/shifts?*', (route) => readsReleased.then(() => route.abort()));
  await openClock(page, await festival.createUser('Noor Visser', 'crew'));
  await captureScreen(page, 'clock-loading');

  releaseReads();
  await expect(page.getByText("Your shifts couldn't be loaded")).toBeVisible();
  await captureScreen(page, 'clock-failed');
});

test('clock photo', async ({ page, festival }) => {
  await openClock(page, await festival.createUser('Noor Visser', 'crew'));
  await pressButton(page, 'Add photo');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreen(page, 'clock-photo');

  await pressButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Use photo' })).toBeVisible();
  await captureScreen(page, 'clock-photo-preview');
  await pressButton(page, 'Use photo');
  await captureWithText(page, 'clock-photo-added', 'Photo added');
  await pressButton(page, 'Photo added');
  await captureWithText(page, 'clock-photo-kept', 'Remove photo');
  await pressButton(page, 'Remove photo');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await pressButton(page, 'Add photo');
  await expect(page.getByText("The camera isn't available")).toBeVisible();
  await captureScreen(page, 'clock-photo-unavailable');
});

test('clock during a shift', async ({ page, festival }) => {
  const { person } = await createBar(festival, { minutesUntilShift: -188 });
  await festival.createTimeEntry(person, { clock_in: getInstantIn(-192) });
  await openClock(page, person);
  await expect(page.getByText('Worked so far')).toBeVisible();
  await pressButton(page, 'Clock in');
  await captureScreen(page, 'clock-double');
  await pressButton(page, 'OK');

  await page.context().setOffline(true);
  await pressButton(page, 'Take a break');
  await captureScreen(page, 'clock-break');
  await pressButton(page, 'End break');
  await captureScreen(page, 'clock-unsent');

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

test('clock with long names', async ({ page, festival }) => {
  const { person } = await createBar(festival, { names: LONG_NAMES });
  await festival.createTimeEntry(person, { clock_in: getInstantIn(-62) });
  await openClock(page, person);
  await expect(page.getByText('Worked so far')).toBeVisible();
  await captureScreen(page, 'clock-long-names');
});

test('clock after 16 hours of a running shift', async ({ page, festival }) => {
  const { createMember, createShift } = await createBar(festival);
  const bram = await createMember('Bram Smeets', 'crew');
  const startsAt = getInstantIn(-17 * 60);
  await createShift({ starts_at: startsAt, ends_at: getInstantIn(60), assignees: [bram] });
  await festival.createTimeEntry(bram, { clock_in: startsAt });
  await openClock(page, bram);
  await captureWithText(page, 'clock-overlong', 'Over 16 hours');
});

test('clock after a missed clock-out', async ({ page, festival }) => {
  const noor = await festival.createUser('Noor Visser', 'crew');
  await festival.createTimeEntry(noor, { clock_in: getInstantIn(-25 * 60) });
  await openClock(page, noor);
  await expect(page.getByText('Over 16 hours')).toBeVisible();
  await captureScreen(page, 'clock-overdue');

  await pressButton(page, 'Clock in');
  await captureScreen(page, 'clock-overdue-offer');
});

test('a clock-out without a clock-in', async ({ page, festival }) => {
  await openClock(page, await festival.createUser('Noor Visser', 'crew'));
  await pressButton(page, 'Clock out');
  await captureScreen(page, 'clock-out-confirmation');
  await pressButton(page, 'Yes, clock out');
  await expect(page.getByRole('button', { name: 'View' })).toBeVisible();
  await captureScreen(page, 'clock-refused');

  await pressButton(page, 'View');
  await captureScreen(page, 'sync-status-refused');
  await pressButton(page, 'Clear');
  await pressButton(page, 'Clear list');
  await captureScreen(page, 'sync-status-empty');
});
