const { getButton } = require('./controls');
const { enterPin } = require('./kiosk');
const { expect, submitSignIn } = require('./test');

const getTourCard = (page) => page.getByRole('region', { name: 'Practice tour' });

/** Signs in for the first time, and waits for the offer of the tour. */
async function signInToOffer(page, account) {
  await submitSignIn(page, account);
  await expect(getButton(page, 'Take the tour')).toBeVisible();
}

/** Accepts the offer. `methodName` answers the opening question. */
async function startTour(page, account, methodName) {
  await signInToOffer(page, account);
  await getButton(page, 'Take the tour').click();
  if (methodName) await page.getByRole('radio', { name: methodName }).click();
  await getButton(page, 'Start the tour').click();
}

async function waitForCard(page, title) {
  await expect(getTourCard(page).getByRole('heading', { name: title })).toBeVisible();
}

async function skipStep(page, title) {
  await waitForCard(page, title);
  await getButton(getTourCard(page), 'Skip step').click();
}

async function openStepScreen(page, title) {
  await waitForCard(page, title);
  await getButton(getTourCard(page), 'Take me there').click();
}

/** Each step's task, done on the real screens while its card is showing. */
const tasks = {
  async addRole(page) {
    await waitForCard(page, 'Add a role');
    await getButton(page, 'Add role').click();
    await page.getByLabel('Name', { exact: true }).fill('Bartender');
    await getButton(page, 'Save role').click();
  },

  async addShift(page) {
    await waitForCard(page, 'Add a shift');
    await getButton(page, 'Add shift').click();
    await page.getByRole('button', { name: /^Role:\s*$/ }).click();
    await page.getByRole('radio', { name: 'Gate crew' }).click();
    await page.getByLabel('Start', { exact: true }).fill('18:00');
    await page.getByLabel('End', { exact: true }).fill('23:00');
    await getButton(page, 'Save shift').click();
  },

  async assignPerson(page) {
    await waitForCard(page, 'Assign someone');
    await page
      .getByRole('button', { name: /^Bar runner, .* assigned/ })
      .first()
      .click();
    await page.getByRole('checkbox', { name: 'Gabi Woods' }).click();
    await getButton(page, 'Assign 1').click();
  },

  async clockInSelf(page) {
    await openStepScreen(page, 'Clock in');
    await getButton(page, 'Clock in').click();
  },

  async clockInAtKiosk(page) {
    await openStepScreen(page, 'Clock in at the kiosk');
    await enterPin(page, '25802580');
    await page.getByRole('searchbox', { name: 'Name or badge code' }).fill('Alex');
    await getButton(page, 'Clock in, Alex Rivers').click();
    await expect(getTourCard(page).getByText('enter your PIN')).toBeVisible();
    await getButton(page, 'Exit').click();
    await enterPin(page, '2580');
  },

  async checkInAtBar(page) {
    await openStepScreen(page, 'Check someone in');
    await getButton(page, 'Check in Alex Rivers').click();
  },

  async approveHours(page) {
    await openStepScreen(page, 'Approve hours');
    await page.getByRole('button', { name: /^Approve \d+$/ }).click();
    await getButton(page.getByRole('alertdialog'), 'Approve').click();
  },
};

module.exports = {
  getTourCard,
  openStepScreen,
  signInToOffer,
  skipStep,
  startTour,
  tasks,
  waitForCard,
};
