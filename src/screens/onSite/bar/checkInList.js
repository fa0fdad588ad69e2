// Derives what the Bar view shows from a CheckInList, so that it also works offline.
import { MINUTE_MS } from '../../../utils/duration';

/** How long before its start a shift counts towards the bar's headcount. */
const HANDOVER_MS = 30 * MINUTE_MS;
const STATUS_ORDER = ['present', 'coming', 'no_show', 'clocked_out'];

const hasEnded = (shift, now) => Date.parse(shift.ends_at) <= now;
const hasStarted = (shift, now) => Date.parse(shift.starts_at) <= now;
const sumField = (shifts, name) => shifts.reduce((sum, shift) => sum + shift[name], 0);

/** Returns the shifts that run or are about to, or else the next ones. `shifts` is in start order. */
function listCurrentShifts(shifts, now) {
  const remaining = shifts.filter((shift) => !hasEnded(shift, now));
  if (remaining.length === 0) return [];
  const latestStart = Math.max(now + HANDOVER_MS, Date.parse(remaining[0].starts_at));
  return remaining.filter((shift) => hasStarted(shift, latestStart));
}

/** Returns the show that people are arriving for, or null for the whole day. */
export function findCurrentShowId(shifts, now) {
  return listCurrentShifts(shifts, now).at(-1)?.show_id ?? null;
}

/** A show has the shifts attached to it, and the unattached ones that run when it starts. */
export function listShowShifts(shifts, show) {
  if (!show) return shifts;
  const startsAt = Date.parse(show.starts_at);
  return shifts.filter((shift) =>
    shift.show_id
      ? shift.show_id === show.id
      : hasStarted(shift, startsAt) && !hasEnded(shift, startsAt),
  );
}

/** A walk-in has a row only while present. */
function endPresence(crew, isAffected, changes) {
  return crew
    .filter((member) => member.assignment_id || !isAffected(member))
    .map((member) =>
      isAffected(member)
        ? { ...member, check_in_id: undefined, arrived_at: undefined, isPending: false, ...changes }
        : member,
    );
}

function applyRecord(crew, { payload, details, answer }, postId) {
  const isPresent = (member) => member.user_id === payload.user_id && member.status === 'present';
  if (payload.kind === 'check_in_undo') {
    return endPresence(crew, (member) => isPresent(member) && member.check_in_id === payload.id, {
      status: 'coming',
    });
  }
  if (payload.kind === 'clock') {
    const changes = { status: 'clocked_out', left_at: payload.clock_out, isPending: !answer };
    return payload.clock_out ? endPresence(crew, isPresent, changes) : crew;
  }

  const arrival = { current_post_id: payload.post_id, arrived_at: payload.clock_in };
  const others = endPresence(crew, isPresent, { ...arrival, status: 'coming' });
  if (payload.post_id !== postId) return others;
  const rows = others.filter((member) => member.user_id === payload.user_id);
  const row = rows.find((member) => member.shift_id === payload.shift_id) ?? rows.at(-1);
  const walkIn = {
    user_id: payload.user_id,
    display_name: details.personName,
    company_id: details.companyId,
  };
  return [
    ...others.filter((member) => member !== row),
    {
      ...(row ?? walkIn),
      ...arrival,
      status: 'present',
      check_in_id: payload.id,
      isPending: !answer,
    },
  ];
}

/** Lays this device's unsettled outbox records over the crew of a post. */
export function applyClockRecords(crew, records, postId) {
  return records.reduce((current, record) => applyRecord(current, record, postId), crew);
}

/**
 * Returns the people of `shifts` and the walk-ins as `{coming, present, no_show, clocked_out}`, each
 * person once. Somebody who never came to a shift that has ended counts as a no-show.
 */
export function groupCrew(crew, shifts, now) {
  const shiftById = new Map(shifts.map((shift) => [shift.id, shift]));
  const groups = Object.fromEntries(STATUS_ORDER.map((status) => [status, []]));
  const getGroupName = ({ status, shift_id: shiftId }) =>
    status === 'coming' && hasEnded(shiftById.get(shiftId), now) ? 'no_show' : status;
  for (const member of crew) {
    if (!member.shift_id || shiftById.has(member.shift_id))
      groups[getGroupName(member)].push(member);
  }

  const listedUserIds = new Set();
  const isFirstRow = ({ user_id: userId }) =>
    !listedUserIds.has(userId) && listedUserIds.add(userId);
  for (const status of STATUS_ORDER) groups[status] = groups[status].filter(isFirstRow);
  groups.present.sort(
    (first, second) => Date.parse(second.arrived_at) - Date.parse(first.arrived_at),
  );
  return groups;
}

/** Returns the true totals of `shifts`, including people whom the viewer cannot see by name. */
export function countCrew({ list, shifts, groups, now }) {
  const unnamedCount = sumField(shifts, 'unnamed_present_count') + list.unnamed_walk_in_count;
  const presentCount = groups.present.length + unnamedCount;
  const runningShifts = shifts.filter((shift) => hasStarted(shift, now) && !hasEnded(shift, now));
  return {
    unnamedCount,
    presentCount,
    required: sumField(listCurrentShifts(shifts, now), 'required'),
    shortage: Math.max(0, sumField(runningShifts, 'required') - presentCount),
    assignedCount: sumField(shifts, 'assigned_count'),
    totalRequired: sumField(shifts, 'required'),
  };
}
