const { getButton, openMenuItem } = require('../support/controls');
const {
  openStepScreen,
  signInToOffer,
  skipStep,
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

test('practice tour that does not load', async ({ page, festival }) => {
  await captureReadStates(page, 'tour', {
    path: '/practice',
    async openScreen() {
      await signIn(page, festival.admin);
      await openMenuItem(page, 'Practice tour');
    },
  });
});
