import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../../test/fakeApi';
import { createBoardRoutes, createShift } from '../../../../test/planningFixtures';
import { fillField, pressControl, renderApp } from '../../../../test/renderApp';

const PATCH_ROUTE = 'PATCH /shifts/{id}';

// Android fades a stack screen in on the native thread, so under Jest it fails toBeVisible.
function renderEditor(params, routes) {
  const shift = createShift();
  const writeRoutes = { 'GET /shifts/{id}': shift, 'POST /shifts': shift, [PATCH_ROUTE]: shift };
  return renderApp({
    appRole: 'planner',
    route: 'ShiftEditor',
    params,
    routes: { ...createBoardRoutes([]), ...writeRoutes, ...routes },
  });
}

async function renderNewShift(day, startTime, endTime) {
  const { api } = await renderEditor({ day });
  await fillField('Start', startTime);
  await fillField('End', endTime);
  return api;
}

async function saveNewShift(api) {
  await pressControl(/^Save/);
  return api.listRequests('POST /shifts')[0]?.body;
}

/** Edits the note of a shift whose required count someone else has changed meanwhile. */
async function saveOverOtherChange() {
  const conflict = createRefusal(409, 'version_conflict', 'Someone else changed this shift.');
  const { api } = await renderEditor({ shiftId: 'shift' }, { [PATCH_ROUTE]: conflict });
  await fillField('Note for crew', 'Black shirt');
  api.routes['GET /shifts/{id}'] = createShift({ version: 2, required: 5 });
  await pressControl('Save shift');
  return api;
}

test('an end before the start rolls to the next day in the project zone', async () => {
  const api = await renderNewShift('2027-07-10', '18:00', '02:00');

  expect(await saveNewShift(api)).toMatchObject({
    day: '2027-07-10',
    starts_at: '2027-07-10T16:00:00.000Z',
    ends_at: '2027-07-11T00:00:00.000Z',
  });
});

test.each([
  ['2027-03-27', '7h 00m'],
  ['2027-10-30', '9h 00m'],
])('22:00–06:00 from %s lasts %s', async (day, expectedDuration) => {
  await renderNewShift(day, '22:00', '06:00');

  expect(screen.getByText(new RegExp(expectedDuration))).toBeOnTheScreen();
});

test('noon to noon is refused as 25 hours when the clocks go back', async () => {
  const api = await renderNewShift('2027-10-30', '12:00', '12:00');

  await pressControl('+1 day', 'checkbox');

  expect(await saveNewShift(api)).toBeUndefined();
  expect(screen.getByText(/This one would last 25h 00m/)).toBeOnTheScreen();
});

test('a time that the clock change skips is refused with the reason', async () => {
  const api = await renderNewShift('2027-03-28', '02:30', '08:00');

  expect(await saveNewShift(api)).toBeUndefined();
  expect(screen.getByText(/02:30 doesn't exist on this night/)).toBeOnTheScreen();
});

test('the error of a skipped time ends when another day is chosen', async () => {
  await renderNewShift('2027-03-28', '02:30', '08:00');

  await pressControl(/^Day:/);
  await pressControl('Monday 5 July', 'radio');

  expect(screen.queryByText(/02:30 doesn't exist on this night/)).toBeNull();
});

test('the user picks the second of a repeated time', async () => {
  const api = await renderNewShift('2027-10-30', '22:00', '02:30');

  await pressControl('Second 02:30', 'radio');

  expect((await saveNewShift(api)).ends_at).toBe('2027-10-31T01:30:00.000Z');
});

test('501 required people are refused without a request', async () => {
  const { api } = await renderEditor();

  await fillField('People required', '501');

  expect(await saveNewShift(api)).toBeUndefined();
  expect(screen.getByText('A shift requires 1 to 500 people.')).toBeOnTheScreen();
});

test('quotas above the required count are refused without a request', async () => {
  const { api } = await renderEditor();
  await pressControl('Add company quota');
  await pressControl('Tapline Crew');

  await pressControl('Increase Quota of Tapline Crew');

  expect(await saveNewShift(api)).toBeUndefined();
  expect(screen.getByText('The quotas add up to 2, but the shift requires 1.')).toBeOnTheScreen();
});

test('the chosen days repeat the shift', async () => {
  const { api } = await renderEditor({ day: '2027-07-09' });

  await pressControl('Sunday 11 July', 'checkbox');

  expect((await saveNewShift(api)).repeat_days).toEqual(['2027-07-11']);
});

test('an edit sends only what changed', async () => {
  const { api } = await renderEditor({ shiftId: 'shift' });
  await fillField('End', '03:00');

  await pressControl('Save shift');

  const expectedBody = { version: 1, ends_at: '2027-07-10T01:00:00.000Z' };
  expect(api.listRequests(PATCH_ROUTE)[0].body).toEqual(expectedBody);
});

test("a save over someone else's change says what changed and keeps the form", async () => {
  await saveOverOtherChange();

  expect(screen.getByText(/Someone else changed.*They changed: people required/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note for crew')).toHaveDisplayValue('Black shirt');
});

test('"Save my changes" applies the edit to the newer version', async () => {
  const api = await saveOverOtherChange();

  await pressControl('Save my changes');

  expect(api.listRequests(PATCH_ROUTE).at(-1).body).toEqual({ version: 2, note: 'Black shirt' });
});

test('"Use their version" restarts the form from the newer version', async () => {
  await saveOverOtherChange();

  await pressControl('Use their version');

  expect(screen.getByLabelText('People required')).toHaveDisplayValue('5');
});

test('closing a changed form asks first', async () => {
  await renderNewShift('2027-07-09', '11:00', '18:00');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
