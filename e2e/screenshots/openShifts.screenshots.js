const { captureWithText } = require('../support/captureWithText');
const { openMenuItem, pressButton } = require('../support/controls');
const { LONG_NAMES } = require('../support/longNamesScenario');
const { createOpenShiftsScenario } = require('../support/openShiftsScenario');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen } = require('../support/screenshots');
const { test, signIn } = require('../support/test');

async function offerFirstShift(festival, person) {
  const { shifts } = await person.get(`/me/shifts?project_id=${festival.project.id}`);
  await person.put(`/me/assignments/${shifts[0].assignment_id}/offer`);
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
  await pressButton(page, 'Close');
  await pressButton(page, 'Open shifts');
  await captureWithText(page, 'You can take these', 'open-shifts');
  await captureOffline(page, 'open-shifts');
  await pressButton(page, 'Claim shift');
  await captureScreen(page, 'open-shifts-claim');
  await pressButton(page, /^Claim$/);
  await captureWithText(page, 'The shift is yours', 'open-shifts-success');

  const managerPage = await openDevice();
  await signIn(managerPage, manager);
  await managerPage.getByRole('tab', { name: 'More' }).click();
  await captureWithText(managerPage, '1 waiting', 'handovers-count');
  await pressButton(managerPage, 'Handovers');
  await captureWithText(managerPage, 'Gives up the shift', 'handovers');
  await captureOffline(managerPage, 'handovers');
  await captureRefusedWrite(managerPage, 'handovers', {
    path: '/handovers/{id}/approve',
    submit: () => pressButton(managerPage, /^Approve$/),
  });
});

test('no open shifts', async ({ page, festival }) => {
  const { noor } = await createOpenShiftsScenario(festival);
  await captureReadStates(page, 'open-shifts', {
    path: '/open-shifts',
    async openScreen() {
      await signIn(page, noor);
      await openMenuItem(page, 'Open shifts');
    },
  });
  await captureWithText(page, 'No open shifts', 'open-shifts-empty');
});

test('no handovers', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await captureReadStates(page, 'handovers', {
    path: '/handovers',
    openScreen: () => page.goto('/app/handovers'),
  });
  await captureWithText(page, 'Nothing to approve', 'handovers-empty');
});

test('shortage fix', async ({ page, festival }) => {
  const { noor, ruben, manager, ...scenario } = await createOpenShiftsScenario(festival);
  const gate = await festival.createPost('North Gate', { type: 'gate', map_x: 0.7, map_y: 0.2 });
  const sara = await scenario.createMember('Sara de Wit');
  await scenario.createMember(LONG_NAMES.assignee);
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
  await captureReadStates(page, 'shortage', {
    path: '/posts/{id}/shortage',
    openScreen: () => pressButton(page, 'Find people'),
  });
  await captureWithText(page, 'On site and spare', 'shortage');
  await captureOffline(page, 'shortage');
  await page.getByRole('button', { name: 'Move Sara de Wit' }).click();
  await captureWithText(page, 'This post is covered', 'shortage-covered');
});
