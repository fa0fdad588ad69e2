const { TIME_ZONE } = require('./festival');

const CLOCK_CHANGE_PROJECT_NAME = 'Autumn Nights';
// Amsterdam's clocks show 02:30 at this instant, and again an hour later.
const FIRST_HALF_PAST_TWO = '2027-10-31T00:30:00Z';

/** Adds a project in which a show starts, and a shift ends, at a time that occurs twice. */
async function createClockChangeScenario({ admin }) {
  const project = await admin.post('/projects', {
    name: CLOCK_CHANGE_PROJECT_NAME,
    time_zone: TIME_ZONE,
    start_date: '2027-10-30',
    end_date: '2027-10-31',
  });
  const createRecord = (pathname, fields) =>
    admin.post(pathname, { project_id: project.id, ...fields });

  const jobRole = await createRecord('/job-roles', { name: 'Bartender', color: '#7E57C2' });
  const show = await createRecord('/shows', { name: 'Night Set', starts_at: FIRST_HALF_PAST_TWO });
  const shift = await createRecord('/shifts', {
    job_role_id: jobRole.id,
    show_id: show.id,
    day: '2027-10-30',
    starts_at: '2027-10-30T20:00:00Z',
    ends_at: FIRST_HALF_PAST_TWO,
    required: 4,
  });
  return { show, shift };
}

module.exports = { CLOCK_CHANGE_PROJECT_NAME, createClockChangeScenario };
