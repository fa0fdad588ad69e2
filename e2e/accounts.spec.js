const { randomUUID } = require('node:crypto');
const { chooseCrewList, waitForPasswordLink } = require('./support/accounts');
const { openMenuItem } = require('./support/controls');
const { test, expect, signIn, submitSignIn } = require('./support/test');

test('an imported person is invited and signs in from the mailed link', async ({
  page,
  festival,
  openDevice,
}) => {
  const email = `${randomUUID()}@example.org`;
  await signIn(page, festival.admin);
  await openMenuItem(page, /^People/);
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await chooseCrewList(page, [
    'Name;E-mail;Company;Badge code',
    `Zoë Brandsma;${email};Tapline Crew;00417`,
    'Inès Müller;;Kade Rigging;20901',
    'Sem de Boer;;Kade Rigging;00417',
  ]);
  await expect(
    page.getByText('Row 4, Badge code: This badge code is also in row 2.'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 people' }).click();
  await expect(page.getByText('2 people imported')).toBeVisible();
  await page.getByRole('button', { name: 'Invite and badge' }).click();
  await page.getByRole('button', { name: 'Invite 1 person' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  const phone = await openDevice();
  await phone.goto(await waitForPasswordLink(email));
  await expect(phone.getByText('Zoë Brandsma')).toBeVisible();
  await phone.getByLabel('New password').fill('correct horse');
  await phone.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(phone.getByText('Test Festival')).toBeVisible();
});

test('a reset link works once, also in a browser where someone else is signed in', async ({
  page,
  festival,
}) => {
  const crew = await festival.createUser('Noor Visser', 'crew');
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(crew.email);
  await page.getByRole('button', { name: 'Send link' }).click();
  const link = await waitForPasswordLink(crew.email);
  await signIn(page, festival.admin);

  await page.goto(link);
  await page.getByLabel('New password').fill('correct horse');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();

  await page.goto('/app/settings');
  await expect(page.getByText('Noor Visser')).toBeVisible();
  await page.goto(link);
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('a deactivated user is signed out at the next sync and keeps unsent records', async ({
  page,
  festival,
}) => {
  const crew = await festival.createUser('Noor Visser', 'crew');
  await signIn(page, crew);
  await page.getByRole('tab', { name: 'Clock' }).click();
  const clockButton = page.getByRole('button', { name: 'Clock in', exact: true });
  await expect(clockButton).toBeVisible();
  await page.context().setOffline(true);
  await clockButton.click();
  await expect(page.getByText('Saved, will sync').last()).toBeVisible();

  await festival.admin.patch(`/users/${crew.id}`, { active: false });
  await page.context().setOffline(false);

  await expect(page.getByText('Your account has been deactivated')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Noor Visser')).toBeVisible();

  await festival.admin.patch(`/users/${crew.id}`, { active: true });
  await submitSignIn(page, crew);
  const listEntries = async () =>
    (await festival.admin.get(`/time-entries?project_id=${festival.project.id}`)).items;
  await expect.poll(listEntries).toMatchObject([{ user_id: crew.id }]);
});
