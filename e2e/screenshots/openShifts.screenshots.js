const { openMenuItem, pressButton } = require('../support/controls');
const { LONG_NAMES } = require('../support/longNamesScenario');
const { createOpenShiftsScenario } = require('../support/openShiftsScenario');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen, captureWithText } = require('../support/screenshots');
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
  await captureWithText(page, 'my-shifts-offered', '1 shift you can take');
  await page.getByRole('button', { name: 'Bartender' }).click();
  await captureWithText(page, 'shift-offer', 'Offered to your company');
  await pressButton(page, 'Close');
  await pressButton(page, 'Open shifts');
  await captureWithText(page, 'open-shifts', 'You can take these');
  await captureOffline(page, 'open-shifts');
  await pressButton(page, 'Claim shift');
  await captureScreen(page, 'open-shifts-claim');
  await pressButton(page, /^Claim$/);
  await captureWithText(page, 'open-shifts-success', 'The shift is yours');

  const managerPage = await openDevice();
  await signIn(managerPage, manager);
  await managerPage.getByRole('tab', { name: 'More' }).click();
  await captureWithText(managerPage, 'handovers-count', '1 waiting');
  await pressButton(managerPage, 'Handovers');
  await captureWithText(managerPage, 'handovers', 'Gives up the shift');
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
  await captureWithText(page, 'open-shifts-empty', 'No open shifts');
});

test('no handovers', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await captureReadStates(page, 'handovers', {
    path: '/handovers',
    openScreen: () => page.goto('/app/handovers'),
  });
  await captureWithText(page, 'handovers-empty', 'Nothing to approve');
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
  await captureWithText(page, 'shortage-post', 'Find people');
  await page.getByText('Headcount', { exact: true }).click();
  await captureWithText(page, 'shortage-headcount', 'Find people');
  await captureReadStates(page, 'shortage', {
    path: '/posts/{id}/shortage',
    openScreen: () => pressButton(page, 'Find people'),
  });
  await captureWithText(page, 'shortage', 'On site and spare');
  await captureOffline(page, 'shortage');
  await page.getByRole('button', { name: 'Move Sara de Wit' }).click();
  await captureWithText(page, 'shortage-covered', 'This post is covered');
});

test('a shortage of two shifts without candidates', async ({ page, festival }) => {
  const { bar, noor, ruben, manager, createBarShift } = await createOpenShiftsScenario(festival);
  const runner = await festival.createJobRole('Runner');
  await createBarShift({ required: 3, assignees: [noor] });
  await createBarShift({ job_role_id: runner.id, required: 2, assignees: [ruben] });

  await signIn(page, manager);
  await page.goto(`/app/shortage/${bar.id}`);
  await captureWithText(page, 'shortage-empty', 'Nobody to propose');
});

test('a handover with an obstacle is declined', async ({ page, openDevice, festival }) => {
  const { noor, ruben, manager, createFutureShift } = await createOpenShiftsScenario(festival);
  await createFutureShift(1, { assignees: [ruben] });
  await offerFirstShift(festival, ruben);
  const { items } = await noor.get(`/open-shifts?project_id=${festival.project.id}`);
  await noor.post(`/shift-offers/${items[0].id}/take`);
  await createFutureShift(1, { assignees: [noor] });

  await signIn(page, manager);
  await openMenuItem(page, 'Handovers');
  await captureWithText(page, 'handovers-obstacle', 'Overlaps one of their shifts');
  await pressButton(page, 'Decline');
  await pressButton(page, 'Decline handover');

  const takerPage = await openDevice();
  await signIn(takerPage, noor);
  await openMenuItem(takerPage, 'Open shifts');
  await captureWithText(takerPage, 'open-shifts-declined', 'A manager declined');
});
