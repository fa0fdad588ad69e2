import { createClockApi } from './clockApi';
import { renderApp } from './renderApp';

const shift = {
  assignment_id: 'assignment',
  shift_id: 'shift',
  job_role_id: 'bartender',
  post_id: 'harbour-bar',
  day: '2027-07-09',
  starts_at: '2027-07-09T16:00:00Z',
  ends_at: '2027-07-09T23:00:00Z',
  note: 'Black shirt.',
  state: 'assigned',
  version: 1,
};

export function createOpenEntry(clockIn = '2027-07-09T12:44:00Z') {
  return {
    id: 'entry',
    project_id: 'project',
    day: clockIn.slice(0, 10),
    clock_in: clockIn,
    status: 'open',
  };
}

/** Opens Clock as a crew member whose shift starts in four minutes. */
export async function renderClock({ entries, routes } = {}) {
  const clockApi = createClockApi({ shifts: [shift], entries });
  const app = await renderApp({
    appRole: 'crew',
    route: 'Clock',
    routes: { ...clockApi.routes, ...routes },
  });
  return { ...app, entries: clockApi.entries };
}
