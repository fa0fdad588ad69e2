const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { ROOT_DIRECTORY } = require('./support/environment');
const { pauseClock } = require('./support/pauseClock');
const { createBar, getInstantIn } = require('./support/siteScenario');
const { test, expect, signIn } = require('./support/test');

async function openOnSite(page, account) {
  await signIn(page, account);
  await page.getByRole('tab', { name: 'On site' }).click();
  await expect(page.getByRole('status', { name: /^Live/ })).toBeVisible();
}

const getPin = (page) =>
  page.getByRole('group', { name: 'Site map' }).getByRole('button', { name: /^Harbour Bar/ });

async function getPosition(festival) {
  const [post] = (await festival.admin.get(`/projects/${festival.project.id}`)).posts;
  return [post.map_x, post.map_y].map((value) => Number(value.toFixed(2)));
}

test('acceptance check 7: site map', async ({ festival, page, openDevice }) => {
  const { person: noor } = await createBar(festival);
  const crewPhone = await openDevice();
  await signIn(crewPhone, noor);
  await crewPhone.getByRole('tab', { name: 'Clock' }).click();
  // With its timers paused the viewer cannot poll, so only the socket can bring the change.
  await page.clock.install();
  await openOnSite(page, festival.admin);
  await expect(getPin(page)).toContainText('0/2');
  await pauseClock(page);

  await crewPhone.getByRole('button', { name: 'Clock in', exact: true }).click();

  await expect(getPin(page)).toContainText('1/2');
  await expect(getPin(page)).toContainText('Noor Visser');
});

test("a lead's offline check-in reaches the map when the network returns", async ({
  festival,
  page,
  openDevice,
}) => {
  const { createMember } = await createBar(festival);
  const leadPhone = await openDevice();
  await openOnSite(leadPhone, await createMember('Sanne Koster', 'lead'));
  await openOnSite(page, festival.admin);
  const checkInButton = leadPhone.getByRole('button', { name: 'Check in Noor Visser' });
  await expect(checkInButton).toBeVisible();

  await leadPhone.context().setOffline(true);
  await checkInButton.click();
  await expect(leadPhone.getByText('Saved, will sync')).toBeVisible();
  await leadPhone.context().setOffline(false);

  await expect(getPin(page)).toContainText('1/2');
  await expect(leadPhone.getByText('Saved, will sync')).toBeHidden();
  await expect(leadPhone.getByText('1 of 2 present')).toBeVisible();
});

test('closing a bar clocks out people who clocked in on their own phones', async ({
  festival,
  page,
}) => {
  const { person: noor } = await createBar(festival);
  await festival.createTimeEntry(noor, { clock_in: getInstantIn(-10) });
  await openOnSite(page, festival.admin);
  await page.getByRole('tab', { name: 'Bars' }).click();

  await page.getByRole('button', { name: 'Clock all out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Clock out' }).click();

  const getRollCall = () => festival.admin.get(`/roll-call?project_id=${festival.project.id}`);
  await expect.poll(getRollCall).toMatchObject({ total_count: 0 });
  await expect(page.getByRole('heading', { name: /^Clocked out/ })).toBeVisible();
});

test('a dragged pin moves by the distance of the pointer', async ({ festival, page }) => {
  await createBar(festival);
  await openOnSite(page, festival.admin);
  await page.getByRole('button', { name: 'Position posts' }).click();
  await getPin(page).hover();
  const { x, y, width, height } = await getPin(page).boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 2 + page.viewportSize().width / 5, y + height / 2, {
    steps: 4,
  });
  await page.mouse.up();

  await expect.poll(() => getPosition(festival)).toEqual([0.6, 0.5]);
});

test('a tap on the map positions the chosen post', async ({ festival, page }) => {
  await festival.createPost('Harbour Bar');
  await openOnSite(page, festival.admin);
  await page.getByRole('button', { name: 'Position posts' }).click();
  await page.getByRole('button', { name: 'Post: Choose a post' }).click();
  await page.getByRole('radio', { name: /Harbour Bar/ }).click();

  await page
    .getByRole('group', { name: 'Site map' })
    .click({ position: { x: page.viewportSize().width / 4, y: 220 } });

  await expect(getPin(page)).toBeVisible();
  await expect(page.getByText('Harbour Bar moved')).toBeVisible();
  expect((await getPosition(festival))[0]).toBeCloseTo(0.25, 1);
});

test('a two-finger pinch zooms the map around the fingers', async ({ festival, openDevice }) => {
  await createBar(festival);
  const page = await openDevice({ hasTouch: true });
  await openOnSite(page, festival.admin);
  const initialBox = await getPin(page).boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, spread) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: spread ? [-spread, spread].map((offset) => ({ x: 280, y: 480 + offset })) : [],
    });

  await sendTouches('touchStart', 30);
  for (const spread of [40, 50, 60, 70, 80, 90, 100]) await sendTouches('touchMove', spread);
  await sendTouches('touchEnd');

  await expect
    .poll(async () => (await getPin(page).boundingBox()).x)
    .toBeLessThan(initialBox.x - 40);
});

test('an uploaded map image appears for another viewer', async ({ festival, page, openDevice }) => {
  const { createMember } = await createBar(festival);
  const managerPhone = await openDevice();
  await openOnSite(managerPhone, await createMember('Bas Terpstra', 'company_manager'));
  await openOnSite(page, festival.admin);
  const buffer = await readFile(path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'map.png', mimeType: 'image/png', buffer }),
  );

  await page.getByRole('button', { name: 'Position posts' }).click();
  await page.getByRole('button', { name: 'Map image' }).click();
  await page.getByRole('button', { name: /Upload an image/ }).click();

  await expect(managerPhone.getByRole('group', { name: 'Site map' }).locator('img')).toBeVisible();
});

test('a deactivated viewer is signed out without touching the app', async ({ festival, page }) => {
  const planner = await festival.createUser('Eva Lindgren', 'planner');
  const socketOpened = page.waitForEvent('websocket', { timeout: 60_000 });
  await openOnSite(page, planner);
  const socketClosed = (await socketOpened).waitForEvent('close');

  await festival.admin.patch(`/users/${planner.id}`, { active: false });

  await socketClosed;
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
