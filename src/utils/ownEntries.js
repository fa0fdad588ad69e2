// What an offline device can know about its user's time entries. The server's sync table decides.
import { countMinutes, HOUR_MS } from './duration';
import { getDay, getProjectDay } from './projectTime';

const MAX_EARLY_ARRIVAL_MS = 2 * HOUR_MS;
const OVERDUE_AFTER_SHIFT_MS = 2 * HOUR_MS;
const OVERLONG_MS = 16 * HOUR_MS;

export function isOpenEntry(entry) {
  return !entry.clock_out && entry.status !== 'rejected';
}

/** Returns the shift that a clock-in at `now` takes: the running one, else one within two hours. */
export function findClockInShift(shifts, now) {
  const remaining = shifts.filter((shift) => Date.parse(shift.ends_at) > now);
  const running = remaining.filter((shift) => Date.parse(shift.starts_at) <= now);
  return (
    running.at(-1) ??
    remaining.find((shift) => Date.parse(shift.starts_at) - now <= MAX_EARLY_ARRIVAL_MS)
  );
}

export function isOverlongEntry(entry, now) {
  return now - Date.parse(entry.clock_in) > OVERLONG_MS;
}

/** Returns whether an open entry has outlasted both the festival day and its shift. */
export function isOverdueEntry(entry, { shift, project, now }) {
  const hasShiftEnded = !shift || now > Date.parse(shift.ends_at) + OVERDUE_AFTER_SHIFT_MS;
  return hasShiftEnded && getProjectDay(now, project) > getProjectDay(entry.clock_in, project);
}

function closeEntry(entry, clockOut) {
  const workedMinutes = Math.max(0, countMinutes(entry.clock_in, clockOut));
  const status = entry.status === 'open' ? 'closed' : entry.status;
  return { ...entry, clock_out: clockOut, worked_minutes: workedMinutes, status };
}

function createEntry(payload, { shifts, timeZone }) {
  const shift =
    shifts.find(({ shift_id: shiftId }) => shiftId === payload.shift_id) ??
    findClockInShift(shifts, Date.parse(payload.clock_in));
  return {
    id: payload.id,
    project_id: payload.project_id,
    shift_id: shift?.shift_id,
    job_role_id: shift?.job_role_id,
    post_id: payload.post_id ?? shift?.post_id,
    day: shift?.day ?? getDay(payload.clock_in, timeZone),
    clock_in: payload.clock_in,
    status: 'open',
  };
}

/** Returns the entry that `payload` changes, as it is afterwards, or undefined. */
function getChangedEntry(payload, { known, open }, context) {
  if (!payload.clock_in) {
    const beganEarlier = open && Date.parse(open.clock_in) <= Date.parse(payload.clock_out);
    return beganEarlier ? closeEntry(open, payload.clock_out) : undefined;
  }
  if (known && !isOpenEntry(known)) return undefined;
  const entry = known
    ? { ...known, post_id: payload.post_id ?? known.post_id }
    : createEntry(payload, context);
  return payload.clock_out ? closeEntry(entry, payload.clock_out) : entry;
}

/**
 * Returns `entries` in time order with the person's outbox `records` applied. An entry with an
 * unsent change has the status `pending_sync`. `context` is `{shifts, timeZone}`.
 */
export function applyClockRecords(entries, records, context) {
  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  const pendingIds = new Set();

  for (const { payload, answer } of records) {
    const known = entryById.get(payload.id);
    const open = [...entryById.values()].find(isOpenEntry);
    const changed = getChangedEntry(payload, { known, open }, context);
    if (!changed) continue;
    if (open && open.id !== changed.id && !changed.clock_out) {
      // The person says that the open entry has ended; without ends_open_entry its end is unknown.
      if (payload.ends_open_entry) entryById.set(open.id, closeEntry(open, payload.clock_in));
      else entryById.delete(open.id);
    }
    entryById.set(changed.id, changed);
    if (!answer) pendingIds.add(changed.id);
  }

  return [...entryById.values()]
    .map((entry) => (pendingIds.has(entry.id) ? { ...entry, status: 'pending_sync' } : entry))
    .sort((first, second) => Date.parse(first.clock_in) - Date.parse(second.clock_in));
}
