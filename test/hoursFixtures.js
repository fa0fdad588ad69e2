import { createPage } from './fixtures';

/** Returns the instant of a wall time in July 2027 in the project's zone. */
export function getJulyInstant(dayOfMonth, time) {
  return new Date(`2027-07-${String(dayOfMonth).padStart(2, '0')}T${time}+02:00`).toISOString();
}

/** Returns an entry of the API, worked as planned on 8 July from 14:00 to 22:00. */
export function createHoursEntry(overrides) {
  return {
    id: 'ruben',
    project_id: 'project',
    user_id: 'user-ruben',
    display_name: 'Ruben Kok',
    company_id: 'tapline',
    job_role_id: 'bartender',
    post_id: 'harbour-bar',
    day: '2027-07-08',
    planned_start: getJulyInstant(8, '14:00'),
    planned_end: getJulyInstant(8, '22:00'),
    clock_in: getJulyInstant(8, '14:00'),
    clock_out: getJulyInstant(8, '22:00'),
    worked_minutes: 480,
    source: 'self',
    status: 'closed',
    section: 'ready',
    version: 1,
    flags: [],
    ...overrides,
  };
}

/** Returns the reads of the Hours tab. `readyCount` may exceed the loaded `entries`. */
export function createHoursRoutes(entries, readyCount) {
  const sections = Object.fromEntries(
    ['exception', 'ready', 'working', 'approved', 'rejected'].map((name) => {
      const loadedCount = entries.filter((entry) => entry.section === name).length;
      const entryCount = name === 'ready' ? (readyCount ?? loadedCount) : loadedCount;
      return [name, { entry_count: entryCount, worked_minutes: entryCount * 480 }];
    }),
  );
  const days = entries.length > 0 ? [{ day: '2027-07-08', pending_count: entries.length }] : [];
  const emptyPage = { ...createPage([]), total_count: 0 };
  return {
    'GET /time-entries': createPage(entries),
    'GET /time-entries/summary': { sections, snapshot: 'first' },
    'GET /time-entries/pending-days': { days },
    'GET /clock-events': emptyPage,
    'GET /unclocked-assignments': emptyPage,
  };
}
