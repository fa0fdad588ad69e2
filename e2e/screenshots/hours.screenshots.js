const { chooseOption, findText, pressButton } = require('../support/controls');
const { createHoursScenario, openHours } = require('../support/hoursScenario');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureWithText, LONG_NAME, signInToDemo } = require('../support/screenshots');
const { test, signIn } = require('../support/test');

const PORTRAIT_SVG = `<svg viewBox="0 0 48 64" style="position: fixed; inset: 0; background: #7FA6C9">
  <circle cx="24" cy="26" r="11" fill="#E3B590" />
  <ellipse cx="24" cy="64" rx="21" ry="24" fill="#F28C28" />
</svg>`;

/** Uploads a drawn portrait as a clock photo of `person`, and returns its media key. */
async function uploadPhoto(page, person, projectId) {
  await page.setContent(PORTRAIT_SVG);
  const file = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };
  const { email, password } = person;
  const session = await page.request.post('/auth/login', { data: { email, password } });
  const response = await page.request.post('/media', {
    headers: { Authorization: `Bearer ${(await session.json()).access_token}` },
    multipart: { project_id: projectId, file },
  });
  return (await response.json()).key;
}

const fillClockOut = (page, time) => page.getByLabel('Clock out', { exact: true }).fill(time);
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

  await pressButton(page, 'Times were wrong');
  await pressButton(page, 'Reopen entry');
  await captureWithText(page, 'hours-applying-tap', 'Saving applies the tap');
});

test('taps without an entry', async ({ page, festival }) => {
  const { checker, createCrew, createMember, getTime } = await createHoursScenario(festival);
  await festival.createTimeEntry(await createCrew('Tess Kuiper'), { clock_out: getTime('18:05') });
  const formerMember = await createMember('Yusuf Demir', 'crew');
  await festival.admin.delete(`/users/${formerMember.id}/memberships/${festival.project.id}`);
  await festival.createTimeEntry(formerMember, {
    clock_in: getTime('10:00'),
    clock_out: getTime('16:00'),
  });
  await openHours(page, checker);

  await pressButton(page, /^Tess Kuiper.*No clock-in/);
  await captureWithText(page, 'hours-unmatched-tap', 'No clock-in was found');
  await pressButton(page, 'Close');

  await pressButton(page, /^Yusuf Demir.*Refused tap/);
  await captureWithText(page, 'hours-former-member-tap', 'Add as a separate entry');
  await pressButton(page, 'Add as a separate entry');
  await pressButton(page, 'Save hours');
  await captureWithText(page, 'hours-former-member-refused', 'Ask an admin to add them');
});

test('an entry with a photo', async ({ page, festival, openDevice }) => {
  const scenario = await createHoursScenario(festival);
  const person = await scenario.createCrew('Noor Visser');
  const camera = await openDevice({ viewport: { width: 480, height: 640 } });
  await festival.createTimeEntry(person, {
    clock_in: scenario.getTime('10:00'),
    clock_out: scenario.getTime('18:00'),
    photo_key: await uploadPhoto(camera, person, festival.project.id),
  });
  await openHours(page, await scenario.createMember('Bas Terpstra', 'company_manager'));

  await pressButton(page, /^Noor Visser/);
  await page.getByRole('img', { name: 'Clock photo of Noor Visser' }).waitFor();
  await captureWithText(page, 'hours-photo', 'History');
});

test('notices of a correction', async ({ page, festival }) => {
  const scenario = await createHoursScenario(festival);
  const { checker, getTime } = scenario;
  const { record } = await scenario.createEntry('Ruben Kok');
  const { person } = await scenario.createEntry('Amira Saleh');
  await checker.post('/time-entries', {
    project_id: festival.project.id,
    user_id: person.id,
    clock_in: getTime('16:00'),
    clock_out: getTime('20:00'),
    reason: 'Phone died',
  });
  await openHours(page, checker);

  await pressButton(page, /^Amira Saleh.*Overlap/);
  await captureWithText(page, 'hours-overlap', "Overlaps this person's other entry");
  await pressButton(page, 'Close');

  await pressButton(page, /^Ruben Kok/);
  await fillClockOut(page, '06:00');
  await captureWithText(page, 'hours-overlong', 'over 16 hours apart');

  await fillClockOut(page, '18:20');
  await festival.admin.patch(`/time-entries/${record.id}`, {
    version: 1,
    clock_out: getTime('17:45'),
    reason: 'Left early',
  });
  await captureWithText(page, 'hours-changed', 'This entry changed meanwhile');
});

test('a correction on the night when the clocks go back', async ({ page, festival }) => {
  const scenario = await createHoursScenario(festival);
  const person = await scenario.createMember('Ruben Kok', 'crew');
  await scenario.checker.post('/time-entries', {
    project_id: festival.project.id,
    user_id: person.id,
    clock_in: '2025-10-25T20:00:00Z',
    clock_out: '2025-10-26T05:00:00Z',
    reason: 'No badge',
  });
  await openHours(page, scenario.checker);
  await pressButton(page, /^Ruben Kok/);

  await fillClockOut(page, '02:30');
  await findText(page, 'Second 02:30').scrollIntoViewIfNeeded();
  await captureWithText(page, 'hours-repeated-hour', '02:30 occurs twice');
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
