import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../test/fakeApi';
import { createPage, createProjectDetail } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderApp';

const CLAIM = 'POST /open-shifts/{id}/claim';
const shift = {
  shift_id: 'shift',
  job_role_id: 'bartender',
  post_id: 'harbour-bar',
  day: '2027-07-10',
  starts_at: '2027-07-10T16:00:00Z',
  ends_at: '2027-07-10T21:00:00Z',
  note: '',
};

function renderOpenShifts(overrides, routes) {
  const openShift = { id: 'listing', shift, vacancy_count: 2, obstacles: [], ...overrides };
  return renderApp({
    appRole: 'crew',
    route: 'OpenShifts',
    routes: { 'GET /open-shifts': createPage([openShift]), ...routes },
  });
}

describe('open shifts', () => {
  test('a claim is sent only after its confirmation', async () => {
    const { api } = await renderOpenShifts({}, { [CLAIM]: {} });

    await pressControl('Claim shift');
    expect(api.listRequests(CLAIM)).toHaveLength(0);
    await pressControl('Claim');

    expect(api.listRequests(CLAIM)).toHaveLength(1);
  });

  test("a lost claim shows the server's message", async () => {
    await renderOpenShifts({}, { [CLAIM]: createRefusal(409, 'no_position', 'No place left.') });

    await pressControl('Claim shift');
    await pressControl('Claim');

    expect(screen.getByText('No place left.')).toBeOnTheScreen();
  });

  test('a shift with an obstacle gives the reason and no claim button', async () => {
    await renderOpenShifts({ obstacles: ['short_rest'] });

    expect(screen.getByText('Leaves you too little rest')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Claim shift' })).toBeNull();
  });

  test('a pending request can be withdrawn', async () => {
    const route = 'DELETE /handovers/handover';
    const { api } = await renderOpenShifts(
      { offer_status: 'taken', handover_id: 'handover' },
      { [route]: {} },
    );

    await pressControl('Withdraw request');

    expect(api.listRequests(route)).toHaveLength(1);
  });
});

test("a refused offer shows in the shift's sheet", async () => {
  await renderApp({
    appRole: 'crew',
    projectDetail: createProjectDetail({ membership: { company_id: 'tapline', post_ids: [] } }),
    routes: {
      'GET /me/shifts': {
        shifts: [{ ...shift, assignment_id: 'own', state: 'assigned' }],
        entries: [],
      },
      'GET /me/shift-offers': { items: [] },
      'PUT /me/assignments/own/offer': createRefusal(409, 'shift_started', 'It has started.'),
    },
  });

  await pressControl(/Bartender/);
  await pressControl('Offer to colleagues');

  expect(screen.getByText('It has started.')).toBeOnTheScreen();
});

test('a handover with an obstacle cannot be approved', async () => {
  const handover = {
    id: 'handover',
    shift,
    company_id: 'tapline',
    giver_name: 'Ruben Kok',
    taker_name: 'Sara de Wit',
    obstacles: ['overlap'],
  };
  await renderApp({
    appRole: 'company_manager',
    route: 'Handovers',
    routes: { 'GET /handovers': createPage([handover]) },
  });

  expect(screen.getByText('Overlaps one of their shifts')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('the Handovers row in More counts the pending ones', async () => {
  const routes = { 'GET /handovers': createPage([{ id: 'first' }, { id: 'second' }]) };

  await renderApp({ appRole: 'company_manager', route: 'More', routes });

  expect(screen.getByText('2 waiting')).toBeOnTheScreen();
});

test('a shortage fix names the assignee whom the row said it replaces', async () => {
  const route = 'POST /shifts/shift/shortage-fix';
  const replaces = { assignment_id: 'absent', display_name: 'Ruben Kok', status: 'no_show' };
  const shortage = {
    required: 2,
    present_count: 1,
    expected_count: 0,
    shifts: [shift],
    shift_id: 'shift',
    candidates: [{ user_id: 'sara', display_name: 'Sara de Wit', kind: 'spare', replaces }],
  };
  const { api } = await renderApp({
    appRole: 'planner',
    route: 'Shortage',
    params: { postId: 'harbour-bar' },
    routes: { 'GET /posts/{id}/shortage': shortage, [route]: {} },
  });
  expect(screen.getByText('Replaces Ruben Kok (no-show)')).toBeOnTheScreen();

  await pressControl('Move Sara de Wit');

  expect(api.listRequests(route)[0].body).toEqual({
    user_id: 'sara',
    kind: 'spare',
    replaced_assignment_id: 'absent',
  });
});
