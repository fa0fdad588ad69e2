import { useMemo } from 'react';
import { applyClockRecords, isOpenEntry } from '../utils/ownEntries';
import { useAnsweredRecords } from './useAnsweredRecords';
import { useFetchTime } from './useFetchTime';
import { useMyShifts } from './useMyShifts';
import { useProject } from './useProject';
import { useUnsettledRecords } from './useUnsettledRecords';
import { useUser } from './useUser';

/** Returns the entries that the server last reported: in `data`, or since then in a conflict. */
function listServerEntries(data, conflict) {
  const entries = [...(data?.entries ?? []), data?.open_entry].filter(Boolean);
  const { open_entry_id: id, open_entry_clock_in: clockIn } = conflict?.answer ?? {};
  if (!conflict || entries.some((entry) => entry.id === id)) return entries;
  const openEntry = { id, clock_in: clockIn, status: 'open' };
  return [...entries.filter((entry) => !isOpenEntry(entry)), openEntry];
}

/**
 * Returns `{query, shifts, entries, openEntry}` of the signed-in user in the open project, with the
 * taps of this device applied. `openEntry` may belong to another real project.
 */
export function useOwnEntries() {
  const { projectId, project, timeZone } = useProject();
  const userId = useUser().id;
  const query = useMyShifts();
  const { data } = query;
  const answeredRecords = useAnsweredRecords();
  const fetchedAt = useFetchTime(query, { isEnabled: answeredRecords.length > 0 }) ?? 0;
  const unsettledRecords = useUnsettledRecords(fetchedAt);

  const state = useMemo(() => {
    const isOwnRecord = ({ payload, details }) =>
      payload.user_id === userId &&
      payload.kind === 'clock' &&
      (payload.project_id === projectId || !(project.is_practice || details.isPractice));
    const conflict = answeredRecords
      .filter((record) => record.answeredAt > fetchedAt && record.answer.open_entry_id)
      .filter(isOwnRecord)
      .at(-1);
    const shifts = data?.shifts ?? [];
    const entries = applyClockRecords(
      listServerEntries(data, conflict),
      unsettledRecords.filter(isOwnRecord),
      { shifts, timeZone },
    );
    return {
      shifts,
      entries: entries.filter((entry) => entry.project_id === projectId),
      openEntry: entries.filter(isOpenEntry).at(-1),
    };
  }, [data, fetchedAt, unsettledRecords, answeredRecords, userId, projectId, project, timeZone]);

  return { query, ...state };
}
