const { readFile } = require('node:fs/promises');
const { formatInTimeZone, fromZonedTime } = require('date-fns-tz');
const { chooseCrewList, waitForPasswordLink } = require('./support/accounts');
const {
  chooseOption,
  findButton,
  findText,
  getButton,
  openMenuItem,
} = require('./support/controls');
const { createCredentials, createOrganization } = require('./support/festival');
const { scanBadge, startKiosk } = require('./support/kiosk');
const { test, expect, signIn, submitSignIn } = require('./support/test');

const PROJECT_NAME = 'Harbour Lights';
// At most five hours apart and without clock changes, so one of them is always around midday.
const TIME_ZONES = [
  'Asia/Tokyo',
  'Asia/Dubai',
  'Africa/Abidjan',
  'America/Bogota',
  'Pacific/Honolulu',
];

const pressButton = (page, name) => getButton(page, name).last().click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const getShiftLine = (page) => findButton(page, /^Bartender, Harbour Bar, 10:00–18:00/);

/** Returns a zone in which the editor's default shift, 10:00 to 18:00, is running. */
function findMiddayZone() {
  return TIME_ZONES.find((timeZone) => {
    const hour = Number(formatInTimeZone(Date.now(), timeZone, 'H'));
    return hour >= 11 && hour <= 16;
  });
}

function isSyncOfRecords(response) {
  const request = response.request();
  return request.url().endsWith('/time-entries/sync') && request.postDataJSON().entries.length > 0;
}

async function addAccount(page, name, role, membership) {
  const credentials = createCredentials();
  await pressButton(page, 'Add person');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('E-mail', { exact: true }).fill(credentials.email);
  await chooseOption(page, 'Role', role);
  await chooseOption(page, ...membership);
  await page.getByRole('radio', { name: 'Password' }).click();
  await page.getByLabel('New password').fill(credentials.password);
  await pressButton(page, 'Save');
  await expect(page.getByText(`${name} added`)).toBeVisible();
  return credentials;
}

async function downloadExport(page) {
  await pressButton(page, 'Export');
  await expect(page.getByText(/^\d rows · /)).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export and share');
  const content = await readFile(await (await download).path(), 'utf8');
  return content.trim().split('\r\n').slice(1);
}

test('every role works one festival, from an empty organization to the payroll file', async ({
  openDevice,
}) => {
  test.slow();
  const timeZone = findMiddayZone();
  const day = formatInTimeZone(Date.now(), timeZone, 'yyyy-MM-dd');
  const crewEmail = createCredentials().email;
  const accounts = {};

  async function openSignedIn(account) {
    const page = await openDevice();
    await signIn(page, account, PROJECT_NAME);
    return page;
  }

  /** Runs `act` on a device that is offline at `time`, and waits until its queue has synced. */
  async function actOffline(page, time, act) {
    await page.context().setOffline(true);
    await page.clock.setFixedTime(fromZonedTime(`${day}T${time}`, timeZone));
    await act();
    await expect(findText(page, /^\d to sync$/)).toBeVisible();
    await page.clock.setSystemTime(new Date());
    const synced = page.waitForResponse(isSyncOfRecords);
    await page.context().setOffline(false);
    await synced;
  }

  await test.step('the admin creates the project, imports crew and adds the staff', async () => {
    const page = await openDevice({ timezoneId: timeZone });
    await submitSignIn(page, await createOrganization());
    await pressButton(page, 'Not now');
    await pressButton(page, 'New project');
    await page.getByLabel('Name', { exact: true }).fill(PROJECT_NAME);
    await pressButton(page, 'Create project');

    await openMenuItem(page, /^People/);
    await pressButton(page, 'Import');
    await chooseCrewList(page, [
      'Name;E-mail;Company;Badge code',
      `Noor Visser;${crewEmail};Tapline Crew;00416`,
      'Zoë Brandsma;;Tapline Crew;00417',
      'Sem de Boer;;Kade Rigging;20901',
    ]);
    await pressButton(page, 'Import 3 people');
    await pressButton(page, 'Invite and badge');
    await pressButton(page, 'Invite 1 person');
    await pressButton(page, 'Send');
    await expect(page.getByText('Invitations are on their way')).toBeVisible();
    await pressButton(page, 'Back');

    const ownStaff = ['Company', 'Own staff'];
    const allCompanies = ['Whom it serves', 'All companies'];
    accounts.planner = await addAccount(page, 'Eva Lindgren', 'Planner', ownStaff);
    accounts.checker = await addAccount(page, 'Marit de Wit', 'Hours checker', ownStaff);
    accounts.lead = await addAccount(page, 'Sanne Koster', 'Lead', allCompanies);
    accounts.kiosk = await addAccount(page, 'Crew Gate', 'Kiosk', allCompanies);
    accounts.manager = await addAccount(page, 'Bas Terpstra', 'Company manager', [
      'Company',
      'Tapline Crew',
    ]);
  });

  const plannerPage = await openSignedIn(accounts.planner);
  await test.step('the planner adds a role, a bar and a shift, and assigns one person', async () => {
    const page = plannerPage;
    await pressButton(page, 'Add role');
    await page.getByLabel('Name', { exact: true }).fill('Bartender');
    await pressButton(page, 'Save role');
    await openMenuItem(page, 'Roles & posts');
    await page.getByRole('radio', { name: 'Posts' }).click();
    await pressButton(page, 'Add post');
    await page.getByLabel('Name', { exact: true }).fill('Harbour Bar');
    await pressButton(page, 'Save post');
    await expect(page.getByText('Harbour Bar added')).toBeVisible();
    await pressButton(page, 'Back');

    await openTab(page, 'Planning');
    await pressButton(page, 'Add shift');
    await chooseOption(page, 'Post', 'Harbour Bar');
    await page.getByLabel('People required', { exact: true }).fill('3');
    await pressButton(page, 'Assign crew');
    await page.getByRole('checkbox', { name: 'Sem de Boer' }).click();
    await pressButton(page, 'Assign 1');
    await expect(getShiftLine(page)).toContainText('1/3');
  });

  const managerPage = await openSignedIn(accounts.manager);
  await test.step('the manager fills the shift with their own people', async () => {
    await getShiftLine(managerPage).click();
    await managerPage.getByRole('checkbox', { name: 'Noor Visser' }).click();
    await managerPage.getByRole('checkbox', { name: 'Zoë Brandsma' }).click();
    await expect(managerPage.getByRole('dialog')).not.toContainText('Sem de Boer');
    await pressButton(managerPage, 'Assign 2');
  });

  await test.step('the planner sees the full shift, and finalizes it', async () => {
    await expect(getShiftLine(plannerPage)).toContainText('Ready to finalize');
    await getShiftLine(plannerPage).click();
    await pressButton(plannerPage, 'Finalize');
    await expect(getShiftLine(plannerPage)).toContainText('Finalized');
  });

  const crewPage = await openDevice();
  await test.step('the crew member accepts the invitation, and clocks in offline', async () => {
    await crewPage.goto(await waitForPasswordLink(crewEmail));
    await crewPage.getByLabel('New password').fill('correct horse');
    await pressButton(crewPage, 'Save and sign in');
    await pressButton(crewPage, 'Not now');
    await findButton(crewPage, PROJECT_NAME).click();
    await expect(findText(crewPage, '10:00–18:00')).toBeVisible();
    await actOffline(crewPage, '09:56', async () => {
      await openTab(crewPage, 'Clock');
      await pressButton(crewPage, 'Clock in');
    });
  });

  await test.step('the kiosk scans a badge offline', async () => {
    const page = await openDevice();
    await startKiosk(page, accounts.kiosk);
    await actOffline(page, '09:58', () => scanBadge(page, '00417'));
  });

  await test.step('the lead checks the last person in, and closes the bar', async () => {
    const page = await openSignedIn(accounts.lead);
    await openTab(page, 'On site');
    await expect(page.getByText('2 of 3 present')).toBeVisible();
    await actOffline(page, '10:12', () => pressButton(page, 'Check in Sem de Boer'));
    await expect(page.getByText('3 of 3 present')).toBeVisible();
    await actOffline(page, '17:55', async () => {
      await pressButton(page, 'Clock all out');
      await page.getByRole('alertdialog').getByRole('button', { name: 'Clock out' }).click();
    });
  });

  const createRow = (person, clockIn, minutes) =>
    `${person},Bartender,Harbour Bar,${day},${day} ${clockIn},${day} 17:55,${minutes},approved`;
  const noorRow = createRow('Noor Visser,Tapline Crew', '09:56', 479);
  const semRow = createRow('Sem de Boer,Kade Rigging', '10:00', 475);
  const zoeRow = createRow('Zoë Brandsma,Tapline Crew', '09:58', 477);

  await test.step('the checker corrects one entry, approves all and exports them', async () => {
    const page = await openSignedIn(accounts.checker);
    await openTab(page, 'Hours');
    await findButton(page, /^Sem de Boer/).click();
    await page.getByLabel('Clock in', { exact: true }).fill('10:00');
    await pressButton(page, 'Phone died');
    await pressButton(page, 'Save correction');
    await expect(findButton(page, /^Sem de Boer.*Corrected/)).toBeVisible();
    await findButton(page, 'Approve 3').click();
    await pressButton(page, 'Approve');
    await expect(page.getByText(/Every entry of .* is decided/)).toBeVisible();

    expect(await downloadExport(page)).toEqual([noorRow, semRow, zoeRow]);
  });

  await test.step("the manager's file holds only their own people", async () => {
    await openTab(managerPage, 'Hours');

    expect(await downloadExport(managerPage)).toEqual([noorRow, zoeRow]);
  });

  await test.step('the crew member sees the approved hours', async () => {
    await openTab(crewPage, 'My shifts');

    await expect(findText(crewPage, 'Approved')).toBeVisible();
  });
});
