import { screen } from '@testing-library/react-native';
import { createProjectDetail, project } from '../../../test/fixtures';
import { pressControl, renderApp } from '../../../test/renderApp';

const url = 'https://tentpole.example/calendar-feeds/secret/shifts.ics';

test('a new address is shown but not stored on the device', async () => {
  const { services } = await renderApp({
    appRole: 'crew',
    route: 'CalendarFeed',
    routes: { 'GET /me/calendar-feed': {}, 'POST /me/calendar-feed': { url } },
  });

  await pressControl('Create address');

  expect(screen.getByText(url)).toBeOnTheScreen();
  expect([...services.storage.values.values()].join()).not.toContain(url);
});

test('revoking asks first', async () => {
  const { api } = await renderApp({
    appRole: 'crew',
    route: 'CalendarFeed',
    routes: {
      'GET /me/calendar-feed': { created_at: '2027-07-01T10:00:00Z' },
      'DELETE /me/calendar-feed': {},
    },
  });

  await pressControl('Revoke address');
  expect(api.listRequests('DELETE /me/calendar-feed')).toHaveLength(0);
  await pressControl('Revoke');

  expect(api.listRequests('DELETE /me/calendar-feed')).toHaveLength(1);
});

test('the feed is not marked as practice, because its address is real', async () => {
  await renderApp({
    appRole: 'crew',
    projectDetail: createProjectDetail({ project: { ...project, is_practice: true } }),
    route: 'CalendarFeed',
    routes: { 'GET /me/calendar-feed': {} },
  });

  expect(screen.getByRole('heading', { name: 'Calendar feed' })).toBeVisible();
  expect(screen.queryByText('Practice')).toBeNull();
});
