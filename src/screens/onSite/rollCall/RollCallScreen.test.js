import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { HOUR_MS, MINUTE_MS } from '../../../utils/duration';

const createGroup = (postId, companyId, name) => ({
  post_id: postId,
  company_id: companyId,
  users: [{ user_id: name, display_name: name }],
});
const rollCall = {
  total_count: 3,
  groups: [
    createGroup('harbour-bar', 'tapline', 'Noor Visser'),
    createGroup(undefined, 'quayside', 'Hugo Bos'),
  ],
};

const renderRollCall = (options) =>
  renderApp({
    appRole: 'planner',
    route: 'RollCall',
    routes: { 'GET /roll-call': rollCall },
    ...options,
  });

test('it opens offline with its age, although it was never opened before', async () => {
  const { setOnline, restartApp, navigateTo } = await renderRollCall({ route: undefined });
  await setOnline(false);
  jest.setSystemTime(Date.now() + 12 * MINUTE_MS);

  await restartApp();
  await navigateTo('RollCall');

  expect(screen.getByText('As of 17:56, 12 minutes ago')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Noor Visser/ })).toBeOnTheScreen();
});

test('ticks survive a restart', async () => {
  const { restartApp, navigateTo } = await renderRollCall();
  await pressControl(/Noor Visser/, 'checkbox');

  await restartApp();
  await navigateTo('RollCall');

  expect(screen.getByRole('checkbox', { name: /Noor Visser/ })).toBeChecked();
  expect(screen.getByText('1 of 2 safe')).toBeOnTheScreen();
});

test('ticks of an earlier day mark nobody safe', async () => {
  const { restartApp, navigateTo } = await renderRollCall();
  await pressControl(/Noor Visser/, 'checkbox');
  jest.setSystemTime(Date.now() + 20 * HOUR_MS);

  await restartApp();
  await navigateTo('RollCall');

  expect(screen.getByText('0 of 2 safe')).toBeOnTheScreen();
});

test('"Still to find" hides the people who are ticked', async () => {
  await renderRollCall();
  await pressControl(/Noor Visser/, 'checkbox');

  await pressControl('Still to find', 'checkbox');

  expect(screen.queryByRole('checkbox', { name: /Noor Visser/ })).toBeNull();
  expect(screen.getByRole('checkbox', { name: /Hugo Bos/ })).toBeOnTheScreen();
});

test('"Still to find" says so when everybody is ticked', async () => {
  await renderRollCall();
  await pressControl(/Noor Visser/, 'checkbox');
  await pressControl(/Hugo Bos/, 'checkbox');

  await pressControl('Still to find', 'checkbox');

  expect(screen.getByText('Nobody left to find')).toBeOnTheScreen();
});

test('a double press in "Still to find" does not tick the person who moves up', async () => {
  await renderRollCall();
  await pressControl('Still to find', 'checkbox');

  await pressControl(/Noor Visser/, 'checkbox');
  await pressControl(/Hugo Bos/, 'checkbox');

  expect(screen.getByText('1 of 2 safe')).toBeOnTheScreen();
});

test('it counts the people whom the viewer cannot see', async () => {
  await renderRollCall();

  expect(screen.getByText('1 more person from another company is on site.')).toBeOnTheScreen();
});

test('it prints by company when grouped by company', async () => {
  const { services } = await renderRollCall();
  await pressControl('Group by: By post');
  await pressControl('By company', 'radio');

  await pressControl('Print roll call');

  expect(services.printer.printHtml.mock.calls[0][0]).toMatch(
    /Quayside Staff \(1\).*Hugo Bos.*Tapline Crew \(1\).*Noor Visser/s,
  );
});
