import { useRef, useState } from 'react';
import { useAnsweredRecords } from '../../hooks/useAnsweredRecords';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { useProject } from '../../hooks/useProject';
import { useRecordClockEvent } from '../../hooks/useRecordClockEvent';
import { useServices } from '../../hooks/useRuntime';
import { useUnsettledRecords } from '../../hooks/useUnsettledRecords';
import {
  createTapFields,
  findRepeatedTap,
  getClockState,
  getLikelyAction,
} from '../../utils/kioskClocking';

/**
 * Clocks the people of a useRoster result. `result` is what the screen shows next, or null:
 * `{key, type, person, action, time, earlierClockIn, record, isScan}`, where `type` is 'recorded',
 * 'repeated', 'notSaved' or 'unknownBadge'.
 */
export function useKioskClock(roster) {
  const { haptics } = useServices();
  const { projectId } = useProject();
  const recordClockEvent = useRecordClockEvent();
  const unsettledRecords = useUnsettledRecords(roster.clockStates?.fetchedAt);
  const answeredRecords = useAnsweredRecords();
  const pendingRecords = usePendingRecords();
  const savingUserIdsRef = useRef(new Set());
  const [result, setResult] = useState(null);

  const isOfProject = ({ payload }) => payload.project_id === projectId;

  function getPersonState({ user_id: userId }) {
    const serverClockIn = roster.clockStates?.clockInByUserId.get(userId);
    return getClockState(userId, serverClockIn, unsettledRecords.filter(isOfProject));
  }

  function showResult(fields) {
    if (fields.type === 'recorded') haptics.signalSuccess();
    else haptics.signalWarning();
    setResult((previous) => ({ ...fields, key: (previous?.key ?? 0) + 1 }));
  }

  async function clockPerson(person, action, { isScan, replacedRecord } = {}) {
    const savingUserIds = savingUserIdsRef.current;
    if (savingUserIds.has(person.user_id)) return;
    savingUserIds.add(person.user_id);

    const state = getPersonState(person);
    const fields = createTapFields(action, person.user_id, state, Date.now());
    const replacement = replacedRecord && { id: replacedRecord.payload.id, ends_open_entry: true };
    const tap = { person, action, time: fields.updated_at, isScan };
    try {
      const details = { personName: person.display_name, companyId: person.company_id };
      const record = await recordClockEvent({ ...fields, ...replacement }, details);
      const earlierClockIn = replacedRecord ? null : state.clockIn;
      showResult({ ...tap, type: 'recorded', record, earlierClockIn });
    } catch {
      showResult({ ...tap, type: 'notSaved' });
    } finally {
      savingUserIds.delete(person.user_id);
    }
  }

  function scanBadge(badgeCode) {
    const person = roster.data?.personByBadgeCode.get(badgeCode.trim());
    if (!person) {
      // The person may have been added since the last download.
      roster.refetchUnlessRecent();
      showResult({ type: 'unknownBadge' });
      return;
    }
    const now = Date.now();
    const state = getPersonState(person);
    const records = [...answeredRecords, ...pendingRecords].filter(isOfProject);
    const repeatedTap = findRepeatedTap(person.user_id, state, records, now);
    if (repeatedTap) showResult({ ...repeatedTap, type: 'repeated', person, isScan: true });
    else clockPerson(person, getLikelyAction(state, now), { isScan: true });
  }

  return { result, getPersonState, clockPerson, scanBadge, clearResult: () => setResult(null) };
}
