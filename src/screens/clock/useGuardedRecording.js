import { useEffect, useRef, useState } from 'react';
import { useRecordClockEvent } from '../../hooks/useRecordClockEvent';
import { useServices } from '../../hooks/useRuntime';

// The button changes its action after a press, so a double press would undo the first.
const REPEAT_PRESS_GUARD_MS = 1200;

/**
 * Returns `saveRecord`, which is recordClockEvent with haptics and a guard against repeated
 * presses. It resolves to null when nothing was stored; `isStorageFull` then tells why.
 */
export function useGuardedRecording() {
  const recordClockEvent = useRecordClockEvent();
  const { haptics } = useServices();
  const [lastRecord, setLastRecord] = useState(null);
  const [isGuarded, setIsGuarded] = useState(false);
  const [isStorageFull, setIsStorageFull] = useState(false);
  const isSavingRef = useRef(false);

  useEffect(() => {
    if (!isGuarded) return undefined;
    const timer = setTimeout(() => setIsGuarded(false), REPEAT_PRESS_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isGuarded, lastRecord]);

  async function saveRecord(payloadFields, details) {
    if (isSavingRef.current) return null;
    isSavingRef.current = true;
    // Await the write: a confirmed tap must survive process termination.
    const record = await recordClockEvent(payloadFields, details).catch(() => null);
    isSavingRef.current = false;
    setIsStorageFull(record === null);
    setIsGuarded(record !== null);
    setLastRecord(record);
    if (record) haptics.signalSuccess();
    else haptics.signalWarning();
    return record;
  }

  return {
    saveRecord,
    lastRecord,
    isGuarded,
    isStorageFull,
    dismissStorageFull: () => setIsStorageFull(false),
  };
}
