const { openMenuItem, pressButton } = require('./support/controls');
const { createOpenShiftsScenario } = require('./support/openShiftsScenario');
const { test, expect, signIn } = require('./support/test');

test('a claimed shift is offered, taken by a colleague and handed over on approval', async ({
  openDevice,
  festival,
}) => {
  test.slow();
  const { noor, ruben, manager, createOpenShift } = await createOpenShiftsScenario(festival);
  await createOpenShift(2);

  const giverPage = await openDevice();
  await signIn(giverPage, noor);
  await pressButton(giverPage, '1 shift you can take');
  await pressButton(giverPage, 'Claim shift');
  await pressButton(giverPage, /^Claim$/);
  await pressButton(giverPage, 'Go back');
  await pressButton(giverPage, 'Bartender');
  await pressButton(giverPage, 'Offer to colleagues');
  await expect(giverPage.getByText('Offered to your company')).toBeVisible();

  const takerPage = await openDevice();
  await signIn(takerPage, ruben);
  await pressButton(takerPage, '1 shift you can take');
  await pressButton(takerPage, 'Ask to take over');
  await expect(takerPage.getByText('Your requests', { exact: true })).toBeVisible();

  const managerPage = await openDevice();
  await signIn(managerPage, manager);
  await openMenuItem(managerPage, 'Handovers');
  await pressButton(managerPage, /^Approve$/);
  await expect(managerPage.getByText('Ruben Kok now has the shift')).toBeVisible();

  await pressButton(takerPage, 'Go back');
  await expect(takerPage.getByRole('button', { name: 'Bartender' })).toBeVisible();
});

test('a manager covers a short bar with a spare person', async ({ page, festival }) => {
  const { noor, manager, createBarShift } = await createOpenShiftsScenario(festival);
  await createBarShift();
  await festival.createTimeEntry(noor, { clock_in: new Date().toISOString() });
  await signIn(page, manager);

  await page.getByRole('tab', { name: 'On site' }).click();
  await pressButton(page, 'Harbour Bar');
  await pressButton(page, 'Find people');
  await pressButton(page, 'Move Noor Visser');

  await expect(page.getByText('This post is covered')).toBeVisible();
});
