import { fireEvent, screen } from '@testing-library/react-native';
import { listSentPayloads, SYNC_ROUTE } from '../../../test/clockApi';
import { createRefusal } from '../../../test/fakeApi';
import { NOW } from '../../../test/fixtures';
import { advanceTime, fillField, pressControl } from '../../../test/renderApp';
import {
  answerWith,
  enterPin,
  renderKiosk,
  scanWithKeyboard,
  SEARCH_LABEL,
} from '../../../test/renderKiosk';
import { HOUR_MS } from '../../utils/duration';

describe('start', () => {
  test('a kiosk account with one project skips the project picker', async () => {
    await renderKiosk({ preferences: { projectId: null } });

    expect(await screen.findByLabelText(SEARCH_LABEL)).toBeVisible();
  });

  test('a kiosk account without a PIN can neither clock nor exit', async () => {
    await renderKiosk({ prepareServices: undefined });

    expect(screen.getByText('Choose a 4-digit PIN')).toBeVisible();
    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
    expect(screen.queryByRole('button', { name: 'Exit' })).toBeNull();
  });

  test('a kiosk account starts once its PIN is chosen', async () => {
    await renderKiosk({ prepareServices: undefined });

    await enterPin('25802580');

    expect(screen.getByLabelText(SEARCH_LABEL)).toBeVisible();
  });

  test('two different entries do not start the kiosk', async () => {
    await renderKiosk({ appRole: 'lead', route: 'StartKiosk' });

    await enterPin('25801111');

    expect(screen.getByText('The PINs differed. Start again.')).toBeOnTheScreen();
  });

  test('the screen stays awake', async () => {
    const { services } = await renderKiosk();

    expect(services.keepAwake.isActive).toBe(true);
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
      await fillField(SEARCH_LABEL, text);
      expect(screen.getByText(name)).toBeVisible();
    }
  });

  test('the small button records a clock-out that the kiosk did not expect', async () => {
    const { api } = await renderKiosk();
    await fillField(SEARCH_LABEL, 'zoe');

    await pressControl('Clock out instead, Zoë Smit');

    expect(listSentPayloads(api)).toEqual([
      expect.objectContaining({ clock_out: expect.any(String) }),
    ]);
  });

  test('pressing Enter after a name clocks nobody', async () => {
    const { api } = await renderKiosk();

    await scanWithKeyboard('zoe');

    expect(listSentPayloads(api)).toEqual([]);
  });

  test('an abandoned search is cleared', async () => {
    await renderKiosk();
    await fillField(SEARCH_LABEL, 'zoe');

    await advanceTime(30_000);

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe('scan', () => {
  test('a scan clocks in without a further tap and says where to go', async () => {
    const { api } = await renderKiosk();

    await scanWithKeyboard('00417');

    expect(listSentPayloads(api)).toEqual([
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
    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
    await advanceTime(600);

    expect(screen.getByLabelText(SEARCH_LABEL)).toBeVisible();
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
    expect(listSentPayloads(api)).toHaveLength(1);
  });

  test('417 is not badge 00417', async () => {
    const { api } = await renderKiosk();

    await scanWithKeyboard('417');

    expect(screen.getByText('Badge not recognized')).toBeVisible();
    expect(listSentPayloads(api)).toEqual([]);
  });

  test('a clock-in that the server refuses shows the time of the open entry', async () => {
    const conflict = { outcome: 'conflict', open_entry_clock_in: '2027-07-09T11:55:00Z' };
    await renderKiosk({ routes: { [SYNC_ROUTE]: answerWith(conflict) } });

    await scanWithKeyboard('00417');

    expect(screen.getByLabelText(/You are already clocked in since 13:55/)).toBeVisible();
  });

  test('a forgotten clock-out can be ended by the new clock-in', async () => {
    const { api, setOnline } = await renderKiosk({ zoeClockIn: '2027-07-08T16:00:00Z' });
    await setOnline(false);
    await scanWithKeyboard('00417');

    await pressControl('End that now and clock in');
    await setOnline(true);

    const [refusedTap, replacement] = listSentPayloads(api);
    expect(replacement).toMatchObject({ id: refusedTap.id, ends_open_entry: true });
  });

  test('the offer to end a forgotten entry sends nobody to a post yet', async () => {
    const { setOnline } = await renderKiosk({ zoeClockIn: '2027-07-08T16:00:00Z' });
    await setOnline(false);

    await scanWithKeyboard('00417');

    expect(screen.getByText('End that now and clock in')).toBeVisible();
    expect(screen.queryByText('Go to Harbour Bar')).toBeNull();
  });

  test('a failing sync is reported under the search field, with nothing to close', async () => {
    await renderKiosk({ routes: { [SYNC_ROUTE]: createRefusal(503, 'unavailable', 'Down.') } });
    await scanWithKeyboard('00417');

    await advanceTime(20_000);

    expect(screen.getByText("Can't sync right now")).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Hide this message' })).toBeNull();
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
    jest.setSystemTime(Date.parse(NOW) + 7 * HOUR_MS);
    await restartApp();

    await scanWithKeyboard('00417');
    expect(screen.getByText('2 to sync')).toBeVisible();
    await setOnline(true);

    const [clockIn, clockOut] = listSentPayloads(api);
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

    expect(listSentPayloads(api)).toHaveLength(1);
  });

  test('a refused camera permission is explained', async () => {
    const { services } = await renderKiosk();
    services.scanner.requestPermission.mockResolvedValue(false);

    await pressControl('Scan a badge');

    expect(screen.getByText(/The camera isn't available/)).toBeOnTheScreen();
  });
});
