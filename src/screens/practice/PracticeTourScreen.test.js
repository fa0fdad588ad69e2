import { screen } from '@testing-library/react-native';
import { createResponse } from '../../../test/fakeApi';
import { createProjectDetail, project } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderApp';

const practiceProject = {
  ...project,
  id: 'practice',
  name: 'Practice festival',
  is_practice: true,
};
const practiceDetail = createProjectDetail({ project: practiceProject });

function createTour(overrides) {
  return {
    has_answered_offer: true,
    clock_method: 'self',
    clock_methods: ['self'],
    steps: [{ name: 'clock_in', state: 'pending' }],
    ...overrides,
  };
}

describe('offer', () => {
  const routes = {
    'GET /practice': createTour({ has_answered_offer: false }),
    'POST /practice/decline': {},
  };
  const queryOffer = () => screen.queryByRole('button', { name: 'Not now' });

  test('a user without a project gets it', async () => {
    await renderApp({ appRole: 'crew', projectDetail: null, routes });

    expect(queryOffer()).toBeOnTheScreen();
  });

  test('a kiosk account never gets it', async () => {
    const { api } = await renderApp({ appRole: 'kiosk', projectDetail: null, routes });

    expect(api.listRequests('GET /practice')).toHaveLength(0);
  });

  test('declining lasts across a restart', async () => {
    const { restartApp } = await renderApp({ appRole: 'crew', projectDetail: null, routes });

    await pressControl('Not now');
    await restartApp();

    expect(queryOffer()).toBeNull();
  });
});

describe('tour screen', () => {
  test('a role with one way of clocking is asked no question', async () => {
    const routes = { 'GET /practice': createTour() };

    await renderApp({ appRole: 'crew', route: 'PracticeTour', routes });

    expect(screen.queryByText('How will you clock in?')).toBeNull();
  });

  test('starting sends the chosen way of clocking and the zone of the open project', async () => {
    const { api } = await renderApp({
      appRole: 'lead',
      route: 'PracticeTour',
      routes: {
        'GET /practice': createTour({ clock_methods: ['self', 'kiosk', 'lead'] }),
        'POST /practice': createResponse(201, practiceProject),
        'GET /projects/practice': practiceDetail,
      },
    });

    await pressControl(/At a kiosk/, 'radio');
    await pressControl('Start the tour');

    expect(api.listRequests('POST /practice')[0].body).toEqual({
      clock_method: 'kiosk',
      time_zone: 'Europe/Amsterdam',
      restart: false,
    });
  });

  test('a practice festival that has ended offers a restart', async () => {
    const ended = { ...practiceProject, start_date: '2027-06-01', end_date: '2027-06-07' };
    const routes = { 'GET /practice': createTour({ project: ended }) };

    await renderApp({ route: 'PracticeTour', routes });

    expect(screen.getByText('Your practice festival is over')).toBeOnTheScreen();
  });

  test('deleting removes the unsent practice records and keeps the real ones', async () => {
    const storeRecord = (storage, projectId) => {
      const key = `outbox:${projectId}`;
      const payload = { id: projectId, project_id: projectId, user_id: 'user-admin' };
      const record = { formatVersion: 1, key, sequence: 1, ownerId: 'user-admin', details: {} };
      return storage.setItem(key, JSON.stringify({ ...record, payload }));
    };
    const { services } = await renderApp({
      route: 'PracticeTour',
      routes: { 'GET /practice': createTour({ project: practiceProject }), 'DELETE /practice': {} },
      prepareServices: ({ storage }) =>
        Promise.all([storeRecord(storage, 'practice'), storeRecord(storage, 'project')]),
    });

    await pressControl('Delete practice festival');
    await pressControl('Delete');

    const keys = await services.storage.getAllKeys();
    expect(keys.filter((key) => key.startsWith('outbox:'))).toEqual(['outbox:project']);
  });
});
