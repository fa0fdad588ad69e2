import { screen } from '@testing-library/react-native';
import { createClockApi } from '../../../test/clockApi';
import { createRefusal } from '../../../test/fakeApi';
import { fillField, pressControl, renderApp } from '../../../test/renderApp';

test('the chosen theme survives a restart', async () => {
  const { restartApp, navigateTo } = await renderApp({ route: 'Settings' });

  await pressControl('Dark', 'radio');
  await restartApp();
  await navigateTo('Settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('signing out returns to the sign-in screen', async () => {
  await renderApp({ route: 'Settings' });

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signing out warns about unsent records', async () => {
  const { routes } = createClockApi({ shifts: [] });
  const { setOnline, navigateTo } = await renderApp({ appRole: 'crew', route: 'Clock', routes });
  await setOnline(false);
  await pressControl('Clock in');
  await navigateTo('Settings');

  await pressControl('Sign out');

  expect(screen.getByText("1 record hasn't been sent")).toBeOnTheScreen();
});

test('a wrong current password is refused beside its field', async () => {
  const message = "This isn't your current password.";
  const refusal = createRefusal(422, 'validation_failed', message, { current_password: message });
  await renderApp({ route: 'ChangePassword', routes: { 'PUT /me/password': refusal } });
  await fillField('Current password', 'wrong');
  await fillField('New password', 'battery staple');

  await pressControl('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('battery staple');
});

describe('photo retention', () => {
  const organization = { photo_retention_days: 90 };
  const routes = { 'GET /organization': organization, 'PATCH /organization': organization };

  test('crew read the period but cannot change it', async () => {
    await renderApp({ appRole: 'crew', route: 'Privacy', routes });

    expect(screen.getByText(/deleted after 90 days/)).toBeOnTheScreen();
    expect(screen.queryByText('Keep clock photos for')).toBeNull();
  });

  test('an admin shortens the period after a confirmation', async () => {
    const { api } = await renderApp({ route: 'Privacy', routes });
    await pressControl(/^Keep clock photos for/);
    await pressControl('30 days', 'radio');
    expect(api.listRequests('PATCH /organization')).toHaveLength(0);

    await pressControl('Delete');

    expect(api.listRequests('PATCH /organization')[0].body).toEqual({ photo_retention_days: 30 });
  });
});
