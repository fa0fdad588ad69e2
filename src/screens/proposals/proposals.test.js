import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal } from '../../../test/fakeApi';
import { createPage } from '../../../test/fixtures';
import { createBoardRoutes, createShift } from '../../../test/planningFixtures';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';
import { createTimeOffResolver } from './availability/timeOffForm';

const PROPOSAL_ROUTE = 'GET /staffing-proposals/{id}';
const ASSIGNMENTS_ROUTE = 'GET /staffing-proposals/{id}/assignments';
const APPLY_ROUTE = 'POST /staffing-proposals/{id}/apply';
const ADD_PERIOD_ROUTE = 'POST /me/unavailable-periods';

const shift = createShift();
const tess = { user_id: 'tess', display_name: 'Tess', company_id: 'tapline' };
const proposal = {
  id: 'proposal',
  assignment_count: 1,
  person_count: 1,
  empty_count: 2,
  skipped_count: 0,
};
const proposedTess = {
  ...tess,
  id: 'proposed',
  shift,
  existing_minutes: 120,
  proposed_minutes: 480,
  has_marked_skill: true,
  fills_quota: true,
  is_removed: false,
};
const saturday = { starts_at: '2027-07-09T22:00:00.000Z', ends_at: '2027-07-10T22:00:00.000Z' };

function renderPlannerScreen(route, routes, params) {
  return renderApp({
    appRole: 'planner',
    route,
    params,
    routes: { ...createBoardRoutes([]), ...routes },
  });
}

function renderProposal(routes) {
  const proposalRoutes = {
    [PROPOSAL_ROUTE]: proposal,
    [ASSIGNMENTS_ROUTE]: createPage([proposedTess]),
    'PATCH /proposed-assignments/{id}': {},
    ...routes,
  };
  return renderPlannerScreen('StaffingProposal', proposalRoutes, { proposalId: proposal.id });
}

function renderAvailability(items, routes) {
  return renderApp({
    appRole: 'crew',
    route: 'Availability',
    routes: { 'GET /me/unavailable-periods': { items }, [ADD_PERIOD_ROUTE]: {}, ...routes },
  });
}

describe('auto-staff', () => {
  test('proposing for the whole project sends no day', async () => {
    const { api } = await renderPlannerScreen('AutoStaff', {
      'POST /staffing-proposals': proposal,
    });

    await pressControl('Whole project', 'radio');
    await pressControl('Propose staffing');

    expect(api.listRequests('POST /staffing-proposals')[0].body).toEqual({ project_id: 'project' });
  });

  test('a proposed person has reasons', async () => {
    await renderProposal();

    expect(screen.getByText('Free and rested · Has the skill · Fills the quota')).toBeOnTheScreen();
  });

  test('a removed person can be restored', async () => {
    const { api } = await renderProposal({
      [ASSIGNMENTS_ROUTE]: createPage([{ ...proposedTess, is_removed: true }]),
    });

    await pressControl('Restore Tess');

    const [request] = api.listRequests('PATCH /proposed-assignments/{id}');
    expect(request.body).toEqual({ is_removed: false });
  });

  test('an empty position has reasons', async () => {
    const vacancy = { shift, unfilled_count: 2, removed_count: 0, obstacle_counts: { overlap: 3 } };
    await renderProposal({ 'GET /staffing-proposals/{id}/vacancies': createPage([vacancy]) });

    await pressControl('Still empty', 'radio');

    expect(screen.getByText('3 people are already working then')).toBeOnTheScreen();
  });

  test('after applying, a skipped person is shown with the reason', async () => {
    const { api } = await renderProposal();
    const applied = { ...proposal, applied_at: '2027-07-09T16:00:00Z', skipped_count: 1 };
    Object.assign(api.routes, {
      [APPLY_ROUTE]: applied,
      [PROPOSAL_ROUTE]: applied,
      [ASSIGNMENTS_ROUTE]: createPage([{ ...proposedTess, obstacle: 'unavailable' }]),
    });

    await pressControl('Apply 1 assignment');

    expect(screen.getByText('Now has time off')).toBeOnTheScreen();
  });

  test('a proposal without empty positions says that there is nothing to fill', async () => {
    await renderProposal({
      [PROPOSAL_ROUTE]: { ...proposal, assignment_count: 0, empty_count: 0 },
    });

    expect(screen.getByText('Nothing to fill')).toBeOnTheScreen();
  });
});

describe('availability', () => {
  test('a whole day runs from midnight to midnight in the project zone', async () => {
    const { api } = await renderAvailability([]);

    await pressControl('Add time off');
    await pressControl('Save');

    expect(api.listRequests(ADD_PERIOD_ROUTE)[0].body).toMatchObject({
      starts_at: '2027-07-08T22:00:00.000Z',
      ends_at: '2027-07-09T22:00:00.000Z',
    });
  });

  test('a refusal keeps the form open', async () => {
    const message = 'This time has already passed.';
    await renderAvailability([], {
      [ADD_PERIOD_ROUTE]: createRefusal(422, 'validation_failed', message, { ends_at: message }),
    });

    await pressControl('Add time off');
    await pressControl('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('undoing a removal marks the period again', async () => {
    const { api } = await renderAvailability([{ id: 'period', ...saturday }], {
      'DELETE /me/unavailable-periods/{id}': {},
    });

    await pressControl('Remove Sat 10 Jul, all day');
    await pressControl('Undo');

    expect(api.listRequests(ADD_PERIOD_ROUTE)[0].body).toEqual(saturday);
  });

  describe('an end before the start', () => {
    async function saveReversedPeriod() {
      const { api } = await renderAvailability([]);
      await pressControl('Add time off');
      fireEvent(screen.getByLabelText('Whole days'), 'valueChange', false);
      await fillField('From', '22:00');
      await pressControl('Save');
      return api;
    }

    test('is refused without a request', async () => {
      const api = await saveReversedPeriod();

      expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
      expect(api.listRequests(ADD_PERIOD_ROUTE)).toHaveLength(0);
    });

    test('loses its error when the last day moves on', async () => {
      await saveReversedPeriod();

      await fillField('Last day', '2027-07-10');

      expect(screen.queryByText('The end must be after the start.')).toBeNull();
    });
  });

  test('a time that a clock change skips is refused', () => {
    const days = { firstDay: '2027-03-28', lastDay: '2027-03-28' };
    const values = { ...days, isAllDay: false, startTime: '02:30', endTime: '09:00' };

    const { errors } = createTimeOffResolver('Europe/Amsterdam')(values);

    expect(errors.startTime.message).toMatch(/02:30 doesn't exist/);
  });
});

test('saving skills sends the ticked roles', async () => {
  const { api } = await renderPlannerScreen('Skills', {
    'GET /skills': createPage([{ ...tess, job_role_ids: [] }]),
    'PUT /skills': {},
  });

  await pressControl(/Tess/);
  await pressControl('Bartender', 'checkbox');
  await pressControl('Save');

  expect(api.listRequests('PUT /skills')[0].body.job_role_ids).toEqual(['bartender']);
});

test('the Staffing sheet warns of time off and a missing skill', async () => {
  const workload = { planned_minutes: 0, lacks_skill: true, unavailable: saturday };
  const routes = {
    'GET /shifts/{id}/staffing': { shift, assignees: [], reserved_count: 0 },
    'GET /shifts/{id}/candidates': createPage([{ ...tess, workload }]),
  };

  await renderPlannerScreen('Staffing', routes, { shiftId: shift.id });

  expect(screen.getByText('Time off: Sat 10 Jul, all day')).toBeOnTheScreen();
  expect(screen.getByText("This role isn't among their skills")).toBeOnTheScreen();
});
