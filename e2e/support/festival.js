const { execFile } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const path = require('node:path');
const { promisify } = require('node:util');
const { formatInTimeZone, fromZonedTime } = require('date-fns-tz');
const { BASE_URL, BUILD_DIRECTORY, DATABASE_URL } = require('./environment');

const TIME_ZONE = 'Europe/Amsterdam';
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the project date `dayOffset` days from today. */
function getDay(dayOffset = 0) {
  // The offset is added in UTC, because a local day with a clock change is not 24 hours long.
  const today = formatInTimeZone(Date.now(), TIME_ZONE, 'yyyy-MM-dd');
  return formatInTimeZone(Date.parse(today) + dayOffset * DAY_MS, 'UTC', 'yyyy-MM-dd');
}

/** Returns the ISO instant of a project day and 'HH:MM'. */
function getInstant(day, time) {
  return fromZonedTime(`${day}T${time}`, TIME_ZONE).toISOString();
}

async function sendRequest(method, pathname, body, accessToken) {
  const response = await fetch(BASE_URL + pathname, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${pathname} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** Signs in through the API, and returns the user with their credentials and request methods. */
async function createActor({ email, password }) {
  const session = await sendRequest('POST', '/auth/login', { email, password });
  const createMethod = (method) => (pathname, body) =>
    sendRequest(method, pathname, body, session.access_token);
  return {
    ...session.user,
    password,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

function createCredentials() {
  return { email: `${randomUUID()}@example.org`, password: randomUUID() };
}

/** Creates an organization as an operator does, and returns its admin. */
async function createOrganization() {
  const credentials = createCredentials();
  const names = ['-name', 'Harbour Events', '-admin-name', 'Ada Admin'];
  await promisify(execFile)(
    path.join(BUILD_DIRECTORY, 'tentpole'),
    ['create-organization', ...names, '-admin-email', credentials.email],
    { env: { ...process.env, DATABASE_URL, ADMIN_PASSWORD: credentials.password } },
  );
  return createActor(credentials);
}

/** Creates an organization with one empty project around today, and functions that fill it. */
async function createFestival() {
  const admin = await createOrganization();
  const project = await admin.post('/projects', {
    name: 'Test Festival',
    time_zone: TIME_ZONE,
    start_date: getDay(-3),
    end_date: getDay(3),
  });
  const createRecord = (pathname, fields) =>
    admin.post(pathname, { project_id: project.id, ...fields });

  return {
    admin,
    project,
    createCompany: (name) => createRecord('/companies', { name }),
    createJobRole: (name) => createRecord('/job-roles', { name, color: '#7E57C2' }),
    createPost: (name, fields) => createRecord('/posts', { name, type: 'bar', ...fields }),

    /** `fields` holds more of POST /users, such as `company_id` and `badge_code`. */
    async createUser(displayName, appRole, fields) {
      const credentials = createCredentials();
      await createRecord('/users', {
        ...credentials,
        display_name: displayName,
        app_role: appRole,
        ...fields,
      });
      return createActor(credentials);
    },

    /** By default the shift began an hour ago and lasts six hours. */
    async createShift({ assignees = [], ...fields }) {
      const startsAt =
        fields.starts_at ?? new Date(Math.floor(Date.now() / 60_000 - 60) * 60_000).toISOString();
      const shift = await createRecord('/shifts', {
        day: formatInTimeZone(startsAt, TIME_ZONE, 'yyyy-MM-dd'),
        starts_at: startsAt,
        ends_at: new Date(Date.parse(startsAt) + DAY_MS / 4).toISOString(),
        required: Math.max(1, assignees.length),
        ...fields,
      });
      if (assignees.length > 0) {
        await admin.post('/assignments', {
          shift_id: shift.id,
          user_ids: assignees.map(({ id }) => id),
        });
      }
      return shift;
    },

    /** Sends a time entry from the person's own phone; `fields` has `clock_in` and more. */
    async createTimeEntry(person, fields) {
      const now = new Date().toISOString();
      const entry = {
        id: randomUUID(),
        project_id: project.id,
        user_id: person.id,
        source: 'self',
        updated_at: now,
        ...fields,
      };
      await person.post('/time-entries/sync', {
        device_id: randomUUID(),
        sent_at: now,
        entries: [entry],
      });
      return entry;
    },
  };
}

module.exports = {
  TIME_ZONE,
  createActor,
  createCredentials,
  createFestival,
  createOrganization,
  getDay,
  getInstant,
};
