const { getDay, getInstant } = require('./festival');

/** Each name has the maximum length of 60 characters. */
const LONG_NAMES = {
  role: 'Senior cocktail bartender and responsible alcohol supervisor',
  post: 'Harbour Bar at the far end of the old fish auction quay, Bay',
  company: 'International Hospitality and Event Staffing Solutions North',
  show: 'The Midnight Philharmonic Orchestra plays the Harbour Lights',
  assignee: 'Alexandra Wilhelmina van der Heijden-Oosterhuis de la Fuente',
  candidate: 'Maximiliaan Bartholomeus Kowalczyk-Van den Heuvel tot Westen',
};

/** Fills `festival` with a partly staffed night shift tomorrow, in which every name is long. */
async function createLongNamesScenario(festival) {
  const day = getDay(1);
  const company = await festival.createCompany(LONG_NAMES.company);
  const inCompany = { company_id: company.id };
  const assignee = await festival.createUser(LONG_NAMES.assignee, 'crew', inCompany);
  const candidate = await festival.createUser(LONG_NAMES.candidate, 'crew', inCompany);
  const show = await festival.admin.post('/shows', {
    project_id: festival.project.id,
    name: LONG_NAMES.show,
    starts_at: getInstant(day, '20:00'),
  });
  const shift = await festival.createShift({
    job_role_id: (await festival.createJobRole(LONG_NAMES.role)).id,
    post_id: (await festival.createPost(LONG_NAMES.post)).id,
    show_id: show.id,
    starts_at: getInstant(day, '18:00'),
    ends_at: getInstant(getDay(2), '02:00'),
    required: 120,
    quotas: [{ ...inCompany, quota: 100 }],
    note: 'Busiest night. Black shirt, closed shoes. Cash up with Sanne at close.',
    assignees: [assignee],
  });
  return { shift, assignee, candidate };
}

module.exports = { LONG_NAMES, createLongNamesScenario };
