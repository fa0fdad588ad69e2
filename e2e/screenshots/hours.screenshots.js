const { chooseOption, pressButton } = require('../support/controls');
const { createHoursScenario, openHours } = require('../support/hoursScenario');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureWithText, LONG_NAME, signInToDemo } = require('../support/screenshots');
const { test, signIn } = require('../support/test');

const openHoursTab = (page) => page.getByRole('tab', { name: 'Hours' }).click();

test('hours of the demo festival', async ({ page }) => {
  await signInToDemo(page, 'hours_checker');
  await captureReadStates(page, 'hours', {
    path: '/time-entries',
    openScreen: () => openHoursTab(page),
  });
  await captureWithText(page, 'hours', 'Check these first');
  await captureOffline(page, 'hours');

  await captureReadStates(page, 'hours-entry', {
    path: /^\/time-entries\/[\da-f-]{36}$/,
    openScreen: () => pressButton(page, /Over 16 hours/),
  });
  await captureWithText(page, 'hours-suggestion', 'Suggested clock-out');

  await pressButton(page, /^Use /);
  await page.getByLabel('Reason (required)').fill('');
  await pressButton(page, 'Save correction');
  await captureWithText(page, 'hours-correction', 'Enter a reason');

  await pressButton(page, 'Forgot to clock out');
  await captureRefusedWrite(page, 'hours-correction', {
    path: '/time-entries/{id}',
    submit: () => pressButton(page, 'Save correction'),
  });
  await pressButton(page, 'Close');
  await captureWithText(page, 'hours-discard', 'Keep editing');
});

test('hours of a company manager', async ({ page }) => {
  await signInToDemo(page, 'company_manager');
  await openHoursTab(page);
  await chooseOption(page, 'Status', 'In review');
  await captureWithText(page, 'hours-manager', 'Ready to approve');

  await pressButton(page, /\dh \d\dm$/);
  await captureWithText(page, 'hours-read-only', 'History');
});

test('hours with taps to resolve', async ({ page, festival }) => {
  const scenario = await createHoursScenario(festival);
  await scenario.createStaleDeviceEntry(LONG_NAME);
  await scenario.createLateUpload('Sem de Boer');
  await scenario.createCrew('Tess Kuiper');
  await openHours(page, scenario.checker);
  await captureWithText(page, 'hours-exceptions', 'Taps to resolve');

  await pressButton(page, /^Tess Kuiper/);
  await captureWithText(page, 'hours-unclocked', 'Save hours');
  await pressButton(page, 'Close');

  await pressButton(page, /^Sem de Boer.*No clock-out/);
  await captureWithText(page, 'hours-history', 'History');
  await pressButton(page, 'Close');

  await pressButton(page, /Maximiliana.*Refused tap/);
  await captureWithText(page, 'hours-tap', 'This tap');

  await pressButton(page, /Use as the entry's clock-out/);
  await captureWithText(page, 'hours-locked', 'Approved hours are locked');

  await pressButton(page, 'Reopen');
  await captureWithText(page, 'hours-reason', 'Times were wrong');
});

test('approving a day', async ({ page, festival }) => {
  const scenario = await createHoursScenario(festival);
  await scenario.createEntry(LONG_NAME);
  await scenario.createEntry('Bram Smeets');
  await openHours(page, scenario.checker);
  await captureWithText(page, 'hours-ready', 'Approve 2');

  await pressButton(page, 'Approve 2');
  await captureWithText(page, 'hours-confirmation', 'Approve 2 entries?');
  await pressButton(page, /^Approve$/);
  await captureWithText(page, 'hours-approved', /Every entry of .* is decided/);

  await chooseOption(page, 'Status', 'Rejected');
  await captureWithText(page, 'hours-no-match', 'Clear filters');

  await pressButton(page, /^Day:/);
  await captureWithText(page, 'hours-day-filter', 'All');
});

test('no hours yet', async ({ page, festival }) => {
  await festival.createUser(LONG_NAME, 'crew');
  await signIn(page, festival.admin);
  await openHoursTab(page);
  await captureWithText(page, 'hours-empty', 'No hours yet');

  await pressButton(page, 'Add forgotten hours');
  await pressButton(page, 'Save hours');
  await captureWithText(page, 'hours-add', 'Choose a person.');

  await pressButton(page, /^Person:/);
  await captureWithText(page, 'hours-person', LONG_NAME);
});
