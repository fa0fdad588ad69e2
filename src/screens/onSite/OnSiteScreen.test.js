import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createRefusal } from '../../../test/fakeApi';
import { createPage, createProjectDetail } from '../../../test/fixtures';
import { createCrewMember, createPresence, getInstant } from '../../../test/onSiteFixtures';
import { advanceTime, pressControl, renderApp } from '../../../test/renderApp';

const PRESENCE_ROUTE = 'GET /posts/presence';
const presenceWithNoor = createPresence({
  present_count: 1,
  users: [{ user_id: 'noor', display_name: 'Noor Visser' }],
});

async function renderOnSite({ routes, ...options } = {}) {
  const app = await renderApp({
    appRole: 'planner',
    route: 'OnSite',
    routes: {
      'POST /live/tickets': { ticket: 'TICKET' },
      'GET /posts/{id}/crew': createPage([]),
      'PATCH /posts/{id}': {},
      [PRESENCE_ROUTE]: createPresence(),
      ...routes,
    },
    ...options,
  });
  // The map draws its pins once it has a size, and Jest runs no layout.
  const map = screen.queryByLabelText('Site map');
  if (map) fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  return app;
}

const getLatestSocket = (services) => services.openSocket.mock.results.at(-1).value;

async function sendLiveMessage(services, fields) {
  await act(async () => getLatestSocket(services).receiveMessage(fields));
  await advanceTime();
}

describe('live updates', () => {
  test('a presence message updates the pin', async () => {
    const { api, services } = await renderOnSite();
    await sendLiveMessage(services);
    api.routes[PRESENCE_ROUTE] = presenceWithNoor;

    await sendLiveMessage(services, { topics: ['presence'] });

    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(screen.getByText('1/2')).toBeOnTheScreen();
    expect(screen.getByText('Noor Visser')).toBeOnTheScreen();
  });

  test('without a socket the screen polls', async () => {
    const unavailable = createRefusal(503, 'unavailable', 'Try again.');
    const { api } = await renderOnSite({ routes: { 'POST /live/tickets': unavailable } });
    api.routes[PRESENCE_ROUTE] = presenceWithNoor;

    await advanceTime(10_000);

    expect(screen.getByText('Delayed')).toBeOnTheScreen();
    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('after a lost socket the app reconnects and fetches what it missed', async () => {
    const { api, services } = await renderOnSite();
    await sendLiveMessage(services);
    await act(async () => getLatestSocket(services).onclose());
    api.routes[PRESENCE_ROUTE] = presenceWithNoor;

    await advanceTime(1100);
    await sendLiveMessage(services);

    expect(services.openSocket).toHaveBeenCalledTimes(2);
    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('a socket without heartbeats is replaced', async () => {
    const { services } = await renderOnSite();
    await sendLiveMessage(services);
    const silentSocket = getLatestSocket(services);

    await advanceTime(62_000);

    expect(silentSocket.close).toHaveBeenCalled();
    expect(services.openSocket).toHaveBeenCalledTimes(2);
  });

  test('offline, the badge says so and the pins stay', async () => {
    const { setOnline } = await renderOnSite();

    await setOnline(false);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('0/2')).toBeOnTheScreen();
  });
});

describe('site map', () => {
  test('offline, the total gives the time of its data', async () => {
    const { setOnline } = await renderOnSite();

    await setOnline(false);

    expect(screen.getByRole('button', { name: /^List of posts/ })).toHaveTextContent(/As of 17:56/);
  });

  test("a post's crew list that failed to load can be retried", async () => {
    const unavailable = createRefusal(503, 'unavailable', 'The server is busy.');
    const { api } = await renderOnSite({ routes: { 'GET /posts/{id}/crew': unavailable } });
    await pressControl(/^Harbour Bar/);
    api.routes['GET /posts/{id}/crew'] = createPage([createCrewMember('Lotte Smit')]);

    await pressControl('Try again');

    expect(screen.getByText('Lotte Smit')).toBeOnTheScreen();
  });

  test('a pin opens the post with a call button for a late person', async () => {
    const latePerson = createCrewMember('Lotte Smit', {
      due_at: getInstant('17:30'),
      phone: '+31 6 5550 0001',
    });
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderOnSite({ routes: { 'GET /posts/{id}/crew': createPage([latePerson]) } });

    await pressControl(/^Harbour Bar/);
    await pressControl('Call Lotte Smit');

    expect(screen.getByText('26 min late')).toBeOnTheScreen();
    expect(openUrl).toHaveBeenCalledWith('tel:+31655500001');
  });

  test('a planner positions a post without dragging', async () => {
    const { api } = await renderOnSite();
    await pressControl('Position posts');
    await pressControl(/^Harbour Bar/);

    await pressControl('Move right');
    await pressControl('Move right');

    expect(api.listRequests('PATCH /posts/harbour-bar').at(-1).body).toEqual({
      map_x: expect.closeTo(0.44),
      map_y: 0.6,
    });
  });

  test('a pin dragged past the edge stays on the map', async () => {
    const { api } = await renderOnSite();
    await pressControl('Position posts');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('pin:harbour-bar'), [
        { state: State.BEGAN, absoluteX: 100, absoluteY: 100 },
        { state: State.END, absoluteX: 5000, absoluteY: 100 },
      ]),
    );
    await advanceTime();

    expect(api.listRequests('PATCH /posts/harbour-bar')[0].body).toEqual({
      map_x: 1,
      map_y: expect.closeTo(0.6),
    });
  });

  test('a refused move shows the message and keeps the pin', async () => {
    await renderOnSite({
      routes: { 'PATCH /posts/{id}': createRefusal(404, 'not_found', 'This post is gone.') },
    });
    await pressControl('Position posts');
    await pressControl(/^Harbour Bar/);

    await pressControl('Take off the map');

    expect(screen.getByText('This post is gone.')).toBeOnTheScreen();
    expect(screen.getByText('0/2')).toBeOnTheScreen();
  });

  test('a company manager cannot position posts', async () => {
    await renderOnSite({ appRole: 'company_manager' });

    expect(screen.queryByRole('button', { name: 'Position posts' })).toBeNull();
  });

  test('a project without posts offers to add them', async () => {
    await renderOnSite({ projectDetail: createProjectDetail({ posts: [] }) });

    expect(screen.getByRole('button', { name: 'Add posts' })).toBeOnTheScreen();
  });
});

describe('headcount', () => {
  const headcount = {
    slots: [
      { starts_at: getInstant('17:00'), phase: 'current' },
      { starts_at: getInstant('18:00'), phase: 'future' },
    ],
    rows: [
      { post_id: 'harbour-bar', required: [8, 8], present: [6, 0] },
      { post_id: 'main-gate', required: [2, 0], present: [4, 0] },
    ],
  };
  const getHeadcount = ({ query }) => (query.post_type ? { slots: [], rows: [] } : headcount);
  const renderHeadcount = () =>
    renderOnSite({ params: { section: 'headcount' }, routes: { 'GET /headcount': getHeadcount } });

  test('a surplus at one post does not hide the shortage at another', async () => {
    await renderHeadcount();

    expect(
      screen.getByLabelText('Total · Now: 10 of 10 present · 2 short · 18:00: 8 requested'),
    ).toBeOnTheScreen();
  });

  test('filters without a match can be cleared', async () => {
    await renderHeadcount();
    await pressControl('Post type: All');
    await pressControl('Stage', 'radio');

    await pressControl('Clear filters');

    expect(screen.getByText('6/8')).toBeOnTheScreen();
  });
});
