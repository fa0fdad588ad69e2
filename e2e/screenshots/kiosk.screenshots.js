const accounts = require('../../dev/accounts.json');
const { pressButton } = require('../support/controls');
const {
  enterPin,
  getSearchField,
  installBadgeCamera,
  scanBadge,
  startKiosk,
} = require('../support/kiosk');
const { captureOffline, captureReadStates } = require('../support/screenStates');
const { captureScreen, captureWithText, signInToDemo } = require('../support/screenshots');
const { createBar, fillStorage, getInstantIn, LONG_NAMES } = require('../support/siteScenario');
const { test, expect, signIn, submitSignIn } = require('../support/test');

// The result's countdown and the abandoned-search timer would end a state during its pictures.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { setInterval } = window;
    window.setInterval = (callback, delayMs) =>
      [1000, 30_000].includes(delayMs) ? 0 : setInterval(callback, delayMs);
  }),
);

async function captureResult(page, name) {
  await expect(page.getByRole('button', { name: 'Next person' })).toBeVisible();
  await captureScreen(page, name);
  await pressButton(page, 'Next person');
  await expect(getSearchField(page)).toBeFocused();
}

test('kiosk search', async ({ page }) => {
  await submitSignIn(
    page,
    accounts.find((account) => account.app_role === 'kiosk'),
  );
  await expect(page.getByText(/^Ready for/)).toBeVisible();
  await captureScreen(page, 'kiosk-first-pin');

  await enterPin(page, '25802580');
  await expect(getSearchField(page)).toBeVisible();
  await captureScreen(page, 'kiosk');
  await captureOffline(page, 'kiosk');

  await getSearchField(page).fill('Sm');
  await captureScreen(page, 'kiosk-search');
  await getSearchField(page).fill('Qqq');
  await captureScreen(page, 'kiosk-no-match');
});

test('kiosk without people', async ({ page, festival }) => {
  await captureReadStates(page, 'kiosk', {
    path: '/roster',
    async openScreen() {
      await submitSignIn(page, await festival.createUser('Crew Gate kiosk', 'kiosk'));
      await enterPin(page, '25802580');
    },
  });
  await expect(page.getByText('Nobody to clock yet')).toBeVisible();
  await captureScreen(page, 'kiosk-empty');
});

test('start kiosk', async ({ page }) => {
  await signInToDemo(page, 'lead');
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, 'Start kiosk');
  await expect(page.getByText(/^Ready for/)).toBeVisible();
  await captureScreen(page, 'kiosk-start');
});

test('kiosk results', async ({ page, festival }) => {
  const { createMember, createShift } = await createBar(festival);
  const lotte = await createMember('Lotte Smit', 'crew');
  await createShift({ starts_at: getInstantIn(20 * 60), assignees: [lotte] });
  const bram = await createMember('Bram Smeets', 'crew', { badge_code: '00418' });
  await festival.createTimeEntry(bram, { clock_in: getInstantIn(-25 * 60) });
  await startKiosk(page, await createMember('Crew Gate kiosk', 'kiosk'));

  await scanBadge(page, '00417');
  await captureResult(page, 'kiosk-clocked-in');
  await scanBadge(page, '99999');
  await captureResult(page, 'kiosk-unknown-badge');
  await scanBadge(page, '00417');
  await captureResult(page, 'kiosk-already-clocked-in');
  await scanBadge(page, '00418');
  await captureResult(page, 'kiosk-overdue');
  await getSearchField(page).fill('Lotte');
  await pressButton(page, 'Clock out instead, Lotte');
  await expect(page.getByText(/^No clock-in found/)).toBeVisible();
  await captureResult(page, 'kiosk-unmatched');

  await page.context().setOffline(true);
  await getSearchField(page).fill('Noor');
  await pressButton(page, 'Clock out, Noor');
  await captureResult(page, 'kiosk-clocked-out');

  await page.route('**/time-entries/sync', (route) => route.abort());
  await page.context().setOffline(false);
  await expect(page.getByText("Can't sync right now")).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'kiosk-sync-failure');

  await pressButton(page, 'Exit');
  await enterPin(page, '2580');
  await captureWithText(page, 'kiosk-menu-unsent', 'Sync now');
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'kiosk-sign-out', 'Sign out of this kiosk?');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await fillStorage(page);
  await getSearchField(page).fill('Noor');
  await pressButton(page, 'Clock in, Noor');
  await captureResult(page, 'kiosk-storage-full');
});

test('kiosk results that the server refused', async ({ page, festival }) => {
  const { createMember } = await createBar(festival);
  await createMember('Bram Smeets', 'crew', { badge_code: '00418' });
  await startKiosk(page, await createMember('Crew Gate kiosk', 'kiosk'));
  const answerSyncWith = (outcome) =>
    page.route('**/time-entries/sync', (route) => {
      const { entries } = route.request().postDataJSON();
      const results = entries.map(({ id }) => ({ id, outcome, needs_review: true }));
      return route.fulfill({ json: { results } });
    });

  await answerSyncWith('invalid');
  await scanBadge(page, '00417');
  await expect(page.getByText(/^This kiosk can't clock you/)).toBeVisible();
  await captureResult(page, 'kiosk-refused');

  await answerSyncWith('conflict');
  await scanBadge(page, '00418');
  await expect(page.getByText(/^Your hours will be checked/)).toBeVisible();
  await captureResult(page, 'kiosk-kept-for-review');
});

test('kiosk camera and long names', async ({ page, festival }) => {
  const { createMember } = await createBar(festival, { names: LONG_NAMES });
  await installBadgeCamera(page, []);
  await startKiosk(page, await createMember('Crew Gate kiosk', 'kiosk'));

  await getSearchField(page).fill('Maria');
  await captureScreen(page, 'kiosk-search-long-names');
  await pressButton(page, 'Clock in, Maria');
  await captureResult(page, 'kiosk-result-long-names');

  await pressButton(page, 'Scan a badge');
  await captureScreen(page, 'kiosk-camera');

  await getSearchField(page).fill('Maria');
  await pressButton(page, 'Clock out, Maria');
  await captureWithText(page, 'kiosk-camera-result', 'Clocked out at');
});

test('leaving the kiosk', async ({ page, festival }) => {
  const { createMember } = await createBar(festival);
  await startKiosk(page, await createMember('Crew Gate kiosk', 'kiosk'));

  await pressButton(page, 'Exit');
  await captureScreen(page, 'kiosk-pin');
  await enterPin(page, '2580');
  await captureScreen(page, 'kiosk-menu');
  await pressButton(page, 'Change PIN');
  await captureWithText(page, 'kiosk-change-pin', 'Choose a 4-digit PIN');
  await enterPin(page, '13571111');
  await captureWithText(page, 'kiosk-change-pin-mismatch', /^The PINs differed/);
  await pressButton(page, 'Close');

  await pressButton(page, 'Exit');
  await enterPin(page, '1111'.repeat(5));
  await expect(page.getByText(/^Too many attempts/)).toBeVisible();
  await captureScreen(page, 'kiosk-pin-locked');
  await pressButton(page, 'Forgot the PIN?');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'kiosk-pin-recovery-refused');
});

test('devices', async ({ page, festival }) => {
  const { createMember } = await createBar(festival);
  await signIn(page, await festival.createUser('Marit de Wit', 'hours_checker'));
  await page.getByRole('tab', { name: 'More' }).click();
  const openScreen = () => pressButton(page, 'Devices');
  await captureReadStates(page, 'devices', { path: '/devices', openScreen });
  await captureScreen(page, 'devices-empty');

  for (const [name, appRole, queueLength] of [
    ['Crew Gate kiosk', 'kiosk', 0],
    [LONG_NAMES.person, 'lead', 12],
  ]) {
    const operator = await createMember(name, appRole);
    await operator.post('/time-entries/sync', {
      device_id: operator.id,
      project_id: festival.project.id,
      sent_at: new Date().toISOString(),
      queue_length: queueLength,
      entries: [],
    });
  }
  await pressButton(page, 'Back');
  await openScreen();
  await expect(page.getByText('Crew Gate kiosk')).toBeVisible();
  await captureScreen(page, 'devices');
  await captureOffline(page, 'devices');

  await page.clock.setSystemTime(getInstantIn(10));
  await pressButton(page, 'Back');
  await openScreen();
  await captureWithText(page, 'devices-silent', 'No contact');
});
