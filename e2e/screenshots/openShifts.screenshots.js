const { createOpenShiftsScenario } = require('../support/openShiftsScenario');
const { captureScreen } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

async function offerFirstShift(festival, person) {
  const { shifts } = await person.get(`/me/shifts?project_id=${festival.project.id}`);
  await person.put(`/me/assignments/${shifts[0].assignment_id}/offer`);
}

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('open shifts and handovers', async ({ page, openDevice, festival }) => {
  const { noor, ruben, manager, ...scenario } = await createOpenShiftsScenario(festival);
  await scenario.createFutureShift(1, { assignees: [noor] });
  await scenario.createFutureShift(2, { assignees: [ruben] });
  await offerFirstShift(festival, noor);
  await offerFirstShift(festival, ruben);
  const { items } = await noor.get(`/open-shifts?project_id=${festival.project.id}`);
  await noor.post(`/shift-offers/${items[0].id}/take`);
  await scenario.createOpenShift(1, { required: 1 });
  await scenario.createOpenShift(3, { required: 4, note: 'Black shirt. Meet at the crew gate.' });

  await signIn(page, noor);
  await captureWithText(page, '1 shift you can take', 'my-shifts-offered');
  await page.getByRole('button', { name: 'Bartender' }).click();
  await captureWithText(page, 'Offered to your company', 'shift-offer');
  await page.goto('/app/open-shifts');
  await captureWithText(page, 'You can take these', 'open-shifts');

  const managerPage = await openDevice();
  await signIn(managerPage, manager);
  await managerPage.goto('/app/handovers');
  await captureWithText(managerPage, 'Gives up the shift', 'handovers');
});

test('shortage fix', async ({ page, festival }) => {
  const { noor, ruben, manager, ...scenario } = await createOpenShiftsScenario(festival);
  const gate = await festival.createPost('North Gate', { type: 'gate', map_x: 0.7, map_y: 0.2 });
  const sara = await scenario.createMember('Sara de Wit');
  await scenario.createMember('Alexandra Wilhelmina van der Heijden-Oosterhuis');
  await scenario.createBarShift({ assignees: [ruben] });
  await scenario.createBarShift({ post_id: gate.id, required: 1, assignees: [noor, sara] });
  for (const person of [noor, sara]) {
    await festival.createTimeEntry(person, { clock_in: new Date().toISOString() });
  }

  await signIn(page, manager);
  await page.getByRole('tab', { name: 'On site' }).click();
  await page.getByRole('button', { name: 'Harbour Bar' }).click();
  await captureWithText(page, 'Find people', 'shortage-post');
  await page.getByText('Headcount', { exact: true }).click();
  await captureWithText(page, 'Find people', 'shortage-headcount');
  await page.getByRole('button', { name: 'Find people' }).click();
  await captureWithText(page, 'On site and spare', 'shortage');
  await page.getByRole('button', { name: 'Move Sara de Wit' }).click();
  await captureWithText(page, 'This post is covered', 'shortage-covered');
});
