const { getDay, getInstant } = require('../support/festival');
const { captureScreen } = require('../support/screenshots');
const { createStaffingScenario } = require('../support/staffingScenario');
const { test, expect, signIn } = require('../support/test');

function addTimeOff(festival, person, [firstDay, startTime], [lastDay, endTime]) {
  return person.post('/me/unavailable-periods', {
    project_id: festival.project.id,
    starts_at: getInstant(firstDay, startTime),
    ends_at: getInstant(lastDay, endTime),
  });
}

test('availability', async ({ page, festival }) => {
  const { day, planner, crew, barShift } = await createStaffingScenario(festival);
  await signIn(page, crew[0]);
  await page.goto('/app/availability');
  await expect(page.getByText("You're free to work any time")).toBeVisible();
  await captureScreen(page, 'availability-empty');

  await planner.post('/assignments', { shift_id: barShift.id, user_ids: [crew[0].id] });
  await addTimeOff(festival, crew[0], [day, '12:00'], [day, '19:00']);
  await addTimeOff(festival, crew[0], [getDay(2), '00:00'], [getDay(4), '00:00']);
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(2);
  await captureScreen(page, 'availability');

  await page.getByRole('button', { name: 'Add time off' }).click();
  await page.getByRole('switch', { name: 'Whole days' }).click();
  await captureScreen(page, 'availability-editor');
});

test('skills and staffing warnings', async ({ page, festival }) => {
  const { day, planner, crew, barShift } = await createStaffingScenario(festival);
  await addTimeOff(festival, crew[0], [day, '12:00'], [day, '19:00']);
  await signIn(page, planner);
  await page.goto('/app/skills');
  await page.getByRole('button', { name: 'Tess' }).click();
  await page.getByRole('checkbox', { name: 'Rigger' }).click();
  await captureScreen(page, 'skills-editor');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Tapline Crew · Rigger')).toBeVisible();
  await captureScreen(page, 'skills');

  await page.goto(`/app/planning/staffing/${barShift.id}`);
  await expect(page.getByText(/^Time off/)).toBeVisible();
  await captureScreen(page, 'staffing-ranked');
});

test('auto-staff', async ({ page, festival }) => {
  const { day, planner, crew } = await createStaffingScenario(festival);
  await signIn(page, planner);
  await page.goto('/app/planning/auto-staff');
  await expect(page.getByText('How people are chosen')).toBeVisible();
  await captureScreen(page, 'auto-staff');

  await page.getByRole('radio', { name: 'Whole project' }).click();
  await page.getByRole('button', { name: 'Propose staffing' }).click();
  await page.getByRole('button', { name: 'Remove Yusuf' }).click();
  await captureScreen(page, 'proposal');

  await page.getByRole('radio', { name: 'Still empty' }).click();
  await captureScreen(page, 'proposal-vacancies');

  await addTimeOff(festival, crew[0], [day, '12:00'], [day, '19:00']);
  await page.getByRole('button', { name: 'Apply 3 assignments' }).click();
  await expect(page.getByText('Now has time off')).toBeVisible();
  await captureScreen(page, 'proposal-skipped');
});
