const { randomUUID } = require('node:crypto');
const { getDay, getInstant } = require('./festival');
const { signIn } = require('./test');

async function openHours(page, account) {
  await signIn(page, account);
  await page.getByRole('tab', { name: 'Hours' }).click();
}

/** Adds a checker and a shift from 10:00 to 18:00 two days ago, with functions that work it. */
async function createHoursScenario(festival) {
  const [day, nextDay] = [getDay(-2), getDay(-1)];
  const getTime = (time) => getInstant(day, time);
  const company = await festival.createCompany('Tapline Crew');
  const jobRole = await festival.createJobRole('Bartender');
  const post = await festival.createPost('Harbour Bar');
  const checker = await festival.createUser('Marit de Wit', 'hours_checker');
  const createMember = (name, appRole) =>
    festival.createUser(name, appRole, { company_id: company.id });
  const shift = await festival.createShift({
    job_role_id: jobRole.id,
    post_id: post.id,
    starts_at: getTime('10:00'),
    ends_at: getTime('18:00'),
    required: 10,
  });
  const kiosk = await createMember('Crew Gate kiosk', 'kiosk');

  async function createCrew(name) {
    const person = await createMember(name, 'crew');
    await festival.admin.post('/assignments', { shift_id: shift.id, user_ids: [person.id] });
    return person;
  }

  const createRecord = (person, fields) => ({
    id: randomUUID(),
    project_id: festival.project.id,
    user_id: person.id,
    shift_id: shift.id,
    post_id: post.id,
    source: 'kiosk',
    updated_at: new Date().toISOString(),
    ...fields,
  });
  const syncRecords = (sender, entries) =>
    sender.post('/time-entries/sync', {
      device_id: sender.id,
      sent_at: new Date().toISOString(),
      entries,
    });

  /** Clocks a new person in and out at the kiosk, and returns them with the record. */
  async function createEntry(name, clockIn = getTime('10:00'), clockOut = getTime('18:00')) {
    const person = await createCrew(name);
    const record = createRecord(person, { clock_in: clockIn, clock_out: clockOut });
    await syncRecords(kiosk, [record]);
    return { person, record };
  }

  /** 10:00–18:00 is approved; a phone then sends a newer clock-out for 09:00 the next day. */
  async function createStaleDeviceEntry(name) {
    const { person, record } = await createEntry(name);
    const { entry } = await checker.get(`/time-entries/${record.id}`);
    const entries = [{ id: entry.id, version: entry.version }];
    await checker.post('/time-entries/review', { action: 'approve', entries });
    const lateTimes = { clock_in: record.clock_in, clock_out: getInstant(nextDay, '09:00') };
    await syncRecords(person, [
      createRecord(person, { ...lateTimes, id: record.id, source: 'self' }),
    ]);
  }

  /** A lead clocks the person in at 09:00; an offline kiosk then sends its 08:00 and one more. */
  async function createLateUpload(name) {
    const person = await createCrew(name);
    const colleague = await createCrew('Daan Mulder');
    const lead = await createMember('Sanne Koster', 'lead');
    await syncRecords(lead, [createRecord(person, { clock_in: getTime('09:00'), source: 'lead' })]);
    await syncRecords(kiosk, [
      createRecord(person, { clock_in: getTime('08:00') }),
      createRecord(colleague, { clock_in: getTime('10:00'), clock_out: getTime('18:00') }),
    ]);
  }

  const listEntries = async () =>
    (await checker.get(`/time-entries?project_id=${festival.project.id}`)).items;

  return {
    checker,
    getTime,
    createMember,
    createCrew,
    createEntry,
    createStaleDeviceEntry,
    createLateUpload,
    listEntries,
  };
}

module.exports = { createHoursScenario, openHours };
