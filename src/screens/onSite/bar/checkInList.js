// Derives what the Bar view shows from a CheckInList, so that it also works offline.
import { MINUTE_MS } from '../../../utils/duration';
import { sumField } from '../sumField';

/** How long before its start a shift counts towards the bar's headcount. */
const HANDOVER_MS = 30 * MINUTE_MS;
/** A person with several shifts is listed in the first of these groups that applies. */
const GROUP_PRIORITY = ['present', 'coming', 'later', 'no_show', 'clocked_out'];

const hasEnded = (shift, now) => Date.parse(shift.ends_at) <= now;
const hasStarted = (shift, now) => Date.parse(shift.starts_at) <= now;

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

export const isExpectedGroup = (groupName) => groupName === 'coming' || groupName === 'later';

/** Whoever stays on after their shift has ended helps at the bar, whichever show is selected. */
function listPresenceShifts(list, shifts, now) {
  return list.shifts.filter((shift) => shifts.includes(shift) || hasEnded(shift, now));
}

/**
 * Returns the people of the selected `shifts` and the walk-ins, each once, under the keys of
 * GROUP_PRIORITY. Somebody who never came to a shift that has ended counts as a no-show.
 */
export function groupCrew({ list, crew, shifts, now }) {
  const presenceShifts = listPresenceShifts(list, shifts, now);
  const currentShifts = listCurrentShifts(shifts, now);

  function getGroupName({ status, shift_id: shiftId }) {
    if (!shiftId) return status;
    const shift = (status === 'present' ? presenceShifts : shifts).find(({ id }) => id === shiftId);
    if (!shift) return null;
    if (status !== 'coming' || currentShifts.includes(shift)) return status;
    return hasEnded(shift, now) ? 'no_show' : 'later';
  }

  const groups = Object.fromEntries(GROUP_PRIORITY.map((name) => [name, []]));
  for (const member of crew) groups[getGroupName(member)]?.push(member);

  const listedUserIds = new Set();
  const isFirstRow = ({ user_id: userId }) =>
    !listedUserIds.has(userId) && listedUserIds.add(userId);
  for (const name of GROUP_PRIORITY) groups[name] = groups[name].filter(isFirstRow);
  groups.present.sort(
    (first, second) => Date.parse(second.arrived_at) - Date.parse(first.arrived_at),
  );
  return groups;
}

/** Returns the true totals of `shifts`, including people whom the viewer cannot see by name. */
export function countCrew({ list, shifts, groups, now }) {
  const unnamedCount =
    sumField(listPresenceShifts(list, shifts, now), 'unnamed_present_count') +
    list.unnamed_walk_in_count;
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
