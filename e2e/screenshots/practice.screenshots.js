const {
  getButton,
  openStepScreen,
  signInToOffer,
  skipStep,
  tasks,
  waitForCard,
} = require('../support/practiceTour');
const { captureScreen } = require('../support/screenshots');
const { test } = require('../support/test');

test('practice tour', async ({ page, festival }) => {
  await signInToOffer(page, festival.admin);
  await captureScreen(page, 'tour-offer');
  await getButton(page, 'Take the tour').click();
  await captureScreen(page, 'tour-start');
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
});
