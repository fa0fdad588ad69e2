const { randomUUID } = require('node:crypto');
const { chooseCrewList, waitForPasswordLink } = require('../support/accounts');
const { captureScreen, signInToDemo } = require('../support/screenshots');
const { test, expect, signIn } = require('../support/test');

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('people and permissions', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await page.goto('/app/users');
  await captureWhenVisible(page, 'Bas Terpstra', 'users');
  await page.getByRole('searchbox').fill('sanne');
  await pressButton(page, 'Sanne Koster');
  await captureWhenVisible(page, 'Sign out everywhere', 'user');
  await pressButton(page, 'Edit');
  await captureWhenVisible(page, 'Whom it serves', 'user-editor');
  await page.goto('/app/users/onboarding');
  await captureWhenVisible(page, 'Invitations', 'onboarding');
  await page.goto('/app/permissions');
  await captureWhenVisible(page, 'Plan shifts', 'permissions');
});

test('settings', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await page.goto('/app/settings');
  await captureWhenVisible(page, 'Theme', 'settings');
  await pressButton(page, 'What data is kept');
  await captureWhenVisible(page, 'Keep clock photos for', 'privacy');
});

test('import and invitation', async ({ page, festival, openDevice }) => {
  const email = `zoe.${randomUUID().slice(0, 8)}@tapline.example`;
  await signIn(page, festival.admin);
  await page.goto('/app/users');
  await captureWhenVisible(page, 'Nobody here yet', 'users-empty');

  const company = await festival.createCompany('Tapline Crew');
  await festival.admin.post('/users', {
    project_id: festival.project.id,
    company_id: company.id,
    display_name: 'Zoë Brandsma',
    app_role: 'crew',
    email,
    send_invitation: true,
  });
  await page.goto('/app/users/edit');
  await captureWhenVisible(page, 'New person', 'user-new');
  await page.goto('/app/users/import');
  await captureWhenVisible(page, 'Add a whole list', 'import');
  await chooseCrewList(page, [
    'Name;E-mail;Company;Role;Badge code;Shirt',
    'Maximiliaan van Heemstra tot Westerflier-Oudenbosch de Groot;;Kade Rigging;Crew;20902;L',
    `Zoë Brandsma;${email};Tapline Crew;Lead;00417;S`,
    'Sem de Boer;;Kade Rigging;Crew;00417;M',
  ]);
  await captureWhenVisible(page, 'Import 2 people', 'import-preview');

  const phone = await openDevice();
  await phone.goto(await waitForPasswordLink(email));
  await captureWhenVisible(phone, 'Zoë Brandsma', 'set-password');
});
