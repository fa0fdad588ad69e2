const path = require('node:path');
const { pressButton } = require('../support/controls');
const { ROOT_DIRECTORY } = require('../support/environment');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen, captureWithText, signInToDemo } = require('../support/screenshots');
const { createBar, getInstantIn, LONG_NAMES } = require('../support/siteScenario');
const { test, expect, signIn } = require('../support/test');

async function openSection(page, name) {
  await page.getByRole('tab', { name: 'On site' }).click();
  await page.getByRole('tab', { name, exact: true }).click();
  await expect(page.getByRole('status', { name: /^Live/ })).toBeVisible();
}

async function chooseNextDay(page) {
  await pressButton(page, /^Day:/);
  const dayOptions = page.getByRole('radio');
  await expect(dayOptions.filter({ hasText: 'Today' })).toBeVisible();
  const todayIndex = (await dayOptions.allTextContents()).findIndex((text) =>
    text.includes('Today'),
  );
  await dayOptions.nth(todayIndex + 1).click();
}

test('site map', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await captureReadStates(page, 'site-map', {
    path: '/posts/presence',
    openScreen: () => openSection(page, 'Map'),
  });
  await captureScreen(page, 'site-map');
  await captureOffline(page, 'site-map', /^As of/);

  await pressButton(page, /^List of posts/);
  await captureScreen(page, 'site-map-posts');
  await page.getByRole('searchbox').last().fill('Qqq');
  await captureScreen(page, 'site-map-posts-no-match');
  await pressButton(page, 'Close');

  await captureReadStates(page, 'site-map-post', {
    path: '/posts/{id}/crew',
    openScreen: () => pressButton(page, /^Harbour Bar/),
  });
  await captureScreen(page, 'site-map-post');
});

test('positioning posts', async ({ page, festival }) => {
  await createBar(festival);
  await festival.createPost('Main Gate', { type: 'gate' });
  await signIn(page, festival.admin);
  await openSection(page, 'Map');
  await pressButton(page, '1 post is not on the map');
  await pressButton(page, /^Main Gate/);
  await expect(page.getByText(/^Nobody is here/)).toBeVisible();
  await captureScreen(page, 'site-map-post-empty');

  await pressButton(page, 'Put it on the map');
  const centrePost = () => pressButton(page, 'Put in the centre');
  await captureRefusedWrite(page, 'site-map-positioning', {
    path: '/posts/{id}',
    submit: centrePost,
  });
  await centrePost();
  await expect(page.getByText('Main Gate moved')).toBeVisible();
  await captureScreen(page, 'site-map-positioning');

  await pressButton(page, 'Map image');
  await captureScreen(page, 'site-map-image');

  page.on('filechooser', (chooser) =>
    chooser.setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png')),
  );
  await pressButton(page, /^Upload an image/);
  await expect(page.getByRole('group', { name: 'Site map' }).locator('img')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await captureScreen(page, 'site-map-uploaded');
});

test('headcount', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await captureReadStates(page, 'headcount', {
    path: '/headcount',
    openScreen: () => openSection(page, 'Headcount'),
  });
  await captureScreen(page, 'headcount');
  await captureOffline(page, 'headcount');

  await chooseNextDay(page);
  await captureWithText(page, 'headcount-later-day', 'requested at the peak');
});

test('roll call', async ({ page }) => {
  await captureReadStates(page, 'roll-call', {
    path: '/roll-call',
    async openScreen() {
      await signInToDemo(page, 'planner');
      await page.getByRole('tab', { name: 'More' }).click();
      await pressButton(page, 'Roll call');
    },
  });
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'roll-call');
  await captureOffline(page, 'roll-call');

  await page.getByRole('searchbox').last().fill('Qqq');
  await captureScreen(page, 'roll-call-no-match');
});

test('bar view', async ({ page }) => {
  await signInToDemo(page, 'lead');
  await captureReadStates(page, 'bar-view', {
    path: '/posts/{id}/check-in-list',
    openScreen: () => openSection(page, 'Bars'),
  });
  await captureScreen(page, 'bar-view');

  await pressButton(page, /^Show:/);
  await captureScreen(page, 'bar-view-shows');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add walk-in');
  await captureWithText(page, 'bar-view-walk-in-empty', 'Who turned up?');
  await page.getByRole('searchbox', { name: 'Name or badge code' }).fill('sm');
  await captureScreen(page, 'bar-view-walk-in');
  await page.getByRole('searchbox', { name: 'Name or badge code' }).fill('Qqq');
  await captureScreen(page, 'bar-view-walk-in-no-match');
  await pressButton(page, 'Close');

  await chooseNextDay(page);
  await captureWithText(page, 'bar-view-later-day', /of \d+ assigned/);
});

test('a bar with a long list', async ({ page, festival }) => {
  const { createMember, createShift } = await createBar(festival);
  const firstNames = 'Amira Daan Elif Finn Imke Jonas Karim Lotte Milan Petra Roos'.split(' ');
  const crew = await Promise.all(firstNames.map((name) => createMember(`${name} Smit`, 'crew')));
  await createShift({ assignees: crew });
  await festival.createTimeEntry(crew[0], { clock_in: getInstantIn(-58) });
  await festival.createTimeEntry(crew[1], {
    clock_in: getInstantIn(-58),
    clock_out: getInstantIn(-5),
  });
  await signIn(page, await createMember('Sanne Koster', 'lead'));
  await openSection(page, 'Bars');
  await pressButton(page, /^Elif Smit/);
  await pressButton(page, 'Mark as no-show');
  await expect(page.getByRole('button', { name: 'Check in Elif Smit' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
  await captureScreen(page, 'bar-view-long-list');

  await page.getByRole('searchbox').fill('an smit');
  await captureWithText(page, 'bar-view-search', 'Clocked out');
  await page.getByRole('searchbox').fill('Elif');
  await captureWithText(page, 'bar-view-no-show', 'No-show');
  await page.getByRole('searchbox').fill('Qqq');
  await captureWithText(page, 'bar-view-no-match', 'Nothing matches');
});

test("a lead's actions", async ({ page, festival }) => {
  const { createMember } = await createBar(festival);
  await signIn(page, await createMember('Sanne Koster', 'lead'));
  await openSection(page, 'Bars');

  await pressButton(page, /^Noor Visser/);
  await captureScreen(page, 'bar-view-menu');
  await captureRefusedWrite(page, 'bar-view', {
    path: '/assignments/{id}/no-show',
    submit: () => pressButton(page, 'Mark as no-show'),
  });

  await page.context().setOffline(true);
  await pressButton(page, 'Check in Noor Visser');
  await expect(page.getByText('Noor Visser checked in')).toBeVisible();
  await captureScreen(page, 'bar-view-offline');

  await pressButton(page, 'Clock all out');
  await captureScreen(page, 'bar-view-closing');
});

test('on site with long names', async ({ page, festival }) => {
  const { shift, createMember } = await createBar(festival, { names: LONG_NAMES });
  const colleague = await createMember(LONG_NAMES.person.replace('Maria', 'Alexa'), 'crew');
  await festival.admin.post('/assignments', { shift_id: shift.id, user_ids: [colleague.id] });
  await festival.createTimeEntry(colleague, { clock_in: getInstantIn(-62) });
  await signIn(page, festival.admin);

  await openSection(page, 'Headcount');
  await expect(page.getByText('1 of 2 present')).toBeVisible();
  await captureScreen(page, 'headcount-long-names');

  await pressButton(page, /^Harbour Terrace/);
  await expect(page.getByText(LONG_NAMES.person)).toBeVisible();
  await captureScreen(page, 'site-map-long-names');

  await pressButton(page, 'Open bar');
  await expect(page.getByRole('heading', { name: /^Checked in/ })).toBeVisible();
  await captureScreen(page, 'bar-view-long-names');

  await openSection(page, 'Map');
  await pressButton(page, 'Roll call');
  await expect(page.getByRole('checkbox', { name: /^Alexa/ })).toBeVisible();
  await captureScreen(page, 'roll-call-long-names');

  await page.getByRole('checkbox', { name: /^Alexa/ }).click();
  await page.getByRole('checkbox', { name: 'Still to find' }).click();
  await captureWithText(page, 'roll-call-complete', 'All safe');
});

test('on site without posts, and without shifts', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await openSection(page, 'Map');
  await captureScreen(page, 'on-site-empty');

  await festival.createPost('Harbour Bar');
  await openSection(page, 'Bars');
  await expect(page.getByText('Nobody planned')).toBeVisible();
  await captureScreen(page, 'bar-view-empty');

  await openSection(page, 'Headcount');
  await expect(page.getByText('No shifts on this day')).toBeVisible();
  await captureScreen(page, 'headcount-empty');
  await pressButton(page, /^Post type/);
  await page.getByRole('radio', { name: 'Stage' }).click();
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();
  await captureScreen(page, 'headcount-no-match');

  await openSection(page, 'Map');
  await pressButton(page, 'Roll call');
  await expect(page.getByText('Nobody to call')).toBeVisible();
  await captureScreen(page, 'roll-call-empty');
});

test('a site map with 120 posts', async ({ page, festival }) => {
  const jobRole = await festival.createJobRole('Bartender');
  for (let index = 0; index < 120; index += 1) {
    const position = { map_x: 0.05 + ((index * 0.618) % 1) * 0.9, map_y: 0.25 + index * 0.006 };
    const post = await festival.createPost(`Bar ${index + 1}`, position);
    if (index % 7 === 0) {
      await festival.createShift({ job_role_id: jobRole.id, post_id: post.id, required: 3 });
    }
  }
  await signIn(page, festival.admin);
  await openSection(page, 'Map');
  await expect(page.getByRole('button', { name: /^Bar 120 / })).toBeVisible();
  await captureScreen(page, 'site-map-120-posts');
});
