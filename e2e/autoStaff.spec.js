const { getButton } = require('./support/controls');
const { createStaffingScenario } = require('./support/staffingScenario');
const { test, expect, signIn } = require('./support/test');

async function markDayOff(page, account, day) {
  await signIn(page, account);
  await page.goto('/app/availability');
  await getButton(page, 'Add time off').click();
  await page.getByLabel('First day').fill(day);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Remove .*all day/ })).toBeVisible();
}

async function limitToRole(page, personName, roleName) {
  await page.goto('/app/skills');
  await page.getByRole('button', { name: personName }).click();
  await page.getByRole('checkbox', { name: roleName }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('auto-staffing respects time off, skills and a removed proposal', async ({
  page,
  openDevice,
  festival,
}) => {
  const { day, planner, crew, barShift, riggingShift } = await createStaffingScenario(festival);
  const [noor, tess, yusuf, maximiliaan] = crew;
  await markDayOff(await openDevice(), noor, day);
  await signIn(page, planner);
  await limitToRole(page, tess.display_name, 'Rigger');

  await page.goto('/app/planning');
  await page.getByRole('button', { name: 'Planning actions' }).click();
  await page.getByRole('button', { name: 'Auto-staff' }).click();
  await page.getByRole('radio', { name: 'Whole project' }).click();
  await getButton(page, 'Propose staffing').click();
  await getButton(page, `Remove ${yusuf.display_name}`).click();
  await page.getByRole('radio', { name: 'Still empty' }).click();
  await expect(page.getByText('1 person has time off').first()).toBeVisible();
  await getButton(page, 'Apply 2 assignments').click();
  await expect(page.getByRole('heading', { name: 'Planning', exact: true })).toBeVisible();

  const [barIds, riggingIds] = await Promise.all(
    [barShift, riggingShift].map(async ({ id }) => {
      const { assignees } = await planner.get(`/shifts/${id}/staffing`);
      return assignees.map(({ assignment }) => assignment.user_id);
    }),
  );
  expect(riggingIds).toContain(tess.id);
  expect([...barIds, ...riggingIds].sort()).toEqual([tess.id, maximiliaan.id].sort());
});
