import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import { createPage, createProjectDetail, createUser } from './fixtures';

/** Runs the timers of the next `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function waitForRenders() {
  // Each round renders the result of the previous one: session, project, screen, its data.
  for (let round = 0; round < 4; round += 1) await advanceTime(20);
}

/** Presses the control with that accessible name and waits for the result. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await waitForRenders();
}

/** Types into the field with that label and waits for the result. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForRenders();
}

/**
 * Renders the whole app against a fake API, signed in with the fixture project open.
 *
 * @param options `appRole`, or a `user` (null for signed out); `projectDetail` (null for none open);
 *   `routes` for createFakeApi; `route` and `params` of the screen to open; `preferences` of the
 *   user; `prepareServices(services)`, which runs before the app starts.
 */
export async function renderApp(options = {}) {
  const {
    appRole = 'admin',
    user = createUser(appRole),
    projectDetail = createProjectDetail(),
  } = options;
  const api = createFakeApi({
    'GET /me': user,
    'POST /auth/refresh': { access_token: 'access', refresh_token: 'refresh', user },
    'POST /auth/logout': {},
    'GET /projects': createPage(projectDetail ? [projectDetail.project] : []),
    'GET /projects/{id}': projectDetail,
    ...options.routes,
  });
  const services = createFakeServices(api);
  if (user) {
    const preferences = Object.entries({
      projectId: projectDetail?.project.id,
      ...options.preferences,
    });
    const userPreferences = preferences.map(([key, value]) => [`${user.id}:${key}`, value]);
    await services.storage.setItem(
      'preferences',
      JSON.stringify(Object.fromEntries(userPreferences)),
    );
    await services.storage.setItem('session:user', JSON.stringify(user));
    await services.tokenStorage.saveTokens({ access: 'access', refresh: 'refresh' });
  }
  await options.prepareServices?.(services);

  async function startApp() {
    render(<App services={services} />);
    await waitForRenders();
  }

  /** Opens a stack screen, or a tab of the user. */
  async function navigateTo(route, params) {
    const { navigationRef } = services;
    const isStackScreen = navigationRef.getRootState().routeNames.includes(route);
    await act(async () =>
      isStackScreen
        ? navigationRef.navigate(route, params)
        : navigationRef.navigate('Home', { screen: route, params }, { pop: true }),
    );
    await waitForRenders();
  }

  await startApp();
  if (options.route) await navigateTo(options.route, options.params);

  return {
    api,
    services,
    navigateTo,
    async setOnline(isOnline) {
      await act(async () => services.network.setOnline(isOnline));
      await waitForRenders();
    },
    /** Starts the app again on the same storage, as after process termination. */
    async restartApp() {
      screen.unmount();
      await startApp();
    },
  };
}
