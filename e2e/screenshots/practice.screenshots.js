const { getButton, openMenuItem } = require('../support/controls');
const { enterPin } = require('../support/kiosk');
const {
  openStepScreen,
  signInToOffer,
  skipStep,
  startTour,
  tasks,
  waitForCard,
} = require('../support/practiceTour');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen, captureWithText } = require('../support/screenshots');
const { test, signIn } = require('../support/test');

test('practice tour', async ({ page, festival }) => {
  await signInToOffer(page, festival.admin);
  await captureScreen(page, 'tour-offer');
  await getButton(page, 'Take the tour').click();
  await captureScreen(page, 'tour-start');
  await captureRefusedWrite(page, 'tour-start', {
    path: '/practice',
    submit: () => getButton(page, 'Start the tour').click(),
  });
  await getButton(page, 'Start the tour').click();

  await tasks.addRole(page);
  await waitForCard(page, 'Add a shift');
  await captureScreen(page, 'tour-add-shift');
  await skipStep(page, 'Add a shift');

  await waitForCard(page, 'Assign someone');
  await captureScreen(page, 'tour-assign');
  await page
    .getByRole('button', { name: /^Bar runner, .* assigned/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Gabi Woods' }).click();
  await captureScreen(page, 'tour-assign-hint');
  await getButton(page, 'Assign 1').click();

  await openStepScreen(page, 'Clock in');
  await captureScreen(page, 'tour-clock-in');
  await getButton(page, 'Clock in').click();

  await tasks.approveHours(page);
  await waitForCard(page, "That's the tour");
  await captureScreen(page, 'tour-end');

  await getButton(page, 'Keep practising').click();
  await openMenuItem(page, 'Practice tour');
  await captureWithText(page, 'tour-progress', 'Your practice festival');
  await captureOffline(page, 'tour-progress');
});

test('tour card for the clock button', async ({ page, festival }) => {
  await startTour(page, await festival.createUser('Marit Bos', 'hours_checker'));
  await waitForCard(page, 'Clock in');
  await captureScreen(page, 'tour-open-clock');

  await getButton(page, 'Hide this card').click();
  await captureWithText(page, 'tour-hidden', 'Show tour');
});

test('tour cards at a kiosk', async ({ page, festival }) => {
  await startTour(page, await festival.createUser('Sanne Bakker', 'lead'), 'At a kiosk');
  await waitForCard(page, 'Clock in at the kiosk');
  await captureScreen(page, 'tour-kiosk');

  await getButton(page, 'Take me there').click();
  await enterPin(page, '25802580');
  await captureWithText(page, 'tour-kiosk-hint', 'Alex Rivers has just arrived');

  await page.getByRole('searchbox', { name: 'Name or badge code' }).fill('Alex');
  await getButton(page, 'Clock in, Alex Rivers').click();
  await captureWithText(page, 'tour-kiosk-end', 'enter your PIN');
});

test('tour cards at a bar', async ({ page, festival }) => {
  await startTour(page, await festival.createUser('Sanne Bakker', 'lead'), 'By bar check-in');
  await waitForCard(page, 'Check someone in');
  await captureScreen(page, 'tour-bar');

  await getButton(page, 'Take me there').click();
  await captureWithText(page, 'tour-bar-check-in', 'This person has just arrived');
});

test('practice tour that does not load', async ({ page, festival }) => {
  await captureReadStates(page, 'tour', {
    path: '/practice',
    async openScreen() {
      await signIn(page, festival.admin);
      await openMenuItem(page, 'Practice tour');
    },
  });
});
