const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

async function openSection(page, name) {
  await page.getByRole('tab', { name: 'On site' }).click();
  await page.getByRole('tab', { name, exact: true }).click();
  await expect(page.getByRole('status', { name: /^Live/ })).toBeVisible();
}

test('site map', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await openSection(page, 'Map');
  await captureScreen(page, 'site-map');

  await page.getByRole('button', { name: /^Harbour Bar/ }).click();
  await captureScreen(page, 'site-map-post');

  await page.getByRole('button', { name: 'Position posts' }).click();
  await captureScreen(page, 'site-map-positioning');
});

test('headcount and roll call', async ({ page }) => {
  await signInToDemo(page, 'planner');
  await openSection(page, 'Headcount');
  await captureScreen(page, 'headcount');

  await openSection(page, 'Map');
  await page.getByRole('button', { name: 'Roll call' }).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'roll-call');
});

test('bar view', async ({ page }) => {
  await signInToDemo(page, 'lead');
  await openSection(page, 'Bars');
  await captureScreen(page, 'bar-view');

  await page.getByRole('button', { name: 'Add walk-in' }).click();
  await page.getByRole('searchbox', { name: 'Name or badge code' }).fill('sm');
  await captureScreen(page, 'bar-view-walk-in');
});

test('no posts, then 120', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await openSection(page, 'Map');
  await captureScreen(page, 'on-site-empty');

  const jobRole = await festival.createJobRole('Bartender');
  for (let index = 0; index < 120; index += 1) {
    const position = { map_x: 0.05 + ((index * 0.618) % 1) * 0.9, map_y: 0.25 + index * 0.006 };
    const post = await festival.createPost(`Bar ${index + 1}`, position);
    if (index % 7 === 0)
      await festival.createShift({ job_role_id: jobRole.id, post_id: post.id, required: 3 });
  }
  await expect(page.getByRole('button', { name: /^Bar 120 / })).toBeVisible();
  await captureScreen(page, 'site-map-120-posts');

  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.waitForTimeout(400);
  await page.screenshot({ path: 'screenshots/site-map-120-posts-zoomed.light.png' });
});
