const { formatInTimeZone } = require('date-fns-tz');
const { listEntries } = require('./support/siteScenario');
const { test, expect, signIn } = require('./support/test');
const { TIME_ZONE } = require('./support/festival');

const SYNC_URL = '**/time-entries/sync';
const HOUR_MS = 60 * 60 * 1000;

const formatProjectTime = (instant) => formatInTimeZone(instant, TIME_ZONE, 'HH:mm');
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function openClock(page, person) {
  await signIn(page, person);
  await page.getByRole('tab', { name: 'Clock' }).click();
  await expect(page.getByText('Loading your shifts')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeVisible();
}

test('acceptance check 4: offline clocking', async ({ page, openDevice, festival }) => {
  const noor = await festival.createUser('Noor Visser', 'crew');
  await openClock(page, noor);
  await page.context().setOffline(true);
  const tappedAt = new Date(Date.now() - HOUR_MS / 2);
  await page.clock.setFixedTime(tappedAt);

  await pressButton(page, 'Clock in');
  await expect(page.getByRole('heading', { name: 'Clock' })).toBeVisible();
  await expect(page.getByText(/No network\. Your .* clock-in is kept/)).toBeVisible();
  await expect(page.getByText('Saved, will sync').last()).toBeVisible();
  expect(await listEntries(festival)).toEqual([]);
  await page.clock.setSystemTime(new Date());
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: '1 to sync' })).toHaveCount(0);

  const [entry] = await listEntries(festival);
  expect(new Date(entry.clock_in)).toEqual(tappedAt);
  const checkerPage = await openDevice();
  await signIn(checkerPage, await festival.createUser('Chris Checker', 'hours_checker'));
  await checkerPage.getByRole('tab', { name: 'Hours' }).click();
  await expect(checkerPage.getByText('Noor Visser')).toBeVisible();
  await expect(checkerPage.getByText(formatProjectTime(tappedAt)).first()).toBeVisible();
});

test('acceptance check 5: double clock-in', async ({ page, festival }) => {
  const noor = await festival.createUser('Noor Visser', 'crew');
  const clockIn = new Date(Date.now() - HOUR_MS);
  await festival.createTimeEntry(noor, { clock_in: clockIn });
  await openClock(page, noor);
  await expect(page.getByText('Worked so far')).toBeVisible();

  await pressButton(page, 'Clock in');

  await expect(
    page.getByText(`You are already clocked in since ${formatProjectTime(clockIn)}`),
  ).toBeVisible();
  expect(await listEntries(festival)).toHaveLength(1);
});

test('the server refuses a double clock-in that the device could not know of', async ({
  page,
  festival,
}) => {
  const noor = await festival.createUser('Noor Visser', 'crew');
  await openClock(page, noor);
  await page.context().setOffline(true);
  const clockIn = new Date(Date.now() - HOUR_MS);
  await festival.createTimeEntry(noor, { clock_in: clockIn });

  await expect(page.getByText('Not clocked in')).toBeVisible();
  await page.route('**/me/shifts*', (route) => route.abort());
  await pressButton(page, 'Clock in');
  await page.context().setOffline(false);

  await expect(
    page.getByText(`You are already clocked in since ${formatProjectTime(clockIn)}`),
  ).toBeVisible();
  expect(await listEntries(festival)).toHaveLength(1);
});

test('an unsent day survives a reload and a lost response as one entry', async ({
  page,
  festival,
}) => {
  await openClock(page, await festival.createUser('Noor Visser', 'crew'));
  await page.route(SYNC_URL, (route) => route.abort());
  const finishedAt = Date.now();
  await page.clock.setFixedTime(finishedAt - 8 * HOUR_MS);
  await pressButton(page, 'Clock in');
  await expect(page.getByText('Worked so far')).toBeVisible();
  await page.clock.setFixedTime(finishedAt);
  await pressButton(page, 'Clock out');
  await expect(page.getByRole('button', { name: '2 to sync' }).last()).toBeVisible();

  await page.unroute(SYNC_URL);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(SYNC_URL, dropResponse, { times: 1 });
  await page.reload();

  await expect(page.getByText('Not clocked in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'to sync' })).toHaveCount(0, { timeout: 60_000 });
  expect(await listEntries(festival)).toMatchObject([{ worked_minutes: 480 }]);
});

test('a tap from a closed tab is sent by the tab that stays open', async ({ page, festival }) => {
  await openClock(page, await festival.createUser('Noor Visser', 'crew'));
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/clock');
  await expect(otherTab.getByText('No shift coming up').last()).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(otherTab, 'Clock in');
  await expect(otherTab.getByText('Worked so far')).toBeVisible();
  await otherTab.close();
  await page.context().setOffline(false);

  await expect(page.getByText('Worked so far')).toBeVisible();
  await expect.poll(() => listEntries(festival)).toHaveLength(1);
});
