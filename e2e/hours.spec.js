const { formatInTimeZone } = require('date-fns-tz');
const { findButton } = require('./support/controls');
const { TIME_ZONE } = require('./support/festival');
const { createHoursScenario, openHours } = require('./support/hoursScenario');
const { test, expect } = require('./support/test');

const findHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('acceptance check 8: correction', async ({ page, festival }) => {
  const scenario = await createHoursScenario(festival);
  const { record } = await scenario.createEntry('Ruben Kok');
  await openHours(page, scenario.checker);
  await findButton(page, /^Ruben Kok/).click();

  await page.getByLabel('Clock out', { exact: true }).fill('17:45');
  await findButton(page, 'Save correction').click();
  await expect(page.getByText('Enter a reason to save this correction.')).toBeVisible();
  expect(await scenario.listEntries()).toMatchObject([{ status: 'closed', worked_minutes: 480 }]);

  await findButton(page, 'Forgot to clock out').click();
  await findButton(page, 'Save correction').click();
  await expect(findButton(page, /^Ruben Kok.*Corrected.*7h 45m/)).toBeVisible();

  const { history } = await scenario.checker.get(`/time-entries/${record.id}`);
  const correctionTime = formatInTimeZone(history.at(-1).at, TIME_ZONE, 'HH:mm');
  await page.getByRole('tab', { name: 'More' }).click();
  await findButton(page, 'Audit log').click();
  const auditEntry = findButton(page, /Marit de Wit/);
  await expect(auditEntry).toContainText(correctionTime);
  await expect(auditEntry).toContainText('Forgot to clock out');
});

test('a day without exceptions is approved in three taps', async ({ page, festival }) => {
  const scenario = await createHoursScenario(festival);
  await scenario.createEntry('Amira Saleh');
  await scenario.createEntry('Bram Smeets');

  await openHours(page, scenario.checker);
  await findButton(page, 'Approve 2').click();
  await findButton(page, /^Approve$/).click();

  await expect(page.getByText(/Every entry of .* is decided/)).toBeVisible();
  expect(await scenario.listEntries()).toMatchObject([
    { status: 'approved' },
    { status: 'approved' },
  ]);
});

test('an entry is corrected with a preset reason in four taps and the time', async ({
  page,
  festival,
}) => {
  const scenario = await createHoursScenario(festival);
  await scenario.createEntry('Ruben Kok');

  await openHours(page, scenario.checker);
  await findButton(page, /^Ruben Kok/).click();
  await page.getByLabel('Clock out', { exact: true }).fill('18:20');
  await findButton(page, 'Asked to stay').click();
  await findButton(page, 'Save correction').click();

  await expect
    .poll(scenario.listEntries)
    .toMatchObject([{ status: 'corrected', worked_minutes: 500 }]);
});

test("a stale device's clock-out leaves approved hours as they are until it is dismissed", async ({
  page,
  festival,
}) => {
  const scenario = await createHoursScenario(festival);
  await scenario.createStaleDeviceEntry('Ruben Kok');
  await openHours(page, scenario.checker);

  await findButton(page, /^Ruben Kok.*Refused tap.*09:00/).click();
  await findButton(page, /^Dismiss$/).click();
  await findButton(page, 'Hours already right').click();
  await findButton(page, 'Dismiss tap').click();

  await expect(page.getByText(/Every entry of .* is decided/)).toBeVisible();
  expect(await scenario.listEntries()).toMatchObject([{ status: 'approved', worked_minutes: 480 }]);
});

test("an offline kiosk's earlier clock-in is kept and can be applied", async ({
  page,
  festival,
}) => {
  const scenario = await createHoursScenario(festival);
  await scenario.createLateUpload('Sem de Boer');
  await openHours(page, scenario.checker);

  await findButton(page, /^Sem de Boer.*Refused tap.*08:00/).click();
  await findButton(page, "Use as the entry's clock-in").click();
  await findButton(page, 'Save correction').click();

  await expect(findButton(page, /^Sem de Boer.*In at 08:00/)).toBeVisible();
  await expect(findHeading(page, 'Taps to resolve')).toBeHidden();
  expect(await scenario.listEntries()).toMatchObject([
    { display_name: 'Sem de Boer', status: 'corrected' },
    { display_name: 'Daan Mulder', status: 'closed' },
  ]);
});

test('a person who never clocked gets their planned hours', async ({ page, festival }) => {
  const scenario = await createHoursScenario(festival);
  await scenario.createCrew('Tess Kuiper');
  await openHours(page, scenario.checker);

  await findButton(page, /^Tess Kuiper.*Never clocked/).click();
  await findButton(page, 'Phone died').click();
  await findButton(page, 'Save hours').click();

  await expect(findButton(page, /^Tess Kuiper.*Corrected.*8h 00m/)).toBeVisible();
  await expect(findHeading(page, 'Assigned, never clocked')).toBeHidden();
});
