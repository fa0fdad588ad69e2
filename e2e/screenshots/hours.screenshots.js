const { createHoursScenario, openHours } = require('../support/hoursScenario');
const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

test('hours of the demo festival', async ({ page }) => {
  await signInToDemo(page, 'hours_checker');
  await page.getByRole('tab', { name: 'Hours' }).click();
  await expect(page.getByRole('heading', { name: 'Ready to approve' })).toBeVisible();
  await captureScreen(page, 'hours');

  await pressButton(page, /Over 16 hours/);
  await expect(page.getByText('Suggested clock-out')).toBeVisible();
  await captureScreen(page, 'hours-suggestion');

  await pressButton(page, /^Use /);
  await page.getByLabel('Reason (required)').fill('');
  await pressButton(page, 'Save correction');
  await captureScreen(page, 'hours-correction');
});

test('hours with taps to resolve', async ({ page, festival }) => {
  const scenario = await createHoursScenario(festival);
  await scenario.createStaleDeviceEntry(
    'Maximiliana Wilhelmina van Oldenbarnevelt-Vandenberghe Smits',
  );
  await scenario.createLateUpload('Sem de Boer');
  await scenario.createCrew('Tess Kuiper');
  await openHours(page, scenario.checker);
  await expect(page.getByRole('heading', { name: 'Assigned, never clocked' })).toBeVisible();
  await captureScreen(page, 'hours-exceptions');

  await pressButton(page, /Maximiliana.*Refused tap/);
  await expect(page.getByText('This tap', { exact: true })).toBeVisible();
  await captureScreen(page, 'hours-tap');

  await pressButton(page, /Use as the entry's clock-out/);
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await captureScreen(page, 'hours-locked');
});

test('no hours yet', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await page.getByRole('tab', { name: 'Hours' }).click();
  await expect(page.getByText('No hours yet')).toBeVisible();
  await captureScreen(page, 'hours-empty');

  await pressButton(page, 'Add forgotten hours');
  await pressButton(page, 'Save hours');
  await captureScreen(page, 'hours-add');
});
