import { useNow } from '../../hooks/useNow';
import { useOwnEntries } from '../../hooks/useOwnEntries';
import { usePreference } from '../../hooks/usePreference';
import { useProject } from '../../hooks/useProject';
import { countMinutes, HOUR_MS } from '../../utils/duration';
import { findClockInShift, isOverdueEntry, isOverlongEntry } from '../../utils/ownEntries';

const MAX_BREAK_MS = 3 * HOUR_MS;

/** Returns the minutes of `entry`, plus those that its shift had before a break. */
function countWorkedMinutes(entry, entries, now) {
  const earlierEntries = entries.filter(
    ({ id, shift_id: shiftId, status }) =>
      id !== entry.id && shiftId && shiftId === entry.shift_id && status !== 'rejected',
  );
  return earlierEntries.reduce(
    (total, earlier) => total + (earlier.worked_minutes ?? 0),
    Math.max(0, countMinutes(entry.clock_in, now)),
  );
}

/**
 * Returns what the Clock screen shows. `shift` is the shift of the open entry or the break, or else
 * the next one; `isPlanned` tells whether the time counts towards it. `breakEntry` is the entry
 * that a running break ended.
 */
export function useClockState() {
  const { project, projectId } = useProject();
  const { query, shifts, entries, openEntry } = useOwnEntries();
  const [breakEntryId, setBreakEntryId] = usePreference(`breakEntryId:${projectId}`, null);
  const now = useNow();

  const lastEntry = entries.at(-1);
  const isOnBreak =
    !openEntry &&
    lastEntry?.id === breakEntryId &&
    now - Date.parse(lastEntry.clock_out) < MAX_BREAK_MS;
  const breakEntry = isOnBreak ? lastEntry : undefined;
  const activeEntry = openEntry ?? breakEntry;
  const plannedShift = activeEntry
    ? shifts.find(({ shift_id: shiftId }) => shiftId === activeEntry.shift_id)
    : findClockInShift(shifts, now);
  const nextShift = shifts.find(({ starts_at: startsAt }) => Date.parse(startsAt) > now);
  const isOverlong = Boolean(openEntry) && isOverlongEntry(openEntry, now);
  const isOverdue =
    Boolean(openEntry) && isOverdueEntry(openEntry, { shift: plannedShift, project, now });

  return {
    query,
    now,
    openEntry,
    breakEntry,
    setBreakEntryId,
    shift: plannedShift ?? (activeEntry ? undefined : nextShift),
    isPlanned: Boolean(plannedShift),
    postId: (activeEntry ?? plannedShift)?.post_id,
    isInOtherProject: Boolean(openEntry?.project_id) && openEntry.project_id !== projectId,
    workedMinutes: openEntry && countWorkedMinutes(openEntry, entries, now),
    isOverlong,
    isOverdue,
    hasMissedClockOut: isOverlong && isOverdue,
  };
}
