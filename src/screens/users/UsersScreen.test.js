import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createRefusal, createResponse } from '../../../test/fakeApi';
import { createPage } from '../../../test/fixtures';
import { advanceTime, fillField, pressControl } from '../../../test/renderApp';
import { chooseOption, openScreen } from '../../../test/userFixtures';

const listBodies = (api, route) => api.listRequests(route).map(({ body }) => body);

describe('list', () => {
  test('a search without a match can be cleared', async () => {
    await openScreen('Users');
    await fillField('Name, e-mail or badge', 'nobody');
    await advanceTime(300);

    await pressControl('Clear filters');
    await advanceTime(300);

    expect(screen.getByText('Zoë Brandsma')).toBeOnTheScreen();
  });

  test('clearing a search does not report an empty project while the list loads', async () => {
    const { api } = await openScreen(
      'Users',
      { status: 'invited' },
      { 'GET /users': createPage([]) },
    );
    await fillField('Name, e-mail or badge', 'nobody');
    await advanceTime(300);
    delete api.routes['GET /users'];

    await pressControl('Clear filters');
    await advanceTime(300);

    expect(screen.queryByText('Nobody here yet')).toBeNull();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('the status filter asks for deactivated people', async () => {
    const { api } = await openScreen('Users');

    await chooseOption('Status', 'Deactivated');

    expect(api.listRequests('GET /users').at(-1).query).toMatchObject({ active: 'false' });
  });
});

describe('list in a wide window', () => {
  const phoneWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...phoneWindow, width: 1440 } }));
  afterEach(() => act(() => Dimensions.set({ window: phoneWindow })));

  test("a row has the person's company, e-mail address, badge code and status", async () => {
    await openScreen('Users');

    expect(screen.getByRole('button', { name: /Zoë Brandsma/ })).toHaveTextContent(
      /Tapline Crew.*zoe@example\.org.*00417.*Can sign in/,
    );
  });

  test('the list of the whole organization has no company column', async () => {
    await openScreen('Users');

    await chooseOption('Show', 'Everyone');

    expect(screen.getByText('Badge code')).toBeOnTheScreen();
    expect(screen.queryByText('Company')).not.toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('crew without an e-mail address get a badge code and no invitation', async () => {
    const { api } = await openScreen('UserEditor');
    await fillField('Name', 'Inès Müller');
    await chooseOption('Company', 'Tapline Crew');

    await pressControl('Save');

    expect(listBodies(api, 'POST /users')).toMatchObject([
      { company_id: 'tapline', generate_badge_code: true, send_invitation: false },
    ]);
  });

  test('a kiosk is asked whom it serves and at which posts', async () => {
    const { api } = await openScreen('UserEditor');
    await fillField('Name', 'Gate kiosk');
    await fillField('E-mail', 'kiosk@example.org');
    await chooseOption('Role', 'Kiosk');
    await chooseOption('Whom it serves', 'All companies');
    await pressControl('Main Gate', 'checkbox');

    await pressControl('Save');

    const [body] = listBodies(api, 'POST /users');
    expect(body).toMatchObject({ can_clock_all_companies: true, post_ids: ['main-gate'] });
    expect(body).not.toHaveProperty('company_id');
  });

  test('a badge code that the kiosk role hides is not sent', async () => {
    const { api } = await openScreen('UserEditor');
    await fillField('Name', 'Gate kiosk');
    await fillField('E-mail', 'kiosk@example.org');
    await fillField('Badge code', '00418');
    await chooseOption('Company', 'Tapline Crew');
    await chooseOption('Role', 'Kiosk');

    await pressControl('Save');

    expect(listBodies(api, 'POST /users').map((body) => body.badge_code)).toEqual([undefined]);
  });

  test('only changed fields are sent', async () => {
    const { api } = await openScreen('UserEditor', { userId: 'zoe' });
    await fillField('Phone', '06 5550 0101');

    await pressControl('Save');

    expect(listBodies(api, 'PATCH /users/zoe')).toEqual([{ phone: '06 5550 0101' }]);
  });

  test('a duplicate badge code is refused beside its field', async () => {
    const message = 'Someone else already has this badge code.';
    const refusal = createRefusal(409, 'duplicate_badge_code', message, { badge_code: message });
    await openScreen('UserEditor', { userId: 'zoe' }, { 'PATCH /users/{id}': refusal });
    await fillField('Badge code', '00418');

    await pressControl('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Badge code')).toHaveDisplayValue('00418');
  });

  test('a company move names the shifts that it frees before saving', async () => {
    const { api } = await openScreen('UserEditor', { userId: 'zoe' });
    await chooseOption('Company', 'Quayside Staff');

    await pressControl('Save');

    expect(screen.getByText(/taken off 2 upcoming shifts/)).toBeOnTheScreen();
    expect(api.listRequests('PATCH /users/zoe')).toHaveLength(0);
  });

  test('an invalid form shows its error without asking about a company move', async () => {
    await openScreen('UserEditor', { userId: 'zoe' });
    await chooseOption('Company', 'Quayside Staff');
    await fillField('E-mail', 'zoe');

    await pressControl('Save');

    expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
    expect(screen.queryByText('Move to another company?')).toBeNull();
  });

  test('a change to the kiosk role is sent after confirming the shifts that it frees', async () => {
    const { api } = await openScreen('UserEditor', { userId: 'zoe' });
    await chooseOption('Role', 'Kiosk');

    await pressControl('Save');
    expect(screen.getByText(/taken off 2 upcoming shifts/)).toBeOnTheScreen();
    await pressControl('Make it a kiosk');

    expect(listBodies(api, 'PATCH /users/zoe')).toMatchObject([{ app_role: 'kiosk' }]);
  });
});

describe('person', () => {
  test('deactivation is sent after a confirmation', async () => {
    const { api } = await openScreen('User', { userId: 'zoe' });

    await pressControl(/^Deactivate/);
    await pressControl('Yes, deactivate');

    expect(listBodies(api, 'PATCH /users/zoe')).toEqual([{ active: false }]);
  });

  test('closing the sheet with a typed password asks first', async () => {
    await openScreen('User', { userId: 'zoe' });
    await pressControl(/^Set a password/);
    await fillField('New password', 'correct horse');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('New password')).toHaveDisplayValue('correct horse');
  });

  test('the data export is handed to the share sheet', async () => {
    const headers = { 'Content-Disposition': 'attachment; filename="data.zip"' };
    const routes = { 'GET /users/zoe/personal-data': createResponse(200, 'zip', headers) };
    const { services } = await openScreen('User', { userId: 'zoe' }, routes);

    await pressControl(/^Export personal data/);

    expect(services.files.shareFile.mock.calls).toMatchObject([[{ name: 'data.zip' }]]);
  });
});

describe('permissions', () => {
  const items = [
    ...['view', 'edit', 'staff', 'finalize'].map((action) => `schedule.${action}`),
    ...['view', 'correct', 'approve', 'export'].map((action) => `hours.${action}`),
    ...['shifts.claim', 'clock.self', 'clock.others', 'presence.view', 'people.contact'],
    ...['projects.manage', 'audit.view', 'users.manage'],
  ].map((permission) => ({
    app_role: 'planner',
    permission,
    allowed: false,
    is_locked: permission !== 'hours.export',
  }));
  const routes = { 'GET /permissions': { items }, 'PUT /permissions': { items } };

  test('a locked permission has no switch', async () => {
    await openScreen('Permissions', undefined, routes);

    expect(screen.getByLabelText('Export hours')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Correct hours')).toBeNull();
  });

  test('a change is saved at once and can be undone', async () => {
    const { api } = await openScreen('Permissions', undefined, routes);

    fireEvent(screen.getByLabelText('Export hours'), 'valueChange', true);
    await advanceTime(300);
    await pressControl('Undo');

    expect(listBodies(api, 'PUT /permissions').map((body) => body.items)).toEqual([
      [{ app_role: 'planner', permission: 'hours.export', allowed: true }],
      [{ app_role: 'planner', permission: 'hours.export', allowed: false }],
    ]);
  });
});
