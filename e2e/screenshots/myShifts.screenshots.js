const { pressButton } = require('../support/controls');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen, captureWithText, signInToDemo } = require('../support/screenshots');
const { createBar, getInstantIn, LONG_NAMES } = require('../support/siteScenario');
const { test, expect, signIn } = require('../support/test');

const DAY_MINUTES = 24 * 60;

test('my shifts', async ({ page }) => {
  await captureReadStates(page, 'my-shifts', {
    path: '/me/shifts',
    openScreen: () => signInToDemo(page, 'crew'),
  });
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await captureScreen(page, 'my-shifts');
  await captureOffline(page, 'my-shifts');

  await pressButton(page, 'My badge');
  await captureScreen(page, 'my-badge');
});

test('changed shifts and their confirmation', async ({ page, festival }) => {
  const { person, shift, createShift } = await createBar(festival, { minutesUntilShift: 40 });
  const assignees = [person];
  const removedShift = await createShift({ starts_at: getInstantIn(DAY_MINUTES), assignees });
  await signIn(page, person);
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();

  await festival.admin.patch(`/shifts/${shift.id}`, {
    version: (await festival.admin.get(`/shifts/${shift.id}`)).version,
    starts_at: getInstantIn(70),
  });
  await festival.admin.delete(`/shifts/${removedShift.id}`);
  await createShift({ starts_at: getInstantIn(2 * DAY_MINUTES), assignees });
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await captureScreen(page, 'my-shifts-changed');

  await pressButton(page, /Changed/);
  await captureScreen(page, 'my-shifts-detail');
  const confirmShift = () => pressButton(page, "I'm coming");
  await captureRefusedWrite(page, 'my-shifts-detail', {
    path: '/me/assignments/{id}/confirmation',
    submit: confirmShift,
  });
  await confirmShift();
  await expect(page.getByText("Your lead can see that you're coming")).toBeVisible();
  await captureScreen(page, 'my-shifts-confirmed');
});

test('my shifts with long names', async ({ page, festival }) => {
  const { person, createShift } = await createBar(festival, { names: LONG_NAMES });
  await createShift({ starts_at: getInstantIn(DAY_MINUTES), assignees: [person] });
  await festival.createTimeEntry(person, { clock_in: getInstantIn(-62) });
  await signIn(page, person);
  await expect(page.getByRole('heading', { name: 'Now' })).toBeVisible();
  await captureScreen(page, 'my-shifts-long-names');

  await pressButton(page, 'My badge');
  await captureScreen(page, 'my-badge-long-names');
});

test('no shifts and no badge', async ({ page, festival }) => {
  await signIn(page, await festival.createUser('Noor Visser', 'crew'));
  await expect(page.getByText('No shifts yet')).toBeVisible();
  await captureScreen(page, 'my-shifts-empty');

  await page.goto('/app/my-badge');
  await expect(page.getByText('No badge yet')).toBeVisible();
  await captureScreen(page, 'my-badge-empty');
});

test('calendar feed', async ({ page, festival }) => {
  const path = '/me/calendar-feed';
  await signIn(page, await festival.createUser('Noor Visser', 'crew'));
  await page.getByRole('tab', { name: 'More' }).click();
  const openScreen = () => pressButton(page, 'Calendar feed');
  await captureReadStates(page, 'calendar-feed', { path, openScreen });
  await captureScreen(page, 'calendar-feed-empty');

  const createAddress = () => pressButton(page, 'Create address');
  await captureRefusedWrite(page, 'calendar-feed', { path, submit: createAddress });
  await createAddress();
  await expect(page.getByText('Your private address')).toBeVisible();
  await captureScreen(page, 'calendar-feed');

  await pressButton(page, 'Back');
  await openScreen();
  await expect(page.getByText(/^On since/)).toBeVisible();
  await captureOffline(page, 'calendar-feed');

  await pressButton(page, 'Revoke address');
  await captureWithText(page, 'calendar-feed-revoke', 'Revoke your address?');
});
