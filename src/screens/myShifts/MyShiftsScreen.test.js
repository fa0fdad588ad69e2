import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../test/fakeApi';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

const MY_SHIFTS = 'GET /me/shifts';
const CONFIRMATION = 'PUT /me/assignments/{id}/confirmation';
const work = { job_role_id: 'bartender', post_id: 'harbour-bar' };

function createShift(day, overrides) {
  return {
    ...work,
    assignment_id: `assignment-${day}`,
    shift_id: `shift-${day}`,
    day,
    starts_at: `${day}T17:00:00Z`,
    ends_at: `${day}T23:00:00Z`,
    note: '',
    state: 'assigned',
    version: 1,
    ...overrides,
  };
}

function createEntry(day, status, overrides) {
  return {
    ...work,
    id: `entry-${day}`,
    project_id: 'project',
    day,
    clock_in: `${day}T08:00:00Z`,
    clock_out: `${day}T16:06:00Z`,
    worked_minutes: 486,
    status,
    ...overrides,
  };
}

const tonight = createShift('2027-07-09', { note: 'Black shirt.' });

function renderMyShifts({ shifts = [tonight], entries = [], routes, ...options } = {}) {
  return renderApp({
    appRole: 'crew',
    ...options,
    routes: { [MY_SHIFTS]: { shifts, entries }, [CONFIRMATION]: {}, ...routes },
  });
}

/** Starts the app with a clock-in at 17:50 in its outbox, which the server does not answer. */
function storeUnsentClockIn({ storage }) {
  const time = '2027-07-09T15:50:00.000Z';
  const payload = {
    id: 'unsent',
    kind: 'clock',
    project_id: 'project',
    user_id: 'user-crew',
    clock_in: time,
    updated_at: time,
  };
  const record = {
    formatVersion: 1,
    key: 'outbox:1',
    sequence: 1,
    ownerId: 'user-crew',
    details: {},
    payload,
  };
  return storage.setItem(record.key, JSON.stringify(record));
}

const listReminders = (services) =>
  [...services.notifications.scheduledById.values()].map(({ time, title }) => [
    new Date(time).toISOString(),
    title,
  ]);

describe('list', () => {
  test('a shift shows its note and its times in the project zone', async () => {
    await renderMyShifts();

    expect(screen.getByText(/^19:00–01:00/)).toBeVisible();
    expect(screen.getByText('Black shirt.')).toBeVisible();
  });

  test('the week total leaves out rejected entries and other weeks', async () => {
    await renderMyShifts({
      entries: [
        createEntry('2027-07-04', 'approved'),
        createEntry('2027-07-05', 'approved'),
        createEntry('2027-07-06', 'closed'),
        createEntry('2027-07-07', 'rejected'),
      ],
    });

    expect(screen.getByLabelText('16h 12m')).toBeVisible();
  });

  test('the grid pages to the next week', async () => {
    await renderMyShifts({ shifts: [createShift('2027-07-12')] });

    await pressControl('Next week');

    expect(screen.getByLabelText('Monday 12 July: Planned, 6h 00m')).toBeVisible();
  });

  test("a corrected entry shows the checker's reason", async () => {
    await renderMyShifts({
      entries: [
        createEntry('2027-07-08', 'corrected', { corrected_reason: 'Forgot to clock out' }),
      ],
    });

    expect(screen.getByText('Corrected')).toBeVisible();
    expect(screen.getByText('Reason: Forgot to clock out')).toBeVisible();
  });

  test('an unsent clock-in shows as saved', async () => {
    await renderMyShifts({ prepareServices: storeUnsentClockIn });

    expect(screen.getByText('Since 17:50')).toBeVisible();
    expect(screen.getByText('Saved, will sync')).toBeVisible();
  });

  test('without shifts it says who assigns them', async () => {
    await renderMyShifts({ shifts: [] });

    expect(screen.getByText('No shifts yet')).toBeVisible();
  });

  test('the badge opens after a restart without a network', async () => {
    const { setOnline, restartApp } = await renderMyShifts();
    await setOnline(false);
    await restartApp();

    await pressControl('My badge');

    expect(screen.getByLabelText('QR code of badge 00417')).toBeOnTheScreen();
  });
});

describe('confirmation', () => {
  test('the next shift is confirmed with one tap', async () => {
    const { api } = await renderMyShifts();

    await pressControl("I'm coming");

    expect(api.listRequests(CONFIRMATION)).toMatchObject([
      { pathname: '/me/assignments/assignment-2027-07-09/confirmation', body: { is_coming: true } },
    ]);
  });

  test("a refusal shows the server's message", async () => {
    const refusal = createRefusal(409, 'shift_ended', 'This shift has already ended.');
    await renderMyShifts({ routes: { [CONFIRMATION]: refusal } });

    await pressControl("I'm coming");

    expect(screen.getByText('This shift has already ended.')).toBeOnTheScreen();
  });
});

describe('changes', () => {
  async function reopenWithShifts(shifts) {
    const { api, restartApp } = await renderMyShifts();
    api.routes[MY_SHIFTS] = { shifts, entries: [] };
    await restartApp();
  }

  test('a moved shift is marked until it has been opened', async () => {
    await reopenWithShifts([{ ...tonight, starts_at: '2027-07-09T18:00:00Z', version: 2 }]);
    expect(screen.getByText('Changed')).toBeVisible();

    await pressControl(/20:00–01:00/);
    expect(screen.getByText(/19:00–01:00 \+1/)).toBeVisible();
    await pressControl('Close');

    expect(screen.queryByText('Changed')).toBeNull();
  });

  test('an edit that does not concern the crew is not marked', async () => {
    await reopenWithShifts([{ ...tonight, version: 2 }]);

    expect(screen.queryByText('Changed')).toBeNull();
  });

  test('a removed shift is announced', async () => {
    await reopenWithShifts([]);

    expect(screen.getByText("You're no longer on this shift")).toBeVisible();
  });
});

describe('reminders', () => {
  const preferences = { areRemindersEnabled: true };

  test('the permission is not requested before the user accepts the offer', async () => {
    const { services } = await renderMyShifts();

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('accepting the offer schedules a reminder an hour before the shift', async () => {
    const { services } = await renderMyShifts();

    await pressControl('Remind me');

    expect(listReminders(services)).toEqual([
      ['2027-07-09T16:00:00.000Z', 'Your shift starts at 19:00'],
    ]);
  });

  test('a refused permission schedules nothing', async () => {
    const { services } = await renderMyShifts();
    services.notifications.isPermissionGranted = false;

    await pressControl('Remind me');

    expect(listReminders(services)).toEqual([]);
  });

  test('an unsent clock-in replaces the shift reminder with a clock-out reminder', async () => {
    const { services, restartApp } = await renderMyShifts({ preferences });

    await storeUnsentClockIn(services);
    await restartApp();

    expect(listReminders(services)).toEqual([['2027-07-09T23:30:00.000Z', 'Did you clock out?']]);
  });

  test('a clock-out cancels the clock-out reminder', async () => {
    const entry = createEntry('2027-07-09', 'closed', { shift_id: tonight.shift_id });
    const openEntry = { ...entry, status: 'open', clock_out: undefined };
    const { api, services, restartApp } = await renderMyShifts({
      preferences,
      entries: [openEntry],
    });
    expect(listReminders(services)).toHaveLength(1);

    api.routes[MY_SHIFTS] = { shifts: [tonight], entries: [entry] };
    await restartApp();

    expect(listReminders(services)).toEqual([]);
  });

  test('a session that ends clears the reminders', async () => {
    const { api, services, setOnline } = await renderMyShifts({ preferences });
    const refusal = createRefusal(403, 'account_deactivated', 'Deactivated.');
    Object.assign(api.routes, { 'GET /me': refusal, 'POST /auth/refresh': refusal });

    await setOnline(false);
    await setOnline(true);
    await advanceTime();

    expect(listReminders(services)).toEqual([]);
  });
});
