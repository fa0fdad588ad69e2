import { screen } from '@testing-library/react-native';
import { createRefusal, createResponse } from '../../test/fakeApi';
import { pressControl, renderApp } from '../../test/renderApp';

const deactivated = createRefusal(403, 'account_deactivated', 'Your account has been deactivated.');

test('the app starts offline with its last session and project', async () => {
  const { setOnline, restartApp } = await renderApp({ appRole: 'planner' });
  await setOnline(false);

  await restartApp();
  await pressControl('More', 'tab');

  expect(
    screen.getByRole('button', { name: 'Switch project, now Harbour Lights 2027' }),
  ).toBeVisible();
});

test('a deactivated user is signed out with the reason', async () => {
  await renderApp({ routes: { 'GET /me': deactivated, 'POST /auth/refresh': deactivated } });

  expect(await screen.findByText('Your account has been deactivated.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a project that is no longer available returns to the project picker', async () => {
  const notFound = createRefusal(404, 'not_found', 'Not found.');

  await renderApp({
    appRole: 'crew',
    routes: { 'GET /projects/{id}': notFound, 'GET /projects': { items: [] } },
  });

  expect(
    await screen.findByText('No projects yet — your organization must add you.'),
  ).toBeVisible();
});

test.each([403, 404])('a %i from a proxy keeps the cached project open', async (status) => {
  const { api, restartApp } = await renderApp({ appRole: 'crew' });
  api.routes['GET /projects/{id}'] = createResponse(status, '<html>Blocked</html>');

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Clock' })).toBeVisible();
});
