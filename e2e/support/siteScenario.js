const MINUTE_MS = 60_000;

const USUAL_NAMES = {
  person: 'Noor Visser',
  company: 'Tapline Crew',
  jobRole: 'Bartender',
  post: 'Harbour Bar',
};
const LONG_NAMES = {
  person: 'Maria-Magdalena Vanderbroucke-Oyelaran de la Cruz Wiśniewska',
  company: 'Northern Lowlands Hospitality and Event Staffing Cooperative',
  jobRole: 'Senior cocktail bartender and backstage hospitality stewards',
  post: 'Harbour Terrace Champagne and Oyster Bar behind the Mainsail',
};

/** Returns the ISO instant of the whole minute that is `minutes` from now. */
function getInstantIn(minutes) {
  return new Date((Math.floor(Date.now() / MINUTE_MS) + minutes) * MINUTE_MS).toISOString();
}

/** Creates a bar on the map with a shift for two, to which one person with badge 00417 is assigned. */
async function createBar(festival, { names = USUAL_NAMES, minutesUntilShift = -60 } = {}) {
  const [company, jobRole, post] = await Promise.all([
    festival.createCompany(names.company),
    festival.createJobRole(names.jobRole),
    festival.createPost(names.post, { map_x: 0.4, map_y: 0.5 }),
  ]);
  const createMember = (name, appRole, fields) =>
    festival.createUser(name, appRole, { company_id: company.id, ...fields });
  const createShift = (fields) =>
    festival.createShift({ job_role_id: jobRole.id, post_id: post.id, ...fields });
  const person = await createMember(names.person, 'crew', { badge_code: '00417' });
  const shift = await createShift({
    starts_at: getInstantIn(minutesUntilShift),
    required: 2,
    note: 'Black shirt. Report to Sanne.',
    assignees: [person],
  });
  return { post, person, shift, createMember, createShift };
}

async function listEntries(festival) {
  return (await festival.admin.get(`/time-entries?project_id=${festival.project.id}`)).items;
}

/** Makes every later write to the page's storage fail, as on a full device. */
function fillStorage(page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded.', 'QuotaExceededError');
    };
  });
}

module.exports = { LONG_NAMES, createBar, fillStorage, getInstantIn, listEntries };
