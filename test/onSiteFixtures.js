import { createPage, createProjectDetail } from './fixtures';

/** Returns the instant of a time on 9 July 2027 in the project's zone. */
export const getInstant = (time) => new Date(`2027-07-09T${time}:00+02:00`).toISOString();

export function createCrewMember(displayName, fields) {
  return {
    user_id: displayName,
    display_name: displayName,
    company_id: 'tapline',
    status: 'coming',
    is_confirmed: false,
    assignment_id: `assignment-${displayName.split(' ')[0]}`,
    shift_id: 'evening',
    due_at: getInstant('18:00'),
    ...fields,
  };
}

export function createCheckInShift(fields) {
  return {
    id: 'evening',
    job_role_id: 'bartender',
    show_id: 'neon-tides',
    starts_at: getInstant('18:00'),
    ends_at: getInstant('23:00'),
    required: 3,
    assigned_count: 3,
    unnamed_present_count: 0,
    ...fields,
  };
}

export function createPresence(fields) {
  return {
    items: [{ post_id: 'harbour-bar', required: 2, present_count: 0, users: [], ...fields }],
  };
}

export const onSiteProjectDetail = createProjectDetail({
  shows: [
    { id: 'neon-tides', day: '2027-07-09', name: 'Neon Tides', starts_at: getInstant('19:00') },
  ],
});

export const rosterRoutes = {
  'GET /roster': createPage([
    {
      user_id: 'zoe',
      display_name: 'Zoë Berg',
      company_id: 'quayside',
      badge_code: '00417',
      shift_ids: [],
    },
  ]),
  'GET /roster/shifts': createPage([]),
  'GET /roster/open-entries': createPage([]),
};
