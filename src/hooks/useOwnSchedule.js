import { useMemo } from 'react';
import { applyClockRecords } from '../utils/ownEntries';
import { useMyShifts } from './useMyShifts';
import { useProject } from './useProject';
import { useUnsettledRecords } from './useUnsettledRecords';
import { useUser } from './useUser';

/** Like useMyShifts, but `data` is `{shifts, entries}` with this device's unsent taps applied. */
export function useOwnSchedule() {
  const query = useMyShifts();
  const userId = useUser().id;
  const { projectId, timeZone } = useProject();
  const records = useUnsettledRecords(query.fetchedAt);

  const data = useMemo(() => {
    if (!query.data) return undefined;
    const ownRecords = records.filter(
      ({ payload }) =>
        payload.kind === 'clock' && payload.user_id === userId && payload.project_id === projectId,
    );
    return {
      shifts: query.data.shifts,
      entries: applyClockRecords(query.data, ownRecords, timeZone),
    };
  }, [query.data, records, userId, projectId, timeZone]);

  return { ...query, data };
}
