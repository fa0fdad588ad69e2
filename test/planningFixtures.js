import { createPage } from './fixtures';

/** Returns a Shift of the API: by default 9 July, 18:00–02:00 at the Harbour Bar. */
export function createShift(overrides) {
  return {
    id: 'shift',
    project_id: 'project',
    job_role_id: 'bartender',
    post_id: 'harbour-bar',
    day: '2027-07-09',
    starts_at: '2027-07-09T16:00:00Z',
    ends_at: '2027-07-10T00:00:00Z',
    required: 3,
    note: '',
    assigned_count: 0,
    status: 'open',
    version: 1,
    quotas: [],
    ...overrides,
  };
}

function createCell(shift) {
  return {
    job_role_id: shift.job_role_id,
    day: shift.day,
    required: shift.required,
    assigned_count: shift.assigned_count,
    unfilled_count: Math.max(0, shift.required - shift.assigned_count),
    open_count: 0,
    partial_count: 0,
    finalized_count: 0,
    [`${shift.status}_count`]: 1,
  };
}

/** Returns the board's routes for `shifts`, each of which is on a different role or day. */
export function createBoardRoutes(shifts) {
  return {
    'GET /projects/{id}/board': { cells: shifts.map(createCell) },
    'GET /projects/{id}/shifts': ({ query }) =>
      createPage(shifts.filter(({ day }) => !query.from || (day >= query.from && day <= query.to))),
  };
}
