import { AppState } from 'react-native';
import { listSentPayloads, SYNC_ROUTE } from '../../test/clockApi';
import { createFakeApi, createRefusal } from '../../test/fakeApi';
import { createFakeServices } from '../../test/fakeServices';
import { createUser } from '../../test/fixtures';
import outboxVersion1 from '../../test/outboxVersion1.json';
import { limits } from '../constants/limits';
import { MINUTE_MS } from '../utils/duration';
import { createRuntime } from './runtime';

const acceptAll = ({ body }) => ({
  results: body.entries.map(({ id }) => ({ id, outcome: 'applied' })),
});
const waitForSync = (durationMs = 10) => jest.advanceTimersByTimeAsync(durationMs);
const listPendingIds = (runtime) =>
  runtime.outbox.store.getState().records.map(({ payload }) => payload.id);
const listSentIds = (api) => listSentPayloads(api).map(({ id }) => id);

/** Returns a signed-in device without a network. `startApp` runs the app, or another tab, on it. */
async function createDevice(appRole = 'crew') {
  const user = createUser(appRole);
  const api = createFakeApi({ 'GET /me': user, [SYNC_ROUTE]: acceptAll });
  const services = createFakeServices(api);
  services.network.setOnline(false);
  await services.storage.setItem('session:user', JSON.stringify(user));
  await services.tokenStorage.saveTokens({ access: 'access', refresh: 'refresh' });

  async function startApp() {
    const runtime = createRuntime(services);
    const stopApp = runtime.startBackgroundWork();
    await runtime.restoreState();
    const enqueueTap = (id, ownerId = user.id) =>
      runtime.outbox.enqueueRecord({ ownerId, details: {}, payload: { id } });
    return { ...runtime, stopApp, enqueueTap };
  }

  async function goOnline() {
    services.network.setOnline(true);
    await waitForSync();
  }

  return { api, services, startApp, goOnline };
}

test('2,000 offline taps survive a restart and arrive in order, in batches of 500', async () => {
  const { api, startApp, goOnline } = await createDevice('kiosk');
  const ids = Array.from({ length: 2000 }, (_, index) => `tap-${index}`);
  const firstRun = await startApp();
  for (const id of ids) await firstRun.enqueueTap(id);
  firstRun.stopApp();
  const secondRun = await startApp();

  await goOnline();

  expect(listSentIds(api)).toEqual(ids);
  expect(api.listRequests(SYNC_ROUTE).map(({ body }) => body.queue_length)).toEqual([
    1500, 1000, 500, 0,
  ]);
  expect(listPendingIds(secondRun)).toEqual([]);
});

test('a tap writes one storage key, however long the queue is', async () => {
  const { services, startApp } = await createDevice();
  const app = await startApp();
  for (let index = 0; index < 100; index += 1) await app.enqueueTap(`tap-${index}`);
  const multiSet = jest.spyOn(services.storage, 'multiSet');

  await app.enqueueTap('last');

  expect(multiSet.mock.calls.flat(2)).toHaveLength(1);
});

test('records of format version 1 are sent in their order', async () => {
  const { api, services, startApp, goOnline } = await createDevice();
  const storedRecords = Object.values(outboxVersion1);
  await services.storage.multiSet(
    storedRecords.map((record) => [record.key, JSON.stringify(record)]),
  );
  await startApp();

  await goOnline();

  expect(listSentPayloads(api)).toEqual([storedRecords[1].payload, storedRecords[0].payload]);
});

test('an unreadable stored record does not hold back the others', async () => {
  const { api, services, startApp, goOnline } = await createDevice();
  await services.storage.setItem('outbox:truncated', '{"formatVer');
  await (await startApp()).enqueueTap('tap');

  await goOnline();

  expect(listSentIds(api)).toEqual(['tap']);
});

test('the order holds when the device clock is set back', async () => {
  const { api, startApp, goOnline } = await createDevice();
  const firstRun = await startApp();
  await firstRun.enqueueTap('first');
  firstRun.stopApp();
  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  await (await startApp()).enqueueTap('second');

  await goOnline();

  expect(listSentIds(api)).toEqual(['first', 'second']);
});

test.each([
  ['is lost', () => Promise.reject(new TypeError('Network request failed'))],
  ['comes from a captive portal', '<html>Log in to Wi-Fi</html>'],
  ['lacks the record', { results: [] }],
])('a record is sent again when the response %s', async (_condition, firstResponse) => {
  const { api, startApp, goOnline } = await createDevice();
  const app = await startApp();
  await app.enqueueTap('tap');
  api.routes[SYNC_ROUTE] = firstResponse;
  await goOnline();

  api.routes[SYNC_ROUTE] = acceptAll;
  await waitForSync(2000);

  expect(listSentIds(api)).toEqual(['tap', 'tap']);
  expect(listPendingIds(app)).toEqual([]);
});

test('retries back off to about one a minute and never stop', async () => {
  const { api, startApp, goOnline } = await createDevice();
  await (await startApp()).enqueueTap('tap');
  api.routes[SYNC_ROUTE] = createRefusal(503, 'unavailable', 'The server is busy.');
  await goOnline();
  await waitForSync(10 * MINUTE_MS);
  const earlierCount = api.listRequests(SYNC_ROUTE).length;

  await waitForSync(MINUTE_MS);

  expect([1, 2]).toContain(api.listRequests(SYNC_ROUTE).length - earlierCount);
});

test('the foreground starts a sync', async () => {
  const { api, startApp, goOnline } = await createDevice();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const app = await startApp();
  await goOnline();
  await app.enqueueTap('tap');

  addEventListener.mock.lastCall[1]('active');
  await waitForSync();

  expect(listSentIds(api)).toEqual(['tap']);
});

test("another user's records are neither sent nor dropped", async () => {
  const { api, startApp, goOnline } = await createDevice();
  const app = await startApp();
  await app.enqueueTap('foreign', 'another-user');
  await app.enqueueTap('own');

  await goOnline();

  expect(listSentIds(api)).toEqual(['own']);
  expect(listPendingIds(app)).toEqual(['foreign']);
});

test('a tap from a closed browser tab is sent once by the open tab', async () => {
  const { api, startApp, goOnline } = await createDevice();
  await startApp();
  const closedTab = await startApp();
  await closedTab.enqueueTap('tap');
  closedTab.stopApp();

  await goOnline();
  await closedTab.outbox.refreshRecords();

  expect(listSentIds(api)).toEqual(['tap']);
  expect(listPendingIds(closedTab)).toEqual([]);
});

test('a full storage does not keep answered records in the queue', async () => {
  const { services, startApp, goOnline } = await createDevice();
  const app = await startApp();
  await app.enqueueTap('tap');
  services.storage.isFull = true;

  await goOnline();

  expect(listPendingIds(app)).toEqual([]);
});

test('a full storage does not interrupt the sync of a long queue', async () => {
  const { api, services, startApp, goOnline } = await createDevice('kiosk');
  const app = await startApp();
  const tapCount = limits.syncBatchSize + 1;
  for (let index = 0; index < tapCount; index += 1) await app.enqueueTap(`tap-${index}`);
  services.storage.isFull = true;

  await goOnline();

  expect(listSentIds(api)).toHaveLength(tapCount);
});

test('a tap that meets a full storage takes the space of the cached reads', async () => {
  const { services, startApp } = await createDevice();
  const { storage } = services;
  await storage.multiSet([
    ['cache-index', JSON.stringify([['board', 2]])],
    ['cache:board', '{}'],
  ]);
  const app = await startApp();
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('database or disk is full'));

  await app.enqueueTap('tap');

  expect(listPendingIds(app)).toEqual(['tap']);
  expect(await storage.getItem('cache:board')).toBeNull();
});

test('a tap is sent again after a termination between its request and the response', async () => {
  const { api, startApp, goOnline } = await createDevice();
  const firstRun = await startApp();
  await firstRun.enqueueTap('tap');
  api.routes[SYNC_ROUTE] = () => new Promise(() => {});
  await goOnline();
  firstRun.stopApp();
  api.routes[SYNC_ROUTE] = acceptAll;

  const secondRun = await startApp();
  await waitForSync();

  expect(listSentIds(api)).toEqual(['tap', 'tap']);
  expect(listPendingIds(secondRun)).toEqual([]);
});

test('signing out deletes the downloaded files', async () => {
  const { services, startApp } = await createDevice();
  const app = await startApp();

  await app.session.signOut();

  expect(services.files.deleteDownloads).toHaveBeenCalled();
});

test('a deactivated user without records is signed out by the timer', async () => {
  const { api, startApp, goOnline } = await createDevice();
  const app = await startApp();
  await goOnline();
  const refusal = createRefusal(403, 'account_deactivated', 'Your account is deactivated.');
  Object.assign(api.routes, { 'GET /me': refusal, 'POST /auth/refresh': refusal });

  await waitForSync(5 * MINUTE_MS);

  expect(app.session.store.getState().user).toBeNull();
});

test('an idle kiosk reports each minute', async () => {
  const { api, startApp, goOnline } = await createDevice('kiosk');
  await startApp();
  await goOnline();

  await waitForSync(MINUTE_MS);

  expect(api.listRequests(SYNC_ROUTE).map(({ body }) => body.entries)).toEqual([[]]);
});
