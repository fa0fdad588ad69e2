import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { createRefusal } from '../../../test/fakeApi';
import { createPage, createUser, NOW } from '../../../test/fixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const SEARCH = 'Name or badge code';
const SYNC = 'POST /time-entries/sync';

const createPerson = (name, badgeCode, shiftIds = []) => ({
  user_id: `person-${badgeCode}`,
  display_name: name,
  company_id: 'quayside',
  badge_code: badgeCode,
  shift_ids: shiftIds,
});
const people = [
  createPerson('Zoë Smit', '00417', ['evening']),
  createPerson('Łukasz Wiśniewski', '00418'),
  createPerson('Søren Berg', '00419'),
];
const eveningShift = {
  id: 'evening',
  job_role_id: 'bartender',
  post_id: 'harbour-bar',
  starts_at: '2027-07-09T16:00:00Z',
  ends_at: '2027-07-09T23:00:00Z',
};
const answerWith =
  (answer) =>
  ({ body }) => ({ results: body.entries.map(({ id }) => ({ id, ...answer })) });

function renderKiosk({ zoeClockIn, routes, ...options } = {}) {
  const openEntries = zoeClockIn ? [{ user_id: 'person-00417', clock_in: zoeClockIn }] : [];
  return renderApp({
    appRole: 'kiosk',
    ...options,
    routes: {
      'GET /roster': createPage(people),
      'GET /roster/shifts': createPage([eveningShift]),
      'GET /roster/open-entries': createPage(openEntries),
      [SYNC]: answerWith({ outcome: 'applied' }),
      ...routes,
    },
  });
}

const listSentTaps = (api) => api.listRequests(SYNC).flatMap(({ body }) => body.entries);

async function scanWithKeyboard(text) {
  const field = screen.queryByLabelText('Scan the next badge') ?? screen.getByLabelText(SEARCH);
  fireEvent(field, 'submitEditing', { nativeEvent: { text } });
  await advanceTime();
}

async function enterPin(pin) {
  for (const digit of pin) await pressControl(digit);
}

async function startKioskAsLead() {
  const app = await renderKiosk({ appRole: 'lead', route: 'StartKiosk' });
  await enterPin('2580');
  await enterPin('2580');
  return app;
}

describe('start', () => {
  test('a kiosk account with one project skips the project picker', async () => {
    await renderKiosk({ preferences: { projectId: null } });

    expect(await screen.findByLabelText(SEARCH)).toBeVisible();
  });

  test('the screen stays awake', async () => {
    const { services } = await renderKiosk();

    expect(services.keepAwake.isActive).toBe(true);
  });

  test('the hardware back button does not close the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderKiosk();

    DeviceEventEmitter.emit('hardwareBackPress');

    expect(exitApp).not.toHaveBeenCalled();
  });

  test('a roster that was never downloaded offers a retry', async () => {
    await renderKiosk({ routes: { 'GET /roster': createRefusal(503, 'unavailable', 'Down.') } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

describe('search', () => {
  test('names are found without their accents after a restart without a network', async () => {
    const { setOnline, restartApp } = await renderKiosk();
    await setOnline(false);
    await restartApp();

    for (const [text, name] of [
      ['zoe', 'Zoë Smit'],
      ['lukasz', 'Łukasz Wiśniewski'],
      ['soren', 'Søren Berg'],
    ]) {
      await fillField(SEARCH, text);
      expect(screen.getByText(name)).toBeVisible();
    }
  });

  test('the small button records a clock-out that the kiosk did not expect', async () => {
    const { api } = await renderKiosk();
    await fillField(SEARCH, 'zoe');

    await pressControl('Clock out instead, Zoë Smit');

    expect(listSentTaps(api)).toEqual([expect.objectContaining({ clock_out: expect.any(String) })]);
  });

  test('pressing Enter after a name clocks nobody', async () => {
    const { api } = await renderKiosk();

    await scanWithKeyboard('zoe');

    expect(listSentTaps(api)).toEqual([]);
  });

  test('an abandoned search is cleared', async () => {
    await renderKiosk();
    await fillField(SEARCH, 'zoe');

    await advanceTime(30_000);

    expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
  });
});

describe('scan', () => {
  test('a scan clocks in without a further tap and says where to go', async () => {
    const { api } = await renderKiosk();

    await scanWithKeyboard('00417');

    expect(listSentTaps(api)).toEqual([
      expect.objectContaining({
        user_id: 'person-00417',
        source: 'kiosk',
        clock_in: expect.any(String),
      }),
    ]);
    expect(screen.getByText('Go to Harbour Bar')).toBeVisible();
  });

  test('a scan clocks out a person who is clocked in', async () => {
    await renderKiosk({ zoeClockIn: '2027-07-09T08:00:00Z' });

    await scanWithKeyboard('00417');

    expect(screen.getByLabelText('Zoë Smit. Clocked out at 17:56')).toBeVisible();
  });

  test('the result gives way to the search after 5 seconds', async () => {
    await renderKiosk();
    await scanWithKeyboard('00417');

    await advanceTime(4500);
    expect(screen.queryByLabelText(SEARCH)).toBeNull();
    await advanceTime(600);

    expect(screen.getByLabelText(SEARCH)).toBeVisible();
  });

  test('the next scan replaces the result at once', async () => {
    await renderKiosk();
    await scanWithKeyboard('00417');

    await scanWithKeyboard('00419');

    expect(screen.getByLabelText('Søren Berg. Clocked in at 17:56')).toBeVisible();
  });

  test('a second scan 7 seconds later changes nothing', async () => {
    const { api } = await renderKiosk();
    await scanWithKeyboard('00417');
    await advanceTime(7000);

    await scanWithKeyboard('00417');

    expect(screen.getByLabelText(/You are already clocked in since 17:56/)).toBeVisible();
    expect(listSentTaps(api)).toHaveLength(1);
  });

  test('417 is not badge 00417', async () => {
    const { api } = await renderKiosk();

    await scanWithKeyboard('417');

    expect(screen.getByText('Badge not recognized')).toBeVisible();
    expect(listSentTaps(api)).toEqual([]);
  });

  test('a clock-in that the server refuses shows the time of the open entry', async () => {
    const conflict = { outcome: 'conflict', open_entry_clock_in: '2027-07-09T11:55:00Z' };
    await renderKiosk({ routes: { [SYNC]: answerWith(conflict) } });

    await scanWithKeyboard('00417');

    expect(screen.getByLabelText(/You are already clocked in since 13:55/)).toBeVisible();
  });

  test('a forgotten clock-out can be ended by the new clock-in', async () => {
    const { api, setOnline } = await renderKiosk({ zoeClockIn: '2027-07-08T16:00:00Z' });
    await setOnline(false);
    await scanWithKeyboard('00417');

    await pressControl('End that now and clock in');
    await setOnline(true);

    const [refusedTap, replacement] = listSentTaps(api);
    expect(replacement).toMatchObject({ id: refusedTap.id, ends_open_entry: true });
  });

  test('a scan that cannot be stored is not confirmed', async () => {
    const { services } = await renderKiosk();
    services.storage.isFull = true;

    await scanWithKeyboard('00417');

    expect(screen.getByText(/^Not saved/)).toBeVisible();
  });

  test('after a restart without a network, the next scan completes the unsent entry', async () => {
    const { api, setOnline, restartApp } = await renderKiosk();
    await setOnline(false);
    await scanWithKeyboard('00417');
    jest.setSystemTime(Date.parse(NOW) + 7 * 3_600_000);
    await restartApp();

    await scanWithKeyboard('00417');
    expect(screen.getByText('2 to sync')).toBeVisible();
    await setOnline(true);

    const [clockIn, clockOut] = listSentTaps(api);
    expect(clockOut).toMatchObject({
      id: clockIn.id,
      clock_in: clockIn.clock_in,
      clock_out: expect.any(String),
    });
  });

  test('a badge that stays in front of the camera is clocked once', async () => {
    const { api } = await renderKiosk();
    await pressControl('Scan a badge');

    for (let second = 0; second < 70; second += 2) {
      fireEvent(screen.getByTestId('camera'), 'scan', '00417');
      await advanceTime(2000);
    }

    expect(listSentTaps(api)).toHaveLength(1);
  });

  test('a refused camera permission is explained', async () => {
    const { services } = await renderKiosk();
    services.scanner.requestPermission.mockResolvedValue(false);

    await pressControl('Scan a badge');

    expect(screen.getByText(/The camera isn't available/)).toBeOnTheScreen();
  });
});

describe('PIN', () => {
  test("a lead's kiosk survives a restart, and the PIN ends it", async () => {
    const { restartApp } = await startKioskAsLead();
    await restartApp();

    await pressControl('Exit');
    await enterPin('2580');

    expect(screen.getByRole('tab', { name: 'More' })).toBeVisible();
  });

  test('a wrong PIN keeps the kiosk', async () => {
    await startKioskAsLead();

    await pressControl('Exit');
    await enterPin('1111');

    expect(screen.getByText('Wrong PIN. Try again.')).toBeVisible();
  });

  test('two different entries do not start the kiosk', async () => {
    await renderKiosk({ appRole: 'lead', route: 'StartKiosk' });

    await enterPin('25801111');

    expect(screen.getByText('The PINs differed. Start again.')).toBeOnTheScreen();
  });

  test('the password replaces a forgotten PIN and keeps unsent taps', async () => {
    const session = { access_token: 'access', refresh_token: 'refresh', user: createUser('kiosk') };
    await renderKiosk({
      routes: { 'POST /auth/login': session, [SYNC]: createRefusal(503, 'unavailable', 'Down.') },
    });
    await pressControl('Set PIN');
    await enterPin('25802580');
    await scanWithKeyboard('00417');

    await pressControl('Exit');
    await pressControl('Forgot the PIN?');
    await fillField('Password', 'secret');
    await pressControl('Unlock');
    await enterPin('13571357');

    expect(screen.getByText("1 clock time hasn't been sent yet.")).toBeVisible();
  });

  test('signing out removes the roster from the device', async () => {
    const { services } = await renderKiosk();
    await pressControl('Exit');
    await enterPin('25802580');

    await pressControl('Sign out');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await advanceTime();

    expect([...services.storage.values.values()].join()).not.toContain('Søren');
  });
});

describe('devices', () => {
  test('a device that stopped syncing is marked, with its last queue length', async () => {
    const device = {
      user_id: 'kiosk',
      device_id: 'a1b2c3',
      display_name: 'Crew Gate kiosk',
      app_role: 'kiosk',
      last_sync_at: '2027-07-09T13:56:00Z',
      queue_length: 12,
    };

    await renderApp({
      appRole: 'hours_checker',
      route: 'Devices',
      routes: { 'GET /devices': createPage([device]) },
    });

    expect(screen.getByText('No contact')).toBeOnTheScreen();
    expect(screen.getByText('12 waiting')).toBeOnTheScreen();
    expect(screen.getByText(/Synced 2 hours ago \(15:56\)/)).toBeOnTheScreen();
  });
});
