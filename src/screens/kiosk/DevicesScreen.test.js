import { screen } from '@testing-library/react-native';
import { createPage, NOW } from '../../../test/fixtures';
import { advanceTime, renderApp } from '../../../test/renderApp';

const DEVICES_ROUTE = 'GET /devices';
const silentDevice = {
  user_id: 'kiosk',
  device_id: 'a1b2c3',
  display_name: 'Crew Gate kiosk',
  app_role: 'kiosk',
  last_sync_at: '2027-07-09T13:56:00Z',
  queue_length: 12,
};

const renderDevices = (devices) =>
  renderApp({
    appRole: 'hours_checker',
    route: 'Devices',
    routes: { [DEVICES_ROUTE]: createPage(devices) },
  });

test('a device that stopped syncing is marked, with its last queue length', async () => {
  await renderDevices([silentDevice]);

  expect(screen.getByText('No contact')).toBeOnTheScreen();
  expect(screen.getByText('12 waiting')).toBeOnTheScreen();
  expect(screen.getByText(/Synced 2 hours ago \(15:56\)/)).toBeOnTheScreen();
});

test('a device that syncs again is in contact after the next poll', async () => {
  const { api } = await renderDevices([silentDevice]);
  api.routes[DEVICES_ROUTE] = createPage([{ ...silentDevice, last_sync_at: NOW }]);

  await advanceTime(30_000);

  expect(screen.getByText('In contact')).toBeOnTheScreen();
});

test('without devices it says when they appear', async () => {
  await renderDevices([]);

  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
});
