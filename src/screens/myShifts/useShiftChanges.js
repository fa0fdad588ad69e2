import { useEffect } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { useProject } from '../../hooks/useProject';

// A shift's version also counts edits that do not concern its crew, such as the required count.
function getPlan({ day, starts_at: start, ends_at: end, job_role_id, post_id, note }) {
  return { day, start: Date.parse(start), end: Date.parse(end), job_role_id, post_id, note };
}

const indexPlans = (shifts) =>
  Object.fromEntries(shifts.map((shift) => [shift.shift_id, getPlan(shift)]));

/**
 * Compares `shifts` with what the user last saw on this device. `getChange(shift)` returns null,
 * `{type: 'new'}` or `{type: 'changed', previous}`; `removedPlans` lists coming shifts that are gone.
 */
export function useShiftChanges(shifts, now) {
  const [seenPlans, setSeenPlans] = usePreference(`seenShifts:${useProject().projectId}`, null);

  useEffect(() => {
    if (seenPlans === null) setSeenPlans(indexPlans(shifts));
  }, [seenPlans, setSeenPlans, shifts]);

  const isAssigned = ([shiftId]) => shifts.some((shift) => shift.shift_id === shiftId);
  const seenEntries = Object.entries(seenPlans ?? {});

  return {
    removedPlans: seenEntries
      .filter((entry) => !isAssigned(entry))
      .map(([, plan]) => plan)
      .filter((plan) => plan.end > now),

    getChange(shift) {
      if (seenPlans === null) return null;
      const previous = seenPlans[shift.shift_id];
      if (!previous) return { type: 'new' };
      const isSame = JSON.stringify(previous) === JSON.stringify(getPlan(shift));
      return isSame ? null : { type: 'changed', previous };
    },

    markSeen: (shift) => setSeenPlans({ ...seenPlans, ...indexPlans([shift]) }),
    dismissRemovals: () => setSeenPlans(Object.fromEntries(seenEntries.filter(isAssigned))),
  };
}
