const { getDay, getInstant } = require('./festival');

/** Fills `festival` with a bar and one company, which has a manager and two crew. */
async function createOpenShiftsScenario(festival) {
  const company = await festival.createCompany('Tapline Crew');
  const jobRole = await festival.createJobRole('Bartender');
  const bar = await festival.createPost('Harbour Bar', { map_x: 0.4, map_y: 0.4 });
  const createMember = (name, appRole = 'crew') =>
    festival.createUser(name, appRole, { company_id: company.id });
  const createBarShift = (fields) =>
    festival.createShift({ job_role_id: jobRole.id, post_id: bar.id, ...fields });

  /** Adds a shift from 14:00 to 22:00, `dayOffset` days from today. */
  const createFutureShift = (dayOffset, fields) =>
    createBarShift({
      starts_at: getInstant(getDay(dayOffset), '14:00'),
      ends_at: getInstant(getDay(dayOffset), '22:00'),
      ...fields,
    });

  return {
    bar,
    manager: await createMember('Mila Jansen', 'company_manager'),
    noor: await createMember('Noor Visser'),
    ruben: await createMember('Ruben Kok'),
    createMember,
    createBarShift,
    createFutureShift,

    async createOpenShift(dayOffset, fields) {
      const shift = await createFutureShift(dayOffset, fields);
      await festival.admin.put(`/shifts/${shift.id}/claiming`, { is_open: true });
    },
  };
}

module.exports = { createOpenShiftsScenario };
