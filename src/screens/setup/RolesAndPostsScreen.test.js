import { fireEvent, screen, within } from '@testing-library/react-native';
import { createRefusal, createResponse } from '../../../test/fakeApi';
import { createProjectDetail, project } from '../../../test/fixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';
import { addDays } from '../../utils/projectTime';

const echoRecord = ({ body }) => createResponse(201, { id: 'new', ...body });
const getSentBody = (api, route) => api.listRequests(route)[0].body;

describe('roles', () => {
  test('a new role gets a colour that no other role has', async () => {
    const { api } = await renderApp({
      route: 'RolesAndPosts',
      routes: { 'POST /job-roles': echoRecord },
    });

    await pressControl('Add role');
    await fillField('Name', ' Runner ');
    await pressControl('Save role');

    expect(getSentBody(api, 'POST /job-roles')).toEqual({
      project_id: 'project',
      name: 'Runner',
      color: '#00897B',
    });
  });

  test('a refused name appears beside the field and keeps the form', async () => {
    const message = 'This project already has a role with this name.';
    const refusal = createRefusal(422, 'validation_failed', message, { name: message });
    await renderApp({ route: 'RoleEditor', routes: { 'POST /job-roles': refusal } });

    await fillField('Name', 'Bartender');
    await pressControl('Save role');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bartender');
  });

  test('closing a changed form asks first', async () => {
    await renderApp({ route: 'RoleEditor' });

    await fillField('Name', 'Runner');
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('undo restores a role that was archived instead of deleted', async () => {
    const { api } = await renderApp({
      route: 'RoleEditor',
      params: { jobRoleId: 'bartender' },
      routes: {
        'DELETE /job-roles/{id}': { is_archived: true },
        'PATCH /job-roles/{id}': { name: 'Bartender' },
      },
    });

    await pressControl('Delete role');
    await pressControl('Delete');
    await pressControl('Undo');

    expect(getSentBody(api, 'PATCH /job-roles/bartender')).toEqual({ is_archived: false });
  });

  test('a role that no longer exists says so', async () => {
    await renderApp({ route: 'RoleEditor', params: { jobRoleId: 'deleted' } });

    expect(screen.getByText('This role no longer exists')).toBeOnTheScreen();
  });
});

test('a new post is saved with the chosen type', async () => {
  const { api } = await renderApp({
    route: 'RolesAndPosts',
    routes: { 'POST /posts': echoRecord },
  });

  await pressControl('Posts', 'radio');
  await pressControl('Add post');
  await fillField('Name', 'Dock Stage');
  await pressControl('Stage', 'radio');
  await pressControl('Save post');

  expect(getSentBody(api, 'POST /posts')).toMatchObject({ name: 'Dock Stage', type: 'stage' });
});

describe('shows', () => {
  async function enterShowAtHalfPastTwo(day) {
    const projectDetail = createProjectDetail({
      project: { ...project, start_date: day, end_date: addDays(day, 1) },
    });
    const routes = { 'POST /shows': echoRecord };
    const app = await renderApp({ projectDetail, route: 'ShowEditor', routes });
    await fillField('Name', 'Night Set');
    await fillField('Day', day);
    await fillField('Start', '02:30');
    return app;
  }

  test('a start that the clocks skip is refused', async () => {
    await enterShowAtHalfPastTwo('2027-03-28');

    await pressControl('Save show');

    expect(screen.getByText(/02:30 doesn't exist on this night/)).toBeOnTheScreen();
  });

  test('a start that occurs twice is saved as the chosen one', async () => {
    const { api } = await enterShowAtHalfPastTwo('2027-10-31');

    await pressControl('Second 02:30', 'radio');
    await pressControl('Save show');

    expect(getSentBody(api, 'POST /shows').starts_at).toBe('2027-10-31T01:30:00.000Z');
  });

  test('the error of a skipped start ends when another day is chosen', async () => {
    await enterShowAtHalfPastTwo('2027-03-28');
    await pressControl('Save show');

    await fillField('Day', '2027-03-29');

    expect(screen.queryByText(/02:30 doesn't exist on this night/)).toBeNull();
  });

  test('renaming a show does not send its start', async () => {
    const show = { id: 'show', name: 'Set', day: '2027-07-10', starts_at: '2027-07-10T18:00:00Z' };
    const { api } = await renderApp({
      projectDetail: createProjectDetail({ shows: [show] }),
      route: 'ShowEditor',
      params: { showId: 'show' },
      routes: { 'PATCH /shows/{id}': echoRecord },
    });

    await fillField('Name', 'Night Set');
    await pressControl('Save show');

    expect(getSentBody(api, 'PATCH /shows/show')).toEqual({ name: 'Night Set' });
  });
});

test('three taps give every day of the project a phase', async () => {
  const { api } = await renderApp({
    route: 'DayPhases',
    routes: { 'PUT /projects/{id}/days': {} },
  });

  await pressPhase('Tuesday 6 July', 'Setup');
  await pressPhase('Monday 12 July', 'Show');
  await pressPhase('Tuesday 13 July', 'Teardown');
  await pressControl('Save days');

  const phases = getSentBody(api, 'PUT /projects/project/days').days.map(({ phase }) => phase);
  expect(phases).toEqual(['setup', 'setup', ...Array(6).fill('show'), 'teardown', 'teardown']);
});

async function pressPhase(dayLabel, name) {
  fireEvent.press(within(screen.getByLabelText(dayLabel)).getByRole('radio', { name }));
  await advanceTime();
}
