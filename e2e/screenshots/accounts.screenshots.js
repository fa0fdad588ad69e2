const { randomUUID } = require('node:crypto');
const { chooseCrewList } = require('../support/accounts');
const { chooseOption, openMenuItem, pressButton } = require('../support/controls');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureWithText, LONG_NAME, signInToDemo } = require('../support/screenshots');
const { test, signIn } = require('../support/test');

/** Replaces `fields` in the server's JSON responses to `urlPattern`. */
function overrideFields(page, urlPattern, fields) {
  return page.route(urlPattern, async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({ json: { ...body, ...fields } });
  });
}

test('people', async ({ page }) => {
  await signInToDemo(page, 'admin');
  await captureReadStates(page, 'users', {
    path: '/users',
    openScreen: () => openMenuItem(page, /^People/),
  });
  await captureWithText(page, 'users', 'Bas Terpstra');
  await captureOffline(page, 'users');

  await captureReadStates(page, 'onboarding', {
    path: '/onboarding',
    openScreen: () => pressButton(page, 'Invite and badge'),
  });
  await captureWithText(page, 'onboarding', 'Invitations');
  await pressButton(page, 'Back');

  await page.getByRole('searchbox').fill('nobody');
  await captureWithText(page, 'users-no-match', 'Clear filters');
});

test('a person', async ({ page, festival }) => {
  const post = await festival.createPost('Harbour Bar');
  await festival.createUser(LONG_NAME, 'lead', {
    badge_code: '4807215536',
    phone: '+31 6 5550 0005',
    post_ids: [post.id],
    can_clock_all_companies: true,
  });
  await signIn(page, festival.admin);
  await openMenuItem(page, /^People/);
  await captureReadStates(page, 'user', {
    path: '/users/{id}',
    openScreen: () => pressButton(page, LONG_NAME),
  });
  await captureWithText(page, 'user', 'Sign out everywhere');

  await pressButton(page, 'Set a password');
  await captureWithText(page, 'user-password', 'Tell them the password');
  await pressButton(page, 'Close');

  await pressButton(page, 'Deactivate');
  await captureWithText(page, 'user-deactivation', 'Yes, deactivate');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Edit$/);
  await captureWithText(page, 'user-editor', 'Whom it serves');
  await captureRefusedWrite(page, 'user-editor', {
    path: '/users/{id}',
    submit: () => pressButton(page, 'Save'),
  });
});

test('people who cannot sign in', async ({ page, festival }) => {
  const company = await festival.createCompany('Tapline Crew');
  const createCrew = (name, fields) =>
    festival.admin.post('/users', {
      project_id: festival.project.id,
      company_id: company.id,
      display_name: name,
      app_role: 'crew',
      ...fields,
    });
  await createCrew(LONG_NAME);
  const leaver = await createCrew('Ivo Stam');
  await festival.admin.patch(`/users/${leaver.id}`, { active: false });
  const invitee = await createCrew('Zoë Brandsma', {
    email: `zoe.${randomUUID().slice(0, 8)}@tapline.example`,
  });
  // The dev server prints mail, so its delivery never fails.
  await overrideFields(page, `**/users/${invitee.id}`, {
    sign_in_state: 'invitation_failed',
    mail_error: '550 5.1.1 The mailbox does not exist',
  });
  const delayedOnboarding = {
    person_count: 120,
    badge_count: 112,
    missing_badge_count: 8,
    sign_in_counts: {
      has_password: 41,
      invited: 18,
      invitation_queued: 34,
      invitation_failed: 2,
      not_invited: 10,
      badge_only: 15,
    },
    is_mail_delayed: true,
    mail_error: 'dial tcp: connection refused',
  };
  await page.route('**/onboarding?*', (route) => route.fulfill({ json: delayedOnboarding }));
  await signIn(page, festival.admin);
  await openMenuItem(page, /^People/);
  await captureWithText(page, 'users-statuses', 'Not invited');

  await pressButton(page, /Ivo Stam/);
  await captureWithText(page, 'user-deactivated', 'Reactivate');
  await pressButton(page, 'Back');

  await pressButton(page, /Zoë Brandsma/);
  await captureWithText(page, 'user-mail-error', "The last mail wasn't delivered");
  await pressButton(page, 'Back');

  await pressButton(page, 'Invite and badge');
  await captureWithText(page, 'onboarding-mail-delayed', 'Mail is waiting');
});

test('permissions', async ({ page, festival }) => {
  await signIn(page, festival.admin);
  await captureReadStates(page, 'permissions', {
    path: '/permissions',
    openScreen: () => openMenuItem(page, /^Permissions/),
  });
  await captureWithText(page, 'permissions', 'Plan shifts');

  await page.getByRole('switch', { name: 'Plan shifts' }).click();
  await captureWithText(page, 'permissions-changed', 'Turned off for Planner');
});

test('the first people of a project', async ({ page, festival }) => {
  const email = `zoe.${randomUUID().slice(0, 8)}@tapline.example`;
  await festival.createCompany('Tapline Crew');
  await signIn(page, festival.admin);
  await openMenuItem(page, /^People/);
  await captureWithText(page, 'users-empty', 'Nobody here yet');

  await pressButton(page, 'Invite and badge');
  await captureWithText(page, 'onboarding-empty', 'Add people first');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add person');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Save');
  await captureWithText(page, 'user-new', 'Choose one.');
  await page.getByLabel('Name', { exact: true }).fill('Zoë Brandsma');
  await chooseOption(page, 'Company', 'Tapline Crew');
  await pressButton(page, 'Save');
  await captureWithText(page, 'users-added', 'Zoë Brandsma added');

  await pressButton(page, /^Import$/);
  await captureWithText(page, 'import', 'Add a whole list');
  await chooseCrewList(page, [
    'Name;E-mail;Company;Role;Badge code;Shirt',
    `${LONG_NAME};;Kade Rigging;Crew;20902;L`,
    `Zoë Brandsma;${email};Tapline Crew;Lead;00417;S`,
    'Sem de Boer;;Kade Rigging;Crew;00417;M',
  ]);
  await captureWithText(page, 'import-preview', 'Import 2 people');
  await captureRefusedWrite(page, 'import', {
    path: '/users/import',
    submit: () => pressButton(page, 'Import 2 people'),
  });

  const heldRequest = new Promise((resolve) => page.route('**/users/import', resolve));
  await pressButton(page, 'Import 2 people');
  await captureWithText(page, 'import-progress', 'The list is saved as a whole');
  await (await heldRequest).continue();
  await captureWithText(page, 'import-saved', 'No mail has been sent yet');
});
