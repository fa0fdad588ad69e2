import { screen } from '@testing-library/react-native';
import { createClockApi, listSentPayloads } from '../../test/clockApi';
import { createUser } from '../../test/fixtures';
import { pressControl, renderApp } from '../../test/renderApp';

test('staff clock in with two presses from their first tab', async () => {
  const { api } = await renderApp({ appRole: 'planner', routes: createClockApi().routes });

  await pressControl('My clock');
  await pressControl('Clock in');

  expect(listSentPayloads(api)).toMatchObject([{ user_id: 'user-planner', source: 'self' }]);
});

test.each([
  ['has a Clock tab', createUser('crew')],
  ['may not clock', createUser('planner', { permissions: ['schedule.view'] })],
])('a user who %s has no clock button', async (_condition, user) => {
  await renderApp({ user });

  expect(screen.getByRole('button', { name: /^Switch project/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'My clock' })).toBeNull();
});
