import { screen } from '@testing-library/react-native';
import { createRefusal } from '../../../test/fakeApi';
import { createUser } from '../../../test/fixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const session = { access_token: 'access', refresh_token: 'refresh', user: createUser('planner') };

async function submitCredentials() {
  await fillField('E-mail', 'noor@example.org');
  await fillField('Password', 'secret');
  await pressControl('Sign in');
}

test('signing in stores the tokens in secure storage only', async () => {
  const { services } = await renderApp({ user: null, routes: { 'POST /auth/login': session } });

  await submitCredentials();

  expect(await services.tokenStorage.loadTokens()).toEqual({
    access: 'access',
    refresh: 'refresh',
  });
  expect([...services.storage.values.values()].join()).not.toContain('refresh');
});

test('empty fields are refused beside the field without a request', async () => {
  const { api } = await renderApp({ user: null });

  await pressControl('Sign in');

  expect(screen.getByText('Enter your e-mail address.')).toBeVisible();
  expect(api.listRequests('POST /auth/login')).toHaveLength(0);
});

test("wrong credentials show the server's message and keep the e-mail", async () => {
  const message = 'Account not found or wrong password; contact your organization';
  await renderApp({
    user: null,
    routes: { 'POST /auth/login': createRefusal(401, 'wrong_credentials', message) },
  });

  await submitCredentials();

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('noor@example.org');
});

test('a server that does not answer is reported after 15 seconds', async () => {
  await renderApp({ user: null });

  await submitCredentials();
  await advanceTime(15_000);

  expect(screen.getByText("Can't reach server, try again")).toBeVisible();
});
