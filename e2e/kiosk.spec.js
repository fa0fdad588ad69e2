const {
  enterPin,
  getSearchField,
  installBadgeCamera,
  scanBadge,
  startKiosk,
} = require('./support/kiosk');
const { pauseClock } = require('./support/pauseClock');
const { listEntries } = require('./support/siteScenario');
const { test, expect, signIn } = require('./support/test');

async function createCrew(festival, deviceRole) {
  const company = await festival.createCompany('Quayside Staff');
  const fields = { company_id: company.id };
  return {
    zoe: await festival.createUser('Zoë Smit', 'crew', { ...fields, badge_code: '00417' }),
    soren: await festival.createUser('Søren Berg', 'crew', { ...fields, badge_code: '00418' }),
    operator: await festival.createUser('Crew Gate', deviceRole, fields),
  };
}

/** A result stays for five seconds only, so the test advances the kiosk's time itself. */
async function startPausedKiosk(page, account) {
  await page.clock.install();
  await startKiosk(page, account);
  await pauseClock(page);
}

test('acceptance check 6: kiosk', async ({ page, festival }) => {
  const { zoe, operator } = await createCrew(festival, 'kiosk');
  await startPausedKiosk(page, operator);

  await getSearchField(page).fill('00417');
  await page.getByRole('button', { name: 'Clock in, Zoë Smit' }).click();

  await expect(page.getByText('Clocked in at')).toBeVisible();
  await page.clock.runFor(4000);
  await expect(page.getByText('Back to search in 1 second')).toBeVisible();
  await page.clock.runFor(1000);
  await expect(getSearchField(page)).toHaveValue('');
  await expect
    .poll(() => listEntries(festival))
    .toMatchObject([{ user_id: zoe.id, source: 'kiosk' }]);
});

test('a keyboard-type scanner clocks each person once, also offline', async ({
  page,
  festival,
}) => {
  const { operator } = await createCrew(festival, 'kiosk');
  await startPausedKiosk(page, operator);
  await page.context().setOffline(true);

  await scanBadge(page, '00417');
  await expect(page.getByRole('status', { name: /^Zoë Smit\. Clocked in/ })).toBeVisible();
  await expect(page.getByText('1 to sync')).toBeVisible();
  await scanBadge(page, '00418');
  await expect(page.getByText('2 to sync')).toBeVisible();
  await scanBadge(page, '00417');
  await expect(page.getByText('You are already clocked in since')).toBeVisible();
  await page.clock.resume();
  await page.context().setOffline(false);

  await expect
    .poll(() => listEntries(festival))
    .toMatchObject([{ status: 'open' }, { status: 'open' }]);
});

test('the scanner still works after buttons were pressed', async ({ page, festival }) => {
  const { operator } = await createCrew(festival, 'kiosk');
  await startPausedKiosk(page, operator);
  await page.getByRole('button', { name: 'Exit' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getSearchField(page)).toBeFocused();

  await scanBadge(page, '00417');
  await expect(page.getByText('Clocked in at')).toBeVisible();
  await page.clock.runFor(1000);
  await page.getByRole('button', { name: 'Clock out instead' }).click();
  await expect(page.getByText('Clocked out at')).toBeVisible();
  await scanBadge(page, '00418');

  await expect(page.getByText('Søren Berg')).toBeVisible();
});

test('the camera reports a badge that the browser detects', async ({ page, festival }) => {
  const { operator } = await createCrew(festival, 'kiosk');
  await installBadgeCamera(page, ['00417']);
  await startKiosk(page, operator);

  await page.getByRole('button', { name: 'Scan a badge' }).click();

  await expect.poll(() => listEntries(festival)).toMatchObject([{ status: 'open' }]);
});

test("the back button and addresses do not leave a lead's kiosk, but the PIN does", async ({
  page,
  festival,
}) => {
  const { operator } = await createCrew(festival, 'lead');
  await signIn(page, operator);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Start kiosk' }).click();
  await enterPin(page, '25802580');
  await expect(getSearchField(page)).toBeVisible();

  await page.goBack();
  await expect(getSearchField(page)).toBeVisible();
  await page.goto('/app/more');
  await expect(getSearchField(page)).toBeVisible();
  await page.getByRole('button', { name: 'Exit' }).click();
  await enterPin(page, '2580');

  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('a running kiosk appears under Devices', async ({ page, openDevice, festival }) => {
  const { operator } = await createCrew(festival, 'kiosk');
  await startKiosk(page, operator);
  const path = `/devices?project_id=${festival.project.id}`;
  await expect.poll(async () => (await festival.admin.get(path)).items).toHaveLength(1);
  const adminPage = await openDevice();
  await signIn(adminPage, festival.admin);

  await adminPage.goto('/app/devices');

  await expect(adminPage.getByText('In contact')).toBeVisible();
});
