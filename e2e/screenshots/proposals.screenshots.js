const { pressButton } = require('../support/controls');
const { getDay, getInstant } = require('../support/festival');
const {
  captureOffline,
  captureReadStates,
  captureRefusedWrite,
} = require('../support/screenStates');
const { captureScreen, captureWithText } = require('../support/screenshots');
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
  await page.getByRole('tab', { name: 'More' }).click();
  await captureReadStates(page, 'availability', {
    path: '/me/unavailable-periods',
    openScreen: () => pressButton(page, 'Availability'),
  });
  await captureWithText(page, 'availability-empty', "You're free to work any time");

  await planner.post('/assignments', { shift_id: barShift.id, user_ids: [crew[0].id] });
  await addTimeOff(festival, crew[0], [day, '12:00'], [day, '19:00']);
  await addTimeOff(festival, crew[0], [getDay(2), '00:00'], [getDay(4), '00:00']);
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(2);
  await captureScreen(page, 'availability');
  await captureOffline(page, 'availability');

  await pressButton(page, 'Add time off');
  await page.getByRole('switch', { name: 'Whole days' }).click();
  await captureScreen(page, 'availability-editor');
  await page.getByLabel('From', { exact: true }).fill('22:00');
  await pressButton(page, 'Save');
  await captureWithText(page, 'availability-editor-invalid', 'The end must be after the start.');
  await page.getByLabel('From', { exact: true }).fill('09:00');
  await captureRefusedWrite(page, 'availability-editor', {
    path: '/me/unavailable-periods',
    submit: () => pressButton(page, 'Save'),
  });
});

test('skills and staffing warnings', async ({ page, festival }) => {
  const { day, planner, crew, barShift } = await createStaffingScenario(festival);
  await addTimeOff(festival, crew[0], [day, '12:00'], [day, '19:00']);
  await signIn(page, planner);
  await page.getByRole('tab', { name: 'More' }).click();
  await captureReadStates(page, 'skills', {
    path: '/skills',
    openScreen: () => pressButton(page, 'Skills'),
  });
  await pressButton(page, 'Tess');
  await page.getByRole('checkbox', { name: 'Rigger' }).click();
  await captureScreen(page, 'skills-editor');
  await captureRefusedWrite(page, 'skills-editor', {
    path: '/skills',
    submit: () => pressButton(page, 'Save'),
  });

  await pressButton(page, 'Save');
  await captureWithText(page, 'skills', 'Tapline Crew · Rigger');
  await captureOffline(page, 'skills');
  await page.getByRole('searchbox', { name: 'Search people' }).fill('trapeze');
  await captureWithText(page, 'skills-no-match', 'Clear filters');

  await page.goto(`/app/planning/staffing/${barShift.id}`);
  await captureWithText(page, 'staffing-ranked', /^Time off/);
});

test('auto-staff', async ({ page, festival }) => {
  const { day, planner, crew } = await createStaffingScenario(festival);
  await signIn(page, planner);
  await pressButton(page, 'Planning actions');
  await pressButton(page, 'Auto-staff');
  await captureWithText(page, 'auto-staff', 'How people are chosen');
  await pressButton(page, 'Propose staffing');
  await captureWithText(page, 'proposal-empty', 'Nothing to fill');
  await pressButton(page, /^Back$/);

  await page.getByRole('radio', { name: 'Whole project' }).click();
  await captureReadStates(page, 'proposal', {
    path: '/staffing-proposals/{id}',
    openScreen: () => pressButton(page, 'Propose staffing'),
  });
  await pressButton(page, 'Remove Yusuf');
  await captureWithText(page, 'proposal', /Removed$/);
  await captureOffline(page, 'proposal');

  await page.getByRole('radio', { name: 'Still empty' }).click();
  await captureWithText(page, 'proposal-vacancies', 'You removed 1');
  await captureRefusedWrite(page, 'proposal', {
    path: '/staffing-proposals/{id}/apply',
    submit: () => pressButton(page, 'Apply 3 assignments'),
  });

  await addTimeOff(festival, crew[0], [day, '12:00'], [day, '19:00']);
  await pressButton(page, 'Apply 3 assignments');
  await captureWithText(page, 'proposal-skipped', 'Now has time off');
});

test('a project without crew', async ({ page, festival }) => {
  await festival.createShift({
    job_role_id: (await festival.createJobRole('Bartender')).id,
    starts_at: getInstant(getDay(1), '17:00'),
    required: 3,
  });
  const { id } = await festival.admin.post('/staffing-proposals', {
    project_id: festival.project.id,
  });
  await signIn(page, festival.admin);
  await page.goto(`/app/planning/proposals/${id}`);
  await captureWithText(page, 'proposal-nobody', 'no active crew or leads');
});
