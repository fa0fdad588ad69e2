import { advanceTime, fillField, pressControl, renderApp } from '../../test/renderApp';

test('a save that ends after its form was closed keeps the current screen open', async () => {
  let answerSave;
  const { services, navigateTo } = await renderApp({
    route: 'ChangePassword',
    routes: { 'PUT /me/password': () => new Promise((resolve) => (answerSave = resolve)) },
  });
  await fillField('Current password', 'correct horse');
  await fillField('New password', 'battery staple');
  await pressControl('Save');
  await pressControl('Close');
  await pressControl('Discard');
  await navigateTo('Privacy');

  answerSave({});
  await advanceTime();

  expect(services.navigationRef.getCurrentRoute().name).toBe('Privacy');
});
