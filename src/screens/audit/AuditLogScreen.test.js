import { screen } from '@testing-library/react-native';
import { createPage } from '../../../test/fixtures';
import { advanceTime, fillField, pressControl, renderApp } from '../../../test/renderApp';

const correction = {
  id: 'correction',
  at: '2027-07-09T07:18:00Z',
  actor_name: 'Marit de Wit',
  entity: 'time_entry',
  entity_id: 'entry',
  action: 'update',
  subject: { names: ['Ruben Kok'], day: '2027-07-08' },
  diff: {
    status: { from: 'closed', to: 'corrected' },
    corrected_reason: { from: 'Phone died', to: 'Forgot to clock out' },
    clock_out: { from: '2027-07-09T05:04:00+00:00', to: '2027-07-08T21:10:00+00:00' },
    worked_minutes: { from: 1032, to: 558 },
  },
};

const deletion = {
  id: 'deletion',
  at: '2027-07-07T22:30:00Z',
  actor_name: 'Bas Terpstra',
  entity: 'assignment',
  entity_id: 'assignment',
  action: 'delete',
  subject: { names: ['Ivo Stam', 'Stagehand · Dock Stage'], day: '2027-07-10' },
  diff: { company_id: { from: 'tapline', from_name: 'Tapline Crew', to: null } },
};

function renderAuditLog(entries = [correction, deletion]) {
  const person = { id: 'marit', display_name: 'Marit de Wit', app_role: 'hours_checker' };
  return renderApp({
    route: 'AuditLog',
    routes: {
      'GET /audit': ({ query }) =>
        createPage(query.action === 'create' || query.search === 'nobody' ? [] : entries),
      'GET /audit/people': { items: [person] },
    },
  });
}

const getLastQuery = (api) => api.listRequests('GET /audit').at(-1).query;

test('an update shows each field before and after, in words and project time', async () => {
  await renderAuditLog();

  expect(screen.getByLabelText('Clock out: from Fri 9, 07:04 to 23:10')).toBeVisible();
  expect(screen.getByLabelText('Worked: from 17h 12m to 9h 18m')).toBeVisible();
  expect(screen.getByLabelText('Status: from In review to Corrected')).toBeVisible();
  expect(screen.getByLabelText('Reason: Forgot to clock out')).toBeVisible();
});

test('a change of the photo retention shows both periods in days', async () => {
  const diff = { photo_retention_days: { from: 90, to: 1 } };
  await renderAuditLog([{ ...correction, entity: 'organization', subject: { names: [] }, diff }]);

  expect(screen.getByLabelText('Clock photos kept for: from 90 days to 1 day')).toBeVisible();
});

test('signing someone out everywhere shows only when it happened', async () => {
  const diff = { signed_out_at: { from: null, to: '2027-07-09T07:18:00+00:00' } };
  await renderAuditLog([{ ...correction, entity: 'user', subject: { names: ['Ivo'] }, diff }]);

  expect(screen.getByLabelText('Signed out everywhere: Fri 9, 09:18')).toBeVisible();
});

test('the first change of a permission shows that it was turned off', async () => {
  const subject = { names: [], app_role: 'planner', permission: 'schedule.edit' };
  const diff = { allowed: { from: null, to: false } };
  await renderAuditLog([{ ...correction, entity: 'permission', action: 'create', subject, diff }]);

  expect(screen.getByLabelText('Allowed: No')).toBeVisible();
});

test("entries stand under their day in the project's zone", async () => {
  await renderAuditLog();

  expect(screen.getByText('Today, Fri 9 July')).toBeVisible();
  expect(screen.getByText('Thu 8 July')).toBeVisible();
});

test('a deleted record opens with the values that it had', async () => {
  await renderAuditLog();

  await pressControl(/Assignment · Ivo Stam · Stagehand · Dock Stage · Sat 10/);

  expect(screen.getByLabelText('Company: Tapline Crew')).toBeOnTheScreen();
});

test('a table and column without a text are named by their own words', async () => {
  const diff = { accepted_count: { from: 1, to: 2 } };

  await renderAuditLog([{ ...correction, entity: 'swap_request', subject: { names: [] }, diff }]);

  expect(screen.getByText('Swap request')).toBeVisible();
  expect(screen.getByLabelText('Accepted count: from 1 to 2')).toBeVisible();
});

test('the filters and the search reach the server together', async () => {
  const { api } = await renderAuditLog();

  await pressControl('Day: All');
  await pressControl('Yesterday');
  await pressControl('Person: All');
  await pressControl(/Marit de Wit/, 'radio');
  await pressControl('Record: All');
  await pressControl('Time entry', 'radio');
  await pressControl('Search');
  await fillField('Search people, roles and posts', 'ruben');
  await advanceTime(300);

  expect(getLastQuery(api)).toEqual({
    project_id: 'project',
    day: '2027-07-08',
    person: 'marit',
    entity: 'time_entry',
    search: 'ruben',
    limit: '100',
  });
});

test("an entry leads to its record's history", async () => {
  const { api } = await renderAuditLog();

  await pressControl(/Ivo Stam/);
  await pressControl("Show this record's history");

  expect(getLastQuery(api).entity_id).toBe('assignment');
});

test('filters without a match can be cleared', async () => {
  await renderAuditLog();
  await pressControl('Action: All');
  await pressControl('Created', 'radio');
  expect(screen.getByText('Filtered by Created.')).toBeVisible();

  await pressControl('Clear filters');

  expect(screen.getByText('Marit de Wit')).toBeVisible();
});

test('clearing a search does not report an empty log before the next read', async () => {
  await renderAuditLog();
  await pressControl('Search');
  await fillField('Search people, roles and posts', 'nobody');
  await advanceTime(300);

  await pressControl('Clear filters');

  expect(screen.queryByText('Nothing has changed yet')).toBeNull();
});

test('an empty log says so', async () => {
  await renderAuditLog([]);

  expect(screen.getByText('Nothing has changed yet')).toBeVisible();
});
