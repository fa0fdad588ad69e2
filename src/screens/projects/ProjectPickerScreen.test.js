import { fireEvent, screen } from '@testing-library/react-native';
import { createRefusal, createResponse } from '../../../test/fakeApi';
import { createPage, createProjectDetail, project } from '../../../test/fixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const createProject = (name, firstDay, lastDay) => ({
  ...project,
  id: name,
  name,
  start_date: firstDay,
  end_date: lastDay,
});

function renderPicker(appRole, projects, routes) {
  return renderApp({
    appRole,
    projectDetail: null,
    routes: { 'GET /projects': createPage(projects), ...routes },
  });
}

describe('project picker', () => {
  test('lists running projects first, then upcoming ones by nearness, then past ones', async () => {
    await renderPicker('planner', [
      createProject('Fest Winter', '2027-12-30', '2028-01-02'),
      createProject('Fest Autumn', '2027-09-01', '2027-09-02'),
      createProject('Fest Summer', '2027-07-05', '2027-07-14'),
      createProject('Fest Spring', '2027-04-01', '2027-04-02'),
    ]);

    const names = screen.getAllByText(/^Fest /).map((text) => text.props.children);
    expect(names).toEqual(['Fest Summer', 'Fest Autumn', 'Fest Winter', 'Fest Spring']);
  });

  test('shows both years of a project across New Year', async () => {
    await renderPicker('planner', [createProject('Winter', '2027-12-30', '2028-01-02')]);

    expect(screen.getByText(/^30 Dec 2027 – 2 Jan 2028/)).toBeOnTheScreen();
  });

  test('an admin without a project can create one', async () => {
    await renderPicker('admin', []);

    expect(screen.getByRole('button', { name: 'New project' })).toBeOnTheScreen();
  });

  test('crew without a project get the tour and settings, and nothing to manage', async () => {
    await renderPicker('crew', []);

    expect(screen.getByRole('button', { name: 'Take the practice tour' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /New project|Users/ })).toBeNull();
  });

  test('a kiosk account without a project can sign out', async () => {
    await renderPicker('kiosk', []);

    await pressControl('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('new project', () => {
  async function openForm() {
    const app = await renderPicker('admin', [project], {
      'POST /projects': ({ body }) => createResponse(201, { id: 'project', ...body }),
      'GET /projects/{id}': createProjectDetail(),
    });
    await pressControl('New project');
    await fillField('Name', 'Harbour Lights 2028');
    return app;
  }

  test('starting from an earlier project takes over its length and zone', async () => {
    const { api } = await openForm();

    await pressControl('Start from: An empty project');
    await pressControl(/Harbour Lights 2027/, 'radio');
    await fillField('First day', '2028-07-03');
    await pressControl('Create project');

    expect(api.listRequests('POST /projects')[0].body).toMatchObject({
      source_project_id: 'project',
      time_zone: 'Europe/Amsterdam',
      start_date: '2028-07-03',
      end_date: '2028-07-12',
    });
  });

  test('a time zone is found by a city that is not in its name', async () => {
    await openForm();

    await pressControl(/^Time zone/);
    fireEvent.changeText(screen.getByRole('searchbox'), 'manchester');
    await advanceTime();

    expect(screen.getByRole('radio', { name: /Europe\/London/ })).toBeOnTheScreen();
  });

  test('a time zone shows its current UTC offset', async () => {
    await openForm();

    await pressControl(/^Time zone/);
    fireEvent.changeText(screen.getByRole('searchbox'), 'kathmandu');
    await advanceTime();

    expect(screen.getByText('UTC+05:45')).toBeOnTheScreen();
  });

  test('a last day before the first is refused without a request', async () => {
    const { api } = await openForm();

    await fillField('Last day', '2027-07-01');
    await pressControl('Create project');

    expect(screen.getByText("The last day can't be before the first day.")).toBeOnTheScreen();
    expect(api.listRequests('POST /projects')).toHaveLength(0);
  });
});

describe('project settings', () => {
  const openSettings = (response = project) =>
    renderApp({ route: 'ProjectEditor', routes: { 'PATCH /projects/{id}': response } });

  test('only changed fields are sent', async () => {
    const { api } = await openSettings();

    await pressControl('Decrease Minimum rest');
    await pressControl('Save project');

    expect(api.listRequests('PATCH /projects/{id}')[0].body).toEqual({ minimum_rest_minutes: 600 });
  });

  test('moving the schedule with the first day keeps the length of the project', async () => {
    const { api } = await openSettings();

    await fillField('First day', '2027-08-02');
    fireEvent(screen.getByLabelText('Move the schedule too'), 'valueChange', true);
    await pressControl('Save project');

    expect(api.listRequests('PATCH /projects/{id}')[0].body).toEqual({
      start_date: '2027-08-02',
      end_date: '2027-08-11',
      moves_schedule: true,
    });
  });

  test("dates that drop a planned day show the server's reason", async () => {
    const message = '14 July 2027 has shifts or shows, so the project must include it.';
    await openSettings(createRefusal(422, 'validation_failed', message, { end_date: message }));

    await fillField('Last day', '2027-07-12');
    await pressControl('Save project');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
