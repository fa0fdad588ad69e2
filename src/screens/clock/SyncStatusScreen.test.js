import { screen } from '@testing-library/react-native';
import { SYNC_ROUTE } from '../../../test/clockApi';
import { createRefusal } from '../../../test/fakeApi';
import { advanceTime, pressControl } from '../../../test/renderApp';
import { createOpenEntry, renderClock } from '../../../test/renderClock';

test('the banner appears after three failed retries and leaves with the next success', async () => {
  const { api } = await renderClock();
  const workingRoute = api.routes[SYNC_ROUTE];
  api.routes[SYNC_ROUTE] = createRefusal(503, 'unavailable', 'The server is busy.');
  await pressControl('Clock in');

  await advanceTime(6000);
  expect(screen.queryByText("Can't sync right now")).toBeNull();
  await advanceTime(8000);
  expect(screen.getByText("Can't sync right now")).toBeVisible();
  api.routes[SYNC_ROUTE] = workingRoute;
  await advanceTime(15_000);

  expect(screen.queryByText("Can't sync right now")).toBeNull();
});

test('the badge opens the list of unsent records', async () => {
  const { setOnline } = await renderClock();
  await setOnline(false);
  await pressControl('Clock in');

  await pressControl('1 to sync');

  expect(screen.getByText('Clock-in at 17:56')).toBeVisible();
});

test('a refused record stays listed after a restart until it is cleared', async () => {
  const { entries, restartApp, navigateTo } = await renderClock();
  entries.push(createOpenEntry());
  await pressControl('Clock in');
  await restartApp();
  await navigateTo('SyncStatus');
  expect(screen.getByText(/Already clocked in since 14:44/)).toBeVisible();

  await pressControl('Clear');
  await pressControl('Clear list');

  expect(screen.getByText('All times are sent')).toBeVisible();
});

test('a deactivated user is signed out, and sign-in lists their unsent time', async () => {
  const refusal = createRefusal(403, 'account_deactivated', 'Your account is deactivated.');
  await renderClock({ routes: { [SYNC_ROUTE]: refusal, 'POST /auth/refresh': refusal } });

  await pressControl('Clock in');

  expect(screen.getByText("1 clock time hasn't been sent")).toBeVisible();
  expect(screen.getByText('Clock-in at 17:56')).toBeVisible();
});
