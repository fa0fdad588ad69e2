import { fireEvent, screen } from '@testing-library/react-native';
import { listSentPayloads, SYNC_ROUTE } from '../../../test/clockApi';
import { createRefusal } from '../../../test/fakeApi';
import { advanceTime, pressControl } from '../../../test/renderApp';
import { createOpenEntry, renderClock } from '../../../test/renderClock';
import { MINUTE_MS } from '../../utils/duration';

async function takePhoto() {
  await pressControl('Add photo');
  await pressControl('Take photo');
  await pressControl('Use photo');
}

test('the next shift shows in project time with its countdown and note', async () => {
  await renderClock();

  expect(screen.getByText('Next shift · Fri 9 July')).toBeVisible();
  expect(screen.getByText('In 4 min')).toBeVisible();
  expect(screen.getByText('17:56')).toBeVisible();
  expect(screen.getByText('Black shirt.')).toBeVisible();
});

test('an offline clock-in survives a restart and is sent with the tapped time', async () => {
  const { api, setOnline, restartApp, navigateTo } = await renderClock();
  await setOnline(false);
  await pressControl('Clock in');
  await advanceTime(10 * MINUTE_MS);
  await restartApp();
  await navigateTo('Clock');
  expect(screen.getByText('No network. Your 17:56 clock-in is kept.')).toBeVisible();

  await setOnline(true);

  expect(listSentPayloads(api)).toEqual([
    expect.objectContaining({ source: 'self', clock_in: expect.stringContaining('T15:56') }),
  ]);
  expect(screen.queryByText('Saved, will sync')).toBeNull();
  expect(screen.getByText('Clocked in since 17:56')).toBeVisible();
});

test('an accepted clock-in still shows after a restart when the refetch failed', async () => {
  const { api, restartApp, navigateTo } = await renderClock();
  api.routes['GET /me/shifts'] = createRefusal(503, 'unavailable', 'The server is busy.');
  await pressControl('Clock in');

  await restartApp();
  await navigateTo('Clock');

  expect(screen.getByText('Clocked in since 17:56')).toBeVisible();
});

test('clocking works when the shifts cannot be loaded', async () => {
  const refusal = createRefusal(503, 'unavailable', 'The server is busy.');
  const { entries } = await renderClock({ routes: { 'GET /me/shifts': refusal } });
  expect(screen.getByText("Your shifts couldn't be loaded")).toBeVisible();

  await pressControl('Clock in');

  expect(entries).toHaveLength(1);
});

test('a triple press records one clock-in', async () => {
  const { api, services } = await renderClock();
  const button = screen.getByRole('button', { name: 'Clock in' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(300);
  await pressControl('Clock out');

  expect(listSentPayloads(api)).toHaveLength(1);
  expect(screen.queryByText('Clock out already?')).toBeNull();
  expect(services.haptics.signalSuccess).toHaveBeenCalledTimes(1);
});

test('a full storage is reported and the tap is not confirmed', async () => {
  const { services } = await renderClock();
  services.storage.isFull = true;

  await pressControl('Clock in');

  expect(screen.getByText("Your time wasn't saved")).toBeVisible();
  expect(services.haptics.signalSuccess).not.toHaveBeenCalled();
  expect(screen.queryByText(/Clocked in since/, { includeHiddenElements: true })).toBeNull();
});

test('the running time counts from the clock-in', async () => {
  await renderClock({ entries: [createOpenEntry()] });

  await advanceTime(MINUTE_MS);

  expect(screen.getByLabelText('3h 13m')).toBeVisible();
});

test('a clock-out names the open entry', async () => {
  const { api } = await renderClock({ entries: [createOpenEntry()] });

  await pressControl('Clock out');

  expect(listSentPayloads(api)).toEqual([
    expect.objectContaining({ id: 'entry', clock_out: expect.stringContaining('T15:56') }),
  ]);
  expect(screen.getByText('Not clocked in')).toBeVisible();
});

test('a clock-out without a known entry is sent without a clock-in', async () => {
  const { api } = await renderClock();

  await pressControl('Clock out');
  await pressControl('Yes, clock out');

  expect(listSentPayloads(api)[0]).toHaveProperty('clock_out');
  expect(listSentPayloads(api)[0]).not.toHaveProperty('clock_in');
});

test('a clock-out seconds after the clock-in can be declined', async () => {
  const { api } = await renderClock();
  await pressControl('Clock in');
  await advanceTime(5000);

  await pressControl('Clock out');
  await pressControl('Stay clocked in');

  expect(listSentPayloads(api)).toHaveLength(1);
});

test('a clock-in with a known open entry is refused on the device', async () => {
  const { api } = await renderClock({ entries: [createOpenEntry()] });

  await pressControl('Clock in');

  expect(screen.getByText('You are already clocked in since 14:44')).toBeVisible();
  expect(listSentPayloads(api)).toEqual([]);
});

test('a stale offline device can still clock in again', async () => {
  const { setOnline } = await renderClock({ entries: [createOpenEntry()] });
  await setOnline(false);

  await pressControl('Clock in');
  await pressControl('I clocked out, start again');

  expect(screen.getByText('Clocked in since 17:56')).toBeVisible();
});

test("after the server's 409 the clock-out ends the entry that it named", async () => {
  const { api, entries } = await renderClock();
  entries.push(createOpenEntry());
  api.routes['GET /me/shifts'] = createRefusal(503, 'unavailable', 'The server is busy.');

  await pressControl('Clock in');
  expect(screen.getByText('You are already clocked in since 14:44')).toBeVisible();
  await pressControl('OK');
  await advanceTime(2000);
  await pressControl('Clock out');

  expect(listSentPayloads(api).at(-1).id).toBe('entry');
});

test('an entry of over 16 hours shows a warning', async () => {
  await renderClock({ entries: [createOpenEntry('2027-07-08T23:55:00Z')] });

  expect(screen.getByText('Over 16 hours')).toBeVisible();
});

test('an overdue entry can be ended with the new clock-in', async () => {
  const { api } = await renderClock({ entries: [createOpenEntry('2027-07-08T16:00:00Z')] });

  await pressControl('Clock in');
  await pressControl('End it and clock in');

  expect(listSentPayloads(api)).toEqual([expect.objectContaining({ ends_open_entry: true })]);
  expect(screen.getByText('Clocked in since 17:56')).toBeVisible();
});

test("after a missed clock-out, the post of yesterday's entry cannot be changed", async () => {
  await renderClock({ entries: [createOpenEntry('2027-07-08T16:00:00Z')] });

  expect(screen.getByText('Over 16 hours')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Choose post' })).toBeNull();
});

test('an offline break is a clock-out and a clock-in on the same shift', async () => {
  const entry = { ...createOpenEntry(), shift_id: 'shift', post_id: 'main-gate' };
  const { api, setOnline } = await renderClock({ entries: [entry] });
  await setOnline(false);

  await pressControl('Take a break');
  await advanceTime(15 * MINUTE_MS);
  expect(screen.getByText('On a break since 17:56')).toBeVisible();
  await pressControl('End break');
  expect(screen.getByLabelText('3h 12m')).toBeVisible();
  await setOnline(true);

  expect(listSentPayloads(api)).toEqual([
    expect.objectContaining({ id: 'entry', clock_out: expect.any(String) }),
    expect.objectContaining({ shift_id: 'shift', post_id: 'main-gate' }),
  ]);
});

test('the chosen post travels with the clock-in', async () => {
  const { api } = await renderClock();

  await pressControl('Change post');
  await pressControl(/Main Gate/, 'radio');
  await pressControl('Clock in');

  expect(listSentPayloads(api)[0].post_id).toBe('main-gate');
});

test('a change of post while clocked in updates the open entry', async () => {
  const { entries } = await renderClock({ entries: [createOpenEntry()] });

  await pressControl('Choose post');
  await pressControl(/Main Gate/, 'radio');

  expect(entries).toEqual([expect.objectContaining({ id: 'entry', post_id: 'main-gate' })]);
});

test('a failed photo upload holds no time back, and is retried after a restart', async () => {
  const refusal = createRefusal(503, 'unavailable', "Image storage can't be reached.");
  const { api, services, restartApp } = await renderClock({ routes: { 'POST /media': refusal } });
  await takePhoto();
  await pressControl('Clock in');
  expect(api.listRequests(SYNC_ROUTE)).toHaveLength(1);

  api.routes['POST /media'] = { key: 'photo-key' };
  await restartApp();

  const [clockIn, photo] = listSentPayloads(api);
  expect(photo).toMatchObject({ id: clockIn.id, photo_key: 'photo-key' });
  expect(services.photos.files.size).toBe(0);
});

test('without camera permission clocking still works', async () => {
  const { services, entries } = await renderClock();
  services.photos.hasPermission = false;

  await pressControl('Add photo');
  await pressControl('Continue without photo');
  await pressControl('Clock in');

  expect(entries).toHaveLength(1);
});
