import { createFakeApi, createRefusal } from '../../test/fakeApi';
import { createFakeServices } from '../../test/fakeServices';
import { createPage, createUser } from '../../test/fixtures';
import { createTapFields } from '../utils/kioskClocking';
import { searchRoster } from '../utils/rosterSearch';
import { createRuntime } from './runtime';

const SYNC = 'POST /time-entries/sync';
const user = createUser('kiosk');

function createRosterRoute(personCount, namePrefix = 'Person') {
  const people = Array.from({ length: personCount }, (_, index) => ({
    user_id: `person-${index}`,
    display_name: `${namePrefix} ${index}`,
    badge_code: String(index).padStart(5, '0'),
    shift_ids: [],
  }));
  return ({ query: { cursor = 0, limit } }) => {
    const end = Number(cursor) + Number(limit);
    return createPage(people.slice(Number(cursor), end), end < personCount ? String(end) : null);
  };
}

/** Returns a signed-in device; each `startKiosk` is a new process on the same storage. */
async function createDevice(personCount) {
  const api = createFakeApi({
    'GET /me': user,
    'GET /roster': createRosterRoute(personCount),
    'GET /roster/shifts': createPage([]),
    'GET /roster/open-entries': createPage([]),
    [SYNC]: ({ body }) => ({ results: body.entries.map(({ id }) => ({ id, outcome: 'applied' })) }),
  });
  const services = createFakeServices(api);
  await services.storage.setItem('session:user', JSON.stringify(user));
  await services.tokenStorage.saveTokens({ access: 'access', refresh: 'refresh' });
  let stopRuntime = null;

  async function startKiosk(scope = 'kiosk:project') {
    stopRuntime?.();
    const runtime = createRuntime(services);
    stopRuntime = runtime.startBackgroundWork();
    await runtime.restoreState();
    runtime.roster.selectRoster(scope, 'project');
    await runtime.roster.refreshRoster(0);
    return runtime;
  }

  return { api, services, startKiosk };
}

const getDirectory = (runtime) => runtime.roster.store.getState().directory;
const listRosterKeys = ({ storage }) =>
  [...storage.values.keys()].filter((key) => key.startsWith('roster:'));

test('a kiosk with 5,000 people takes 2,000 offline taps, restarts, and delivers them all', async () => {
  const { api, services, startKiosk } = await createDevice(5000);
  await startKiosk();
  services.network.setOnline(false);
  const offlineKiosk = await startKiosk();
  const expectedUserIds = [];

  for (let index = 3000; index < 5000; index += 1) {
    const person = getDirectory(offlineKiosk).personByBadgeCode.get(`0${index}`);
    const fields = createTapFields('clockIn', person.user_id, {}, Date.now());
    const payload = { id: services.createId(), kind: 'clock', ...fields };
    await offlineKiosk.outbox.enqueueRecord({ ownerId: user.id, details: {}, payload });
    expectedUserIds.push(`person-${index}`);
  }
  const restartedKiosk = await startKiosk();
  services.network.setOnline(true);
  await restartedKiosk.clockSync.syncNow();

  const sentTaps = api.listRequests(SYNC).flatMap(({ body }) => body.entries);
  expect(sentTaps.map((tap) => tap.user_id)).toEqual(expectedUserIds);
  expect(restartedKiosk.outbox.store.getState().records).toEqual([]);
});

test('a download that fails on a later page keeps the previous roster', async () => {
  const { api, startKiosk } = await createDevice(1500);
  await startKiosk();
  const renamedRoute = createRosterRoute(1500, 'Renamed');
  api.routes['GET /roster'] = (request) =>
    request.query.cursor ? createRefusal(503, 'unavailable', 'Down.') : renamedRoute(request);

  const kiosk = await startKiosk();

  expect(searchRoster(getDirectory(kiosk), 'person', 2000)).toHaveLength(1500);
});

test('a save that is interrupted keeps the previous stored roster', async () => {
  const { api, services, startKiosk } = await createDevice(1500);
  await startKiosk();
  api.routes['GET /roster'] = createRosterRoute(1500, 'Renamed');
  const { setItem } = services.storage;
  services.storage.setItem = (key, value) =>
    value.includes('Renamed 1499')
      ? Promise.reject(new Error('disk is full'))
      : setItem(key, value);
  await startKiosk();
  services.network.setOnline(false);

  const kiosk = await startKiosk();

  expect(searchRoster(getDirectory(kiosk), 'person', 2000)).toHaveLength(1500);
});

test('a new download leaves no chunk of the previous one', async () => {
  const { services, startKiosk } = await createDevice(1500);
  await startKiosk();
  const expectedKeyCount = listRosterKeys(services).length;

  await startKiosk();

  expect(listRosterKeys(services)).toHaveLength(expectedKeyCount);
});

test('the stored roster is not used for another user or project', async () => {
  const { services, startKiosk } = await createDevice(10);
  await startKiosk();
  services.network.setOnline(false);

  const kiosk = await startKiosk('kiosk:other-project');

  expect(getDirectory(kiosk)).toBeNull();
});

test('a kiosk that lost access to the project deletes its roster', async () => {
  const { api, services, startKiosk } = await createDevice(10);
  await startKiosk();
  api.routes['GET /roster'] = createRefusal(404, 'not_found', 'Not found.');
  api.routes['GET /roster/open-entries'] = api.routes['GET /roster'];

  await startKiosk();

  expect(listRosterKeys(services)).toEqual([]);
});
