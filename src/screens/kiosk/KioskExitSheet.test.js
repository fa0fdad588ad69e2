import { fireEvent, screen } from '@testing-library/react-native';
import { SYNC_ROUTE } from '../../../test/clockApi';
import { createRefusal } from '../../../test/fakeApi';
import { createUser } from '../../../test/fixtures';
import { advanceTime, fillField, pressControl } from '../../../test/renderApp';
import { enterPin, renderKiosk, scanWithKeyboard } from '../../../test/renderKiosk';
import { MINUTE_MS } from '../../utils/duration';

async function startKioskAsLead(routes) {
  const app = await renderKiosk({ appRole: 'lead', route: 'StartKiosk', routes });
  await enterPin('2580');
  await enterPin('2580');
  return app;
}

test("a lead's kiosk survives a restart, and the PIN ends it", async () => {
  const { restartApp } = await startKioskAsLead();
  await restartApp();

  await pressControl('Exit');
  await enterPin('2580');

  expect(screen.getByRole('tab', { name: 'More' })).toBeVisible();
});

test("the lead's roll call gives the company of a person whose scan is unsent", async () => {
  const { setOnline, navigateTo } = await startKioskAsLead({
    'GET /roll-call': { total_count: 0, groups: [] },
  });
  await setOnline(false);
  await scanWithKeyboard('00417');
  await pressControl('Exit');
  await enterPin('2580');

  await navigateTo('RollCall');

  expect(screen.getByRole('checkbox', { name: /Zoë Smit/ })).toHaveTextContent(/Quayside Staff/);
});

test('a wrong PIN keeps the kiosk', async () => {
  await startKioskAsLead();

  await pressControl('Exit');
  await enterPin('1111');

  expect(screen.getByText('Wrong PIN. Try again.')).toBeVisible();
});

test('the password replaces a forgotten PIN and keeps unsent taps', async () => {
  const session = { access_token: 'access', refresh_token: 'refresh', user: createUser('kiosk') };
  await renderKiosk({
    routes: {
      'POST /auth/login': session,
      [SYNC_ROUTE]: createRefusal(503, 'unavailable', 'Down.'),
    },
  });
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
  await enterPin('2580');

  await pressControl('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();

  expect([...services.storage.values.values()].join()).not.toContain('Søren');
});

test("a lead's kiosk that has lost its PIN asks for the password", async () => {
  await renderKiosk({ appRole: 'lead', preferences: { hasStartedKiosk: true } });

  await pressControl('Exit');

  expect(screen.getByLabelText('Password')).toBeVisible();
});

test('a changed PIN replaces the old one', async () => {
  await renderKiosk();
  await pressControl('Exit');
  await enterPin('2580');
  await pressControl('Change PIN');
  await enterPin('13571357');
  await pressControl('Close');

  await pressControl('Exit');
  await enterPin('2580');

  expect(screen.getByText('Wrong PIN. Try again.')).toBeVisible();
});

test('an abandoned menu locks again', async () => {
  await renderKiosk();
  await pressControl('Exit');
  await enterPin('2580');
  expect(screen.getByText('This kiosk')).toBeVisible();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.queryByText('This kiosk')).toBeNull();
});
