import { useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useRecordClockEvent } from '../../hooks/useRecordClockEvent';
import { useServices } from '../../hooks/useRuntime';

const INITIAL_TAP_STATE = { lastRecord: null, isStorageFull: false, blockingEntryId: null };

/**
 * Returns `saveRecord`, which is recordClockEvent with haptics and resolves to null when nothing was
 * stored, and `tapStore`, which holds the outcome of the last tap. `blockingEntryId` is the open
 * entry because of which this device refused a clock-in.
 */
export function useTapRecording() {
  const recordClockEvent = useRecordClockEvent();
  const { haptics } = useServices();
  // The new record already renders the screen. As React state, the outcome would render it again.
  const [tapStore] = useState(() => createStore(() => INITIAL_TAP_STATE));
  const isSavingRef = useRef(false);

  async function saveRecord(payloadFields, details) {
    if (isSavingRef.current) return null;
    isSavingRef.current = true;
    // Await the write: a confirmed tap must survive process termination.
    const record = await recordClockEvent(payloadFields, details).catch(() => null);
    isSavingRef.current = false;
    tapStore.setState({ lastRecord: record, isStorageFull: record === null });
    if (record) haptics.signalSuccess();
    else haptics.signalWarning();
    return record;
  }

  return { saveRecord, tapStore };
}
