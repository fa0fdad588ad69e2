const { readFile } = require('node:fs/promises');
const { openMenuItem } = require('./support/controls');
const { getDay, getInstant } = require('./support/festival');
const { test, expect, signIn } = require('./support/test');

/** Gives Zoë three approved entries and one in review, two days ago, and returns a checker. */
async function createHours(festival, postName) {
  const company = await festival.createCompany('Tapline Crew');
  const post = await festival.createPost(postName);
  const person = await festival.createUser('Zoë', 'crew', { company_id: company.id });
  const checker = await festival.createUser('Marit de Wit', 'hours_checker');
  const day = getDay(-2);
  for (const hour of ['10', '12', '14', '16']) {
    await festival.createTimeEntry(person, {
      post_id: post.id,
      clock_in: getInstant(day, `${hour}:00`),
      clock_out: getInstant(day, `${hour}:45`),
    });
  }
  const { items } = await checker.get(`/time-entries?project_id=${festival.project.id}&day=${day}`);
  const entries = items
    .sort((first, second) => first.clock_in.localeCompare(second.clock_in))
    .slice(0, 3)
    .map(({ id, version }) => ({ id, version }));
  await checker.post('/time-entries/review', { action: 'approve', entries });
  return { checker, company, day };
}

async function openExport(page, account) {
  await signIn(page, account);
  await openMenuItem(page, 'Export hours');
}

async function downloadExport(page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export and share' }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance check 10: Export', async ({ page, festival }) => {
  const { checker, day } = await createHours(festival, '=1+1');
  await openExport(page, checker);
  await expect(page.getByText('3 rows · 2h 15m')).toBeVisible();
  await expect(page.getByText('Leaves out 1 entry not yet approved')).toBeVisible();

  const content = await downloadExport(page);

  const formatRow = (hour) =>
    `Zoë,Tapline Crew,,'=1+1,${day},${day} ${hour}:00,${day} ${hour}:45,45,approved`;
  expect(content.split('\r\n')).toEqual([
    '\uFEFFname,company,role,post,date,clock in,clock out,minutes,status',
    ...['10', '12', '14'].map(formatRow),
    '',
  ]);
});

test('an export warns the next one and appears in the audit log', async ({ page, festival }) => {
  const { checker } = await createHours(festival, 'Harbour Bar');
  await openExport(page, checker);

  await downloadExport(page);

  await expect(page.getByText('3 rows were exported before')).toBeVisible();
  await page.goto('/app/audit');
  await expect(page.getByRole('button', { name: /Marit de Wit.*Export · .*\.csv/ })).toBeVisible();
});

test("a company manager's file holds their own company only", async ({ page, festival }) => {
  const { company, day } = await createHours(festival, 'Harbour Bar');
  const manager = await festival.createUser('Bas Terpstra', 'company_manager', {
    company_id: company.id,
  });
  await festival.createTimeEntry(await festival.createUser('Ruben Kok', 'crew'), {
    clock_in: getInstant(day, '10:00'),
    clock_out: getInstant(day, '18:00'),
  });
  await openExport(page, manager);
  await page.getByRole('switch', { name: 'Approved only' }).click();
  await expect(page.getByText('4 rows · 3h 00m')).toBeVisible();

  const rows = (await downloadExport(page)).trim().split('\r\n').slice(1);

  expect(rows.map((row) => row.split(',')[1])).toEqual(Array(4).fill('Tapline Crew'));
});

test('markup in a printed list is shown as typed', async ({ page, festival }) => {
  const { checker } = await createHours(festival, '<b>late</b>');
  await openExport(page, checker);

  await page.getByRole('button', { name: 'Print' }).click();

  await expect(page.frameLocator('iframe').getByText('<b>late</b>')).toHaveCount(3);
});
