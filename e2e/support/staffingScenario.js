const { getDay, getInstant } = require('./festival');
const { LONG_NAMES } = require('./longNamesScenario');

/**
 * Fills `festival` with four crew and two empty shifts tomorrow evening: three bartenders and two
 * riggers. Whatever is proposed, one position stays empty.
 */
async function createStaffingScenario(festival) {
  const day = getDay(1);
  const company = await festival.createCompany('Tapline Crew');
  const names = ['Noor Visser', 'Tess de Groot', 'Yusuf Demir', LONG_NAMES.candidate];
  const [planner, ...crew] = await Promise.all([
    festival.createUser('Pia Planner', 'planner'),
    ...names.map((name) => festival.createUser(name, 'crew', { company_id: company.id })),
  ]);

  async function createEveningShift(roleName, postName, required) {
    return festival.createShift({
      job_role_id: (await festival.createJobRole(roleName)).id,
      post_id: (await festival.createPost(postName)).id,
      starts_at: getInstant(day, '17:00'),
      ends_at: getInstant(day, '23:00'),
      required,
    });
  }

  const barShift = await createEveningShift('Bartender', 'Harbour Bar', 3);
  const riggingShift = await createEveningShift('Rigger', 'Main Stage', 2);
  return { day, planner, crew, barShift, riggingShift };
}

module.exports = { createStaffingScenario };
