import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../../test/fakeApi';
import { createPage } from '../../../../test/fixtures';
import {
  createHoursEntry,
  createHoursRoutes,
  getJulyInstant,
} from '../../../../test/hoursFixtures';
import { pressControl, renderApp } from '../../../../test/renderApp';

const APPROVE_ROUTE = 'POST /time-entries/approve-ready';

const entries = [
  createHoursEntry({
    id: 'yusuf',
    display_name: 'Yusuf Demir',
    clock_in: getJulyInstant(8, '14:47'),
    section: 'exception',
    flags: ['late_start'],
  }),
  createHoursEntry({ id: 'amira', display_name: 'Amira Saleh' }),
  createHoursEntry({ id: 'bram', display_name: 'Bram Smeets' }),
];

function renderHours({ appRole = 'hours_checker', routes } = {}) {
  return renderApp({
    appRole,
    route: 'Hours',
    routes: {
      ...createHoursRoutes(entries, 250),
      [APPROVE_ROUTE]: { approved_count: 250 },
      ...routes,
    },
  });
}

test('the earliest pending day opens with its exceptions named', async () => {
  const { api } = await renderHours();

  expect(screen.getByText('47 min late')).toBeVisible();
  expect(api.listRequests('GET /time-entries')[0].query.day).toBe('2027-07-08');
});

test('approving covers unloaded entries and leaves out a deselected one', async () => {
  const { api } = await renderHours();

  await pressControl('Select Bram Smeets', 'checkbox');
  await pressControl('Approve 249');
  await pressControl('Approve');

  expect(api.listRequests(APPROVE_ROUTE)[0].body).toEqual({
    project_id: 'project',
    day: '2027-07-08',
    snapshot: 'first',
    excluded_ids: ['bram'],
  });
});

test('a refresh during the confirmation does not widen the approval', async () => {
  const { api, setOnline } = await renderHours();
  await pressControl('Approve 250');

  api.routes['GET /time-entries/summary'].snapshot = 'second';
  await setOnline(false);
  await setOnline(true);
  await pressControl('Approve');

  expect(api.listRequests(APPROVE_ROUTE)[0].body.snapshot).toBe('first');
});

test('entries that the server skipped are reported', async () => {
  await renderHours({ routes: { [APPROVE_ROUTE]: { approved_count: 248 } } });

  await pressControl('Approve 250');
  await pressControl('Approve');

  expect(screen.getByText(/248 entries approved\. 2 changed or are blocked/)).toBeOnTheScreen();
});

test('an entry picked after clearing the selection is approved by its version', async () => {
  const results = [{ id: 'amira', outcome: 'approved', version: 2 }];
  const { api } = await renderHours({ routes: { 'POST /time-entries/review': { results } } });

  await pressControl('Clear selection');
  await pressControl('Select Amira Saleh', 'checkbox');
  await pressControl('Approve 1');
  await pressControl('Approve');

  expect(api.listRequests('POST /time-entries/review')[0].body.entries).toEqual([
    { id: 'amira', version: 1 },
  ]);
  expect(api.listRequests(APPROVE_ROUTE)).toHaveLength(0);
});

test('a company manager can neither select, approve nor add', async () => {
  await renderHours({ appRole: 'company_manager' });

  expect(screen.getByText('Amira Saleh')).toBeVisible();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Approve \d|Add entry)/ })).toBeNull();
});

test('a filter without matches is named and can be cleared', async () => {
  const listEntries = ({ query }) => createPage(query.section ? [] : entries);
  await renderHours({ routes: { 'GET /time-entries': listEntries } });

  await pressControl('Approved: 0');
  expect(screen.getByText('Filtered by Thu 8 July, Approved.')).toBeVisible();
  await pressControl('Clear filters');

  expect(screen.getByText('Amira Saleh')).toBeVisible();
});

test('clearing the filters does not report an empty project while the list loads', async () => {
  const { api } = await renderHours({ routes: { 'GET /time-entries': createPage([]) } });
  delete api.routes['GET /time-entries'];

  await pressControl('Clear filters');

  expect(screen.queryByText('No hours yet')).toBeNull();
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a day is not reported as decided when the pending days failed to load', async () => {
  const refusal = createRefusal(500, 'internal', 'Failed');
  await renderHours({ routes: { 'GET /time-entries/pending-days': refusal } });

  await pressControl('Day: All');
  await pressControl('Thu 8 July', 'radio');

  expect(screen.getByText('Amira Saleh')).toBeVisible();
  expect(screen.queryByText(/is decided/)).toBeNull();
});

test('a failed read of refused taps is not hidden behind the entries', async () => {
  await renderHours({ routes: { 'GET /clock-events': createRefusal(500, 'internal', 'Failed') } });

  expect(screen.getByText(/Couldn't refresh/)).toBeVisible();
});

test('a failed read of the entries shows no selection', async () => {
  await renderHours({ routes: { 'GET /time-entries': createRefusal(500, 'internal', 'Failed') } });

  expect(screen.getByText("This couldn't be loaded")).toBeVisible();
  expect(screen.queryByText('250 selected')).toBeNull();
});

test('a project without hours offers to add them', async () => {
  await renderHours({ routes: createHoursRoutes([]) });

  expect(screen.getByRole('button', { name: 'Add forgotten hours' })).toBeVisible();
});
