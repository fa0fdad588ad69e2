import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../../test/fakeApi';
import { createPage } from '../../../../test/fixtures';
import { createHoursEntry, getJulyInstant } from '../../../../test/hoursFixtures';
import { fillField, pressControl, renderApp } from '../../../../test/renderApp';

const DETAIL_ROUTE = 'GET /time-entries/ruben';
const CORRECTION_ROUTE = 'PATCH /time-entries/ruben';
const REVIEW_ROUTE = 'POST /time-entries/review';

function createDetail(entryFields, detailFields) {
  const entry = createHoursEntry(entryFields);
  const clocked = { clock_in: entry.clock_in, clock_out: entry.clock_out };
  return { entry, clocked, history: [], overlapping_entries: [], ...detailFields };
}

function renderEntry(detail = createDetail(), { appRole = 'hours_checker', routes } = {}) {
  return renderApp({
    appRole,
    route: 'TimeEntry',
    params: { entryId: 'ruben' },
    routes: {
      [DETAIL_ROUTE]: detail,
      [CORRECTION_ROUTE]: detail.entry,
      [REVIEW_ROUTE]: { results: [{ id: 'ruben', outcome: 'approved', version: 2 }] },
      ...routes,
    },
  });
}

/** Saves with a preset reason and returns the request's body. */
async function saveCorrection(api) {
  await pressControl('Phone died');
  await pressControl('Save correction');
  return api.listRequests(CORRECTION_ROUTE).at(-1)?.body;
}

test('a correction without a reason is not sent', async () => {
  const { api } = await renderEntry();

  await fillField('Clock out', '21:00');
  await pressControl('Save correction');

  expect(screen.getByText('Enter a reason to save this correction.')).toBeOnTheScreen();
  expect(api.listRequests(CORRECTION_ROUTE)).toHaveLength(0);
});

test('only the edited time is sent, and a clock-out past midnight takes the next day', async () => {
  const { api } = await renderEntry(createDetail({ clock_in: getJulyInstant(8, '13:52:41') }));

  await fillField('Clock out', '00:10');

  expect(await saveCorrection(api)).toEqual({
    version: 1,
    reason: 'Phone died',
    clock_out: getJulyInstant(9, '00:10'),
  });
});

test('a time that is edited and restored keeps its seconds', async () => {
  const { api } = await renderEntry(createDetail({ clock_in: getJulyInstant(8, '13:52:41') }));

  await fillField('Clock in', '13:00');
  await fillField('Clock in', '13:52');
  await fillField('Clock out', '21:00');

  expect(await saveCorrection(api)).not.toHaveProperty('clock_in');
});

test('an entry longer than a day keeps its end day', async () => {
  const { api } = await renderEntry(createDetail({ clock_out: getJulyInstant(9, '16:00') }));

  await fillField('Clock out', '16:05');

  expect((await saveCorrection(api)).clock_out).toBe(getJulyInstant(9, '16:05'));
});

test.each([
  ['06:00', 0],
  ['06:01', 1],
])('a clock-out at %s after a clock-in at 14:00 shows %i warnings', async (time, warningCount) => {
  await renderEntry(createDetail({ clock_in: getJulyInstant(8, '14:00') }));

  await fillField('Clock out', time);

  expect(screen.queryAllByText(/over 16 hours apart/)).toHaveLength(warningCount);
});

test('a tap that would make the entry longer than 16 hours shows the warning', async () => {
  const detail = createDetail();
  const event = {
    id: 'tap',
    clock_in: detail.entry.clock_in,
    clock_out: getJulyInstant(9, '13:00'),
  };

  await renderApp({
    appRole: 'hours_checker',
    route: 'TimeEntry',
    params: { entryId: 'ruben', eventId: 'tap' },
    routes: { [DETAIL_ROUTE]: detail, 'GET /clock-events/tap': { event } },
  });

  expect(screen.getByText(/over 16 hours apart/)).toBeOnTheScreen();
});

test('a time inside the forward clock change is refused by name', async () => {
  const times = { clock_in: '2027-03-27T21:00:00Z', clock_out: '2027-03-28T04:00:00Z' };
  const { api } = await renderEntry(createDetail({ day: '2027-03-27', ...times }));

  await fillField('Clock out', '02:30');

  expect(await saveCorrection(api)).toBeUndefined();
  expect(screen.getByText(/02:30 doesn't exist on this night/)).toBeOnTheScreen();
});

test('a repeated time is saved only once its occurrence is chosen', async () => {
  const times = { clock_in: '2027-10-30T20:00:00Z', clock_out: '2027-10-31T05:00:00Z' };
  const { api } = await renderEntry(createDetail({ day: '2027-10-30', ...times }));

  await fillField('Clock out', '02:30');
  expect(await saveCorrection(api)).toBeUndefined();
  await pressControl('Second 02:30', 'radio');

  expect((await saveCorrection(api)).clock_out).toBe('2027-10-31T01:30:00.000Z');
});

test('a suggestion fills in the time and its reasons, and waits to be saved', async () => {
  const suggestion = {
    clock_out: getJulyInstant(8, '22:10'),
    shift_end: getJulyInstant(8, '22:00'),
    colleague_clock_out: getJulyInstant(8, '22:10'),
    colleague_count: 4,
  };
  const openEntry = { clock_out: undefined, status: 'open', flags: ['no_clock_out'] };
  const { api } = await renderEntry(createDetail(openEntry, { suggestion }));

  await pressControl('Use 22:10');
  expect(api.listRequests(CORRECTION_ROUTE)).toHaveLength(0);
  await pressControl('Save correction');

  expect(api.listRequests(CORRECTION_ROUTE)[0].body).toMatchObject({
    clock_out: suggestion.clock_out,
    reason: expect.stringContaining('ended at 22:00. 4 colleagues at this post left around 22:10'),
  });
});

test('a change during editing keeps the form and the version that was seen', async () => {
  const refusal = createRefusal(409, 'changed', 'This entry changed after you opened it.');
  const { api } = await renderEntry(createDetail(), { routes: { [CORRECTION_ROUTE]: refusal } });
  await fillField('Clock out', '21:00');
  api.routes[DETAIL_ROUTE] = createDetail({ version: 2 });

  await saveCorrection(api);
  expect((await saveCorrection(api)).version).toBe(1);
  await pressControl('Keep my times');

  expect(await saveCorrection(api)).toMatchObject({
    version: 2,
    clock_out: getJulyInstant(8, '21:00'),
  });
});

test('closing a changed form asks first', async () => {
  await renderEntry();

  await fillField('Clock out', '21:00');
  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an overlap disables approval and says why', async () => {
  await renderEntry(createDetail({ flags: ['overlap'] }));

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  expect(screen.getByText(/in another project/)).toBeOnTheScreen();
});

test('undoing an approval reopens the new version', async () => {
  const { api } = await renderEntry();

  await pressControl('Approve');
  await pressControl('Undo');

  expect(api.listRequests(REVIEW_ROUTE)[1].body).toMatchObject({
    action: 'reopen',
    entries: [{ id: 'ruben', version: 2 }],
  });
});

test('an approved entry has no time fields and is reopened with a reason', async () => {
  const { api } = await renderEntry(createDetail({ status: 'approved' }));
  expect(screen.queryByLabelText('Clock out')).toBeNull();

  await pressControl('Reopen');
  await pressControl('Times were wrong');
  await pressControl('Reopen entry');

  expect(api.listRequests(REVIEW_ROUTE)[0].body).toMatchObject({
    action: 'reopen',
    reason: 'Times were wrong',
  });
});

test('a company manager reads the history without any action', async () => {
  const correction = {
    kind: 'corrected',
    at: getJulyInstant(9, '09:18'),
    actor_name: 'Marit de Wit',
    previous_clock_out: getJulyInstant(9, '07:04'),
    clock_out: getJulyInstant(8, '22:00'),
  };
  await renderEntry(createDetail({}, { history: [correction] }), { appRole: 'company_manager' });

  expect(screen.getByText('Clock out: Fri 9, 07:04 → 22:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Approve|Reject|Save/ })).toBeNull();
});

test('forgotten hours are added for the chosen person', async () => {
  const person = { id: 'user-tess', display_name: 'Tess Kuiper', app_role: 'crew' };
  const { api } = await renderApp({
    appRole: 'hours_checker',
    route: 'AddTimeEntry',
    params: { day: '2027-07-08' },
    routes: { 'GET /users': createPage([person]), 'POST /time-entries': createHoursEntry() },
  });

  await pressControl(/^Person/);
  await pressControl(/Tess Kuiper/);
  await fillField('Clock in', '22:00');
  await fillField('Clock out', '06:00');
  await pressControl('No badge');
  await pressControl('Save hours');

  expect(api.listRequests('POST /time-entries')[0].body).toEqual({
    project_id: 'project',
    user_id: 'user-tess',
    clock_in: getJulyInstant(8, '22:00'),
    clock_out: getJulyInstant(9, '06:00'),
    reason: 'No badge',
  });
});
