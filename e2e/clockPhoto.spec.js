const { testCameraOptions } = require('./support/camera');
const { listEntries } = require('./support/siteScenario');
const { test, expect, signIn } = require('./support/test');

test.use(testCameraOptions);

test('a photo whose upload fails follows its time after a reload', async ({ page, festival }) => {
  await signIn(page, await festival.createUser('Noor Visser', 'crew'));
  await page.getByRole('tab', { name: 'Clock' }).click();
  await page.route('**/media', (route) => route.abort());

  for (const name of ['Add photo', 'Take photo', 'Use photo']) {
    await page.getByRole('button', { name }).click();
  }
  const failedUpload = page.waitForRequest('**/media');
  await page.getByRole('button', { name: 'Clock in', exact: true }).click();
  await failedUpload;
  await expect.poll(() => listEntries(festival)).toHaveLength(1);
  await page.unroute('**/media');
  await page.reload();

  await expect.poll(() => listEntries(festival)).toMatchObject([{ photo_key: expect.any(String) }]);
});
