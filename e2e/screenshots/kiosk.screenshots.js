const accounts = require('../../dev/accounts.json');
const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn, submitSignIn } = require('../support/test');

const getSearchField = (page) => page.getByRole('searchbox');

test('kiosk search', async ({ page }) => {
  await submitSignIn(
    page,
    accounts.find((account) => account.app_role === 'kiosk'),
  );
  await expect(getSearchField(page)).toBeVisible();
  await captureScreen(page, 'kiosk');

  await getSearchField(page).fill('Sm');
  await captureScreen(page, 'kiosk-search');
});

test('start kiosk', async ({ page }) => {
  await signInToDemo(page, 'lead');
  await page.goto('/app/start-kiosk');
  await expect(page.getByText(/^Ready for/)).toBeVisible();
  await captureScreen(page, 'kiosk-start');
});

test('kiosk results, exit and devices', async ({ page, openDevice, festival }) => {
  const fields = { company_id: (await festival.createCompany('Quayside Staff')).id };
  const crew = await festival.createUser('Lotte Smit', 'crew', { ...fields, badge_code: '00417' });
  await festival.createShift({
    job_role_id: (await festival.createJobRole('Bartender')).id,
    post_id: (await festival.createPost('Harbour Bar')).id,
    assignees: [crew],
  });
  // Holds the countdown, the only one-second interval, while the pictures are taken.
  await page.addInitScript(() => {
    const { setInterval } = window;
    window.setInterval = (callback, delayMs) =>
      delayMs === 1000 ? 0 : setInterval(callback, delayMs);
  });
  await submitSignIn(page, await festival.createUser('Crew Gate kiosk', 'kiosk', fields));

  async function captureScan(code, name) {
    await getSearchField(page).fill(code);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: 'Next person' })).toBeVisible();
    await captureScreen(page, name);
  }
  const showNextPerson = () => page.getByRole('button', { name: 'Next person' }).press('Enter');

  await captureScan('00417', 'kiosk-clocked-in');
  await showNextPerson();
  await captureScan('99999', 'kiosk-unknown-badge');
  await showNextPerson();
  await getSearchField(page).fill('Lotte');
  await page.getByRole('button', { name: 'Clock in instead' }).click();
  await captureScreen(page, 'kiosk-already-clocked-in');
  await showNextPerson();
  await getSearchField(page).fill('Lotte');
  await page.getByRole('button', { name: 'Clock out, Lotte' }).click();
  await captureScreen(page, 'kiosk-clocked-out');
  await showNextPerson();

  await page.getByRole('button', { name: 'Exit' }).click();
  for (const digit of '25802580')
    await page.getByRole('button', { name: digit, exact: true }).click();
  await captureScreen(page, 'kiosk-menu');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Exit' }).click();
  await captureScreen(page, 'kiosk-pin');

  const office = await openDevice();
  await signIn(office, festival.admin);
  await office.goto('/app/devices');
  await expect(office.getByText('Crew Gate kiosk')).toBeVisible();
  await captureScreen(office, 'devices');
});
