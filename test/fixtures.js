/** The time at which every test starts: Friday 9 July 2027, 17:56 in the project's zone. */
export const NOW = '2027-07-09T15:56:00.000Z';

const STAFF_PERMISSIONS = ['schedule.view', 'presence.view', 'clock.self'];
const OFFICE_PERMISSIONS = [...STAFF_PERMISSIONS, 'people.contact', 'hours.view'];
const CHECKER_PERMISSIONS = ['hours.correct', 'hours.approve', 'hours.export', 'audit.view'];

const PERMISSIONS_BY_ROLE = {
  admin: [
    ...OFFICE_PERMISSIONS,
    ...CHECKER_PERMISSIONS,
    'users.manage',
    'projects.manage',
    'schedule.edit',
    'schedule.staff',
    'clock.others',
  ],
  planner: [...OFFICE_PERMISSIONS, 'schedule.edit', 'schedule.staff', 'schedule.finalize'],
  company_manager: [...OFFICE_PERMISSIONS, 'schedule.staff', 'hours.export'],
  hours_checker: [...OFFICE_PERMISSIONS, ...CHECKER_PERMISSIONS],
  lead: [...STAFF_PERMISSIONS, 'clock.others', 'shifts.claim'],
  crew: ['clock.self', 'shifts.claim'],
  kiosk: ['clock.others'],
};

export function createUser(appRole, overrides) {
  return {
    id: `user-${appRole}`,
    org_id: 'organization',
    organization_name: 'Harbour Events',
    display_name: 'Noor Visser',
    email: 'noor@example.org',
    badge_code: '00417',
    app_role: appRole,
    permissions: PERMISSIONS_BY_ROLE[appRole],
    ...overrides,
  };
}

export const project = {
  id: 'project',
  name: 'Harbour Lights 2027',
  time_zone: 'Europe/Amsterdam',
  start_date: '2027-07-05',
  end_date: '2027-07-14',
  day_end_time: '06:00',
  minimum_rest_minutes: 660,
  is_practice: false,
};

const projectRecord = { project_id: project.id, is_archived: false };

/** Returns a response of GET /projects/{id}. */
export function createProjectDetail(overrides) {
  return {
    project,
    days: [],
    companies: [
      { ...projectRecord, id: 'quayside', name: 'Quayside Staff' },
      { ...projectRecord, id: 'tapline', name: 'Tapline Crew' },
    ],
    job_roles: [{ ...projectRecord, id: 'bartender', name: 'Bartender', color: '#7E57C2' }],
    posts: [
      {
        ...projectRecord,
        id: 'harbour-bar',
        name: 'Harbour Bar',
        type: 'bar',
        map_x: 0.4,
        map_y: 0.6,
      },
      {
        ...projectRecord,
        id: 'main-gate',
        name: 'Main Gate',
        type: 'gate',
        map_x: 0.5,
        map_y: 0.9,
      },
    ],
    shows: [],
    membership: { can_clock_all_companies: false, post_ids: [] },
    ...overrides,
  };
}

export function createPage(items, nextCursor = null) {
  return { items, next_cursor: nextCursor };
}
