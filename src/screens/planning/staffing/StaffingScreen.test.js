import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createRefusal } from '../../../../test/fakeApi';
import { createPage } from '../../../../test/fixtures';
import { createBoardRoutes, createShift } from '../../../../test/planningFixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../../test/renderApp';

const STAFFING_ROUTE = 'GET /shifts/{id}/staffing';
const CANDIDATES_ROUTE = 'GET /shifts/{id}/candidates';
const ASSIGN_ROUTE = 'POST /assignments';

function createCandidate(name, workload) {
  const person = { user_id: name, display_name: name, company_id: 'tapline' };
  return { ...person, workload: { planned_minutes: 0, ...workload } };
}

const noor = {
  assignment: { ...createCandidate('Noor'), id: 'assignment', state: 'assigned' },
  workload: { planned_minutes: 480 },
};
const fullShift = createShift({ required: 1, assigned_count: 1, status: 'partial' });

// The sheet fades in on the native thread, so under Jest it keeps opacity 0 and fails toBeVisible.
function renderStaffing({
  shift = createShift(),
  assignees = [],
  appRole = 'planner',
  routes,
} = {}) {
  return renderApp({
    appRole,
    route: 'Staffing',
    params: { shiftId: shift.id },
    routes: {
      ...createBoardRoutes([]),
      [STAFFING_ROUTE]: { shift, assignees, reserved_count: 0 },
      [CANDIDATES_ROUTE]: createPage([createCandidate('Tess'), createCandidate('Yusuf')]),
      [ASSIGN_ROUTE]: { items: [noor.assignment] },
      'DELETE /assignments/{id}': {},
      ...routes,
    },
  });
}

test('a selection survives a search', async () => {
  const { api } = await renderStaffing();
  await pressControl(/Tess/, 'checkbox');
  api.routes[CANDIDATES_ROUTE] = createPage([createCandidate('Zoë')]);
  await fillField('Search people', 'zoe');
  await pressControl(/Zoë/, 'checkbox');

  await pressControl('Assign 2');

  expect(api.listRequests(ASSIGN_ROUTE)[0].body.user_ids).toEqual(['Tess', 'Zoë']);
});

test('a candidate shows planned hours, an overlap or a short rest', async () => {
  const overlap = { ...createShift({ post_id: 'main-gate' }), minutes: 240 };
  const candidates = [
    createCandidate('Elif', { planned_minutes: 600, overlap }),
    createCandidate('Daan', { short_rest_minutes: 360 }),
  ];

  await renderStaffing({ routes: { [CANDIDATES_ROUTE]: createPage(candidates) } });

  expect(screen.getByText('10h 00m planned')).toBeOnTheScreen();
  expect(screen.getByText('Overlaps 4h 00m with Main Gate, 18:00–02:00 +1')).toBeOnTheScreen();
  expect(screen.getByText('Short rest: 6h 00m in 24 hours')).toBeOnTheScreen();
});

test('a candidate who works in another project shows the overlap', async () => {
  const candidates = [createCandidate('Elif', { other_project_overlap_minutes: 120 })];

  await renderStaffing({ routes: { [CANDIDATES_ROUTE]: createPage(candidates) } });

  expect(screen.getByText('Overlaps 2h 00m with a shift in another project')).toBeOnTheScreen();
});

test('only the pressed button is busy while an assignment is saved', async () => {
  const routes = { [ASSIGN_ROUTE]: () => new Promise(() => {}) };
  await renderStaffing({ shift: createShift({ required: 1 }), routes });
  await pressControl(/Tess/, 'checkbox');

  await pressControl('Assign 1');

  expect(screen.getByRole('button', { name: 'Assign 1' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Assign and finalize' })).not.toBeBusy();
});

test("a selected person counts toward their company's quota", async () => {
  const quotas = [{ company_id: 'tapline', quota: 3, assigned_count: 1 }];
  await renderStaffing({ shift: createShift({ quotas }) });

  await pressControl(/Tess/, 'checkbox');

  expect(screen.getByText('Quota 1 + 1 of 3')).toBeOnTheScreen();
});

test('a planner who fills the shift can assign and finalize at once', async () => {
  const { api } = await renderStaffing({ shift: createShift({ required: 1 }) });
  await pressControl(/Tess/, 'checkbox');

  await pressControl('Assign and finalize');

  expect(api.listRequests(ASSIGN_ROUTE)[0].body.finalize).toBe(true);
});

test("a refusal shows the server's message and keeps the selection", async () => {
  const refusal = createRefusal(409, 'quota_exceeded', 'Tapline Crew has a quota of 1.');
  await renderStaffing({ routes: { [ASSIGN_ROUTE]: refusal } });
  await pressControl(/Tess/, 'checkbox');

  await pressControl('Assign 1');

  expect(screen.getByText('Tapline Crew has a quota of 1.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Tess/ })).toBeChecked();
});

test('a refusal disappears when the selection changes', async () => {
  const refusal = createRefusal(409, 'quota_exceeded', 'Tapline Crew has a quota of 1.');
  await renderStaffing({ routes: { [ASSIGN_ROUTE]: refusal } });
  await pressControl(/Tess/, 'checkbox');
  await pressControl('Assign 1');

  await pressControl(/Tess/, 'checkbox');

  expect(screen.queryByText('Tapline Crew has a quota of 1.')).toBeNull();
});

test('a refusal stays when the refetch shows what changed meanwhile', async () => {
  const refusal = createRefusal(409, 'not_full', 'This shift is not full.');
  const routes = { 'POST /shifts/{id}/finalize': refusal };
  const { api } = await renderStaffing({ shift: fullShift, assignees: [noor], routes });
  api.routes[STAFFING_ROUTE] = { shift: createShift(), assignees: [], reserved_count: 0 };

  await pressControl('Finalize');

  expect(screen.getByText('This shift is not full.')).toBeOnTheScreen();
});

test('staffing above required happens only after a confirmation', async () => {
  const warning = createRefusal(409, 'overstaffing_unconfirmed', 'Too many.');
  const routes = {
    [ASSIGN_ROUTE]: ({ body }) =>
      body.refuse_overstaffing ? warning : { items: [noor.assignment] },
  };
  await renderStaffing({ routes });
  await pressControl(/Tess/, 'checkbox');
  await pressControl('Assign 1');
  expect(screen.queryByText('1 person assigned')).toBeNull();

  await pressControl('Assign anyway');

  expect(screen.getByText('1 person assigned')).toBeOnTheScreen();
});

test('undo removes the people who were just assigned', async () => {
  const { api } = await renderStaffing();
  await pressControl(/Tess/, 'checkbox');
  await pressControl('Assign 1');

  await pressControl('Undo');

  expect(api.listRequests('DELETE /assignments/assignment')).toHaveLength(1);
});

test('removing an assignee asks first', async () => {
  const { api } = await renderStaffing({ shift: fullShift, assignees: [noor] });
  await pressControl('Remove Noor');
  expect(api.listRequests('DELETE /assignments/{id}')).toHaveLength(0);

  await pressControl('Remove');

  expect(api.listRequests('DELETE /assignments/assignment')).toHaveLength(1);
});

test('a replacement is the one person chosen last', async () => {
  const route = 'POST /assignments/assignment/replace';
  const routes = { [route]: { display_name: 'Yusuf' } };
  const { api } = await renderStaffing({ shift: fullShift, assignees: [noor], routes });
  await pressControl('Replace Noor');
  await pressControl(/Tess/, 'checkbox');
  await pressControl(/Yusuf/, 'checkbox');

  await pressControl('Replace');

  expect(api.listRequests(route)[0].body).toEqual({ user_id: 'Yusuf' });
});

test('a lead gets a read-only list that counts the hidden assignees', async () => {
  const shift = createShift({ assigned_count: 2, status: 'partial' });

  await renderStaffing({ shift, assignees: [noor], appRole: 'lead' });

  expect(screen.getByText('1 person from another company is also assigned.')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Remove|Replace|Assign|Add people|Edit/ }),
  ).toBeNull();
});

test('a list of 5,000 people mounts only the visible rows', async () => {
  const people = Array.from({ length: 5000 }, (_, index) => createCandidate(`Person ${index}`));

  await renderStaffing({ routes: { [CANDIDATES_ROUTE]: createPage(people) } });
  await advanceTime(1000);

  expect(screen.getAllByText(/^Person \d+$/).length).toBeLessThan(50);
});

describe('the panel of a wide window', () => {
  const phoneWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...phoneWindow, width: 1440, fontScale: 1 } }));
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  async function selectPersonInPanel() {
    const shifts = [createShift(), createShift({ id: 'gate-shift', post_id: 'main-gate' })];
    const routes = {
      ...createBoardRoutes(shifts),
      [STAFFING_ROUTE]: { shift: shifts[0], assignees: [], reserved_count: 0 },
      [CANDIDATES_ROUTE]: createPage([createCandidate('Tess')]),
    };
    await renderApp({ appRole: 'planner', routes });
    await pressControl(/Harbour Bar, 18:00/);
    await pressControl(/Tess/, 'checkbox');
  }

  test.each([
    ['opening another shift', /Main Gate, 18:00/],
    ['closing it', 'Close'],
  ])('asks before %s drops the selected people', async (_action, buttonName) => {
    await selectPersonInPanel();

    await pressControl(buttonName);
    await pressControl('Keep editing');

    expect(screen.getByRole('checkbox', { name: /Tess/ })).toBeChecked();
  });
});
