import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../../test/fakeApi';
import { createPage, createProjectDetail } from '../../../../test/fixtures';
import { createBoardRoutes, createShift } from '../../../../test/planningFixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../../test/renderApp';

const SHIFTS_ROUTE = 'GET /projects/{id}/shifts';

function renderBoard(shifts, options = {}) {
  const routes = { ...createBoardRoutes(shifts), ...options.routes };
  return renderApp({ appRole: 'planner', ...options, routes });
}

test('a viewer who cannot edit gets an empty board without "Add role"', async () => {
  await renderBoard([], { appRole: 'lead', projectDetail: createProjectDetail({ job_roles: [] }) });

  expect(screen.getByText('Nothing planned yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add role' })).toBeNull();
});

test('a shift line names its times, counts, status and note', async () => {
  await renderBoard([createShift({ assigned_count: 3, status: 'partial', note: 'Black shirt' })]);

  const name =
    'Bartender, Harbour Bar, 18:00–02:00 +1, 3 of 3 assigned, Partial, Ready to finalize, has a note';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test("pressing a matrix column lists that day's shifts", async () => {
  await renderBoard([createShift({ day: '2027-07-10', post_id: 'main-gate' })]);

  await pressControl('Saturday 10 July, Open, 3 to fill', 'radio');

  expect(screen.getByRole('button', { name: /Main Gate/ })).toBeVisible();
});

test('filters and search are remembered after a restart', async () => {
  const { api, restartApp } = await renderBoard([createShift()]);
  await pressControl('Company: All');
  await pressControl('Tapline Crew', 'radio');
  await pressControl('Search');
  await fillField('Search shifts or people', 'zoe');

  await restartApp();

  expect(api.listRequests(SHIFTS_ROUTE).at(-1).query).toMatchObject({
    company: 'tapline',
    search: 'zoe',
  });
});

describe('selected day', () => {
  async function selectTuesday() {
    const app = await renderBoard([]);
    await pressControl('Tuesday 6 July, No shifts', 'radio');
    return app;
  }

  test('is remembered after a restart', async () => {
    const { restartApp } = await selectTuesday();

    await restartApp();

    expect(screen.getByRole('heading', { name: 'Tuesday 6 July' })).toBeVisible();
  });

  test('returns to today on the next festival day', async () => {
    const { restartApp } = await selectTuesday();

    jest.setSystemTime(new Date('2027-07-10T10:00:00Z'));
    await restartApp();

    expect(screen.getByRole('heading', { name: 'Saturday 10 July' })).toBeVisible();
  });
});

test('filters that match nothing are named and can be cleared', async () => {
  await renderBoard([]);
  await pressControl('Status: All');
  await pressControl('Finalized', 'radio');
  expect(screen.getByText('Filtered by Fri 9 July, Finalized.')).toBeVisible();

  await pressControl('Clear filters');

  expect(screen.getByText('No shifts on this day')).toBeVisible();
});

test('a failed read of the shifts offers a retry', async () => {
  const routes = { [SHIFTS_ROUTE]: createRefusal(500, 'internal', 'The server failed.') };
  const { api } = await renderBoard([createShift()], { routes });
  api.routes[SHIFTS_ROUTE] = createPage([createShift()]);

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: /Harbour Bar, 18:00/ })).toBeVisible();
});

test('offline, the cached board stays with its age', async () => {
  const { setOnline } = await renderBoard([createShift()]);

  await setOnline(false);

  expect(screen.getByText(/Offline. Showing data from/)).toBeVisible();
  expect(screen.getByRole('button', { name: /Harbour Bar, 18:00/ })).toBeVisible();
});

test('a company manager is offered neither a new shift nor bulk changes', async () => {
  await renderBoard([createShift()], { appRole: 'company_manager' });
  expect(screen.queryByRole('button', { name: 'Add shift' })).toBeNull();

  await pressControl('Planning actions');

  expect(
    screen.queryByRole('button', { name: /Copy a day|Finalize a day|Move a show/ }),
  ).toBeNull();
});

test('a list of 8,000 shifts mounts only the visible rows', async () => {
  const shifts = Array.from({ length: 8000 }, (_, index) => createShift({ id: `shift-${index}` }));

  await renderBoard([createShift()], { routes: { [SHIFTS_ROUTE]: createPage(shifts) } });
  await advanceTime(1000);

  expect(screen.getAllByLabelText(/Harbour Bar, 18:00/).length).toBeLessThan(50);
});

test('the printed list shows the people, and a note as typed', async () => {
  const { services } = await renderBoard([createShift({ note: '<b>late</b>', people: ['Zoë'] })]);

  await pressControl('Planning actions');
  await pressControl('Print this day');

  const [documentHtml] = services.printer.printHtml.mock.calls[0];
  expect(documentHtml).toContain('Zoë');
  expect(documentHtml).toContain('&lt;b&gt;late&lt;/b&gt;');
});

test('opening a bulk change sends only a dry run and shows its warnings', async () => {
  const item = {
    ...createShift(),
    shift_id: 'shift',
    outcome: 'applied',
    conflict_names: ['Elif Kaya'],
    omitted_names: [],
  };
  const route = 'POST /projects/{id}/copy-day';
  const { api } = await renderBoard([createShift()], { routes: { [route]: { items: [item] } } });

  await pressControl('Planning actions');
  await pressControl('Copy a day');

  expect(screen.getByText('Overlap or short rest: Elif Kaya')).toBeOnTheScreen();
  expect(api.listRequests(route).every(({ body }) => body.dry_run)).toBe(true);
});

test('"Move a show" in a project without shows leads to a new show', async () => {
  await renderBoard([], { route: 'MoveShow' });

  await pressControl('Add show');

  expect(screen.getByRole('heading', { name: 'New show' })).toBeOnTheScreen();
});

test('an untouched "Move a show" follows a move by someone else', async () => {
  const show = { id: 'show', name: 'Set', day: '2027-07-10', starts_at: '2027-07-10T18:00:00Z' };
  const projectDetail = createProjectDetail({ shows: [show] });
  const { api, setOnline } = await renderBoard([], { projectDetail, route: 'MoveShow' });
  await setOnline(false);
  const movedShow = { ...show, starts_at: '2027-07-10T18:30:00Z' };
  api.routes['GET /projects/{id}'] = createProjectDetail({ shows: [movedShow] });

  await setOnline(true);

  expect(screen.getByLabelText('New start')).toHaveDisplayValue('20:30');
});
