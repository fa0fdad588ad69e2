import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

// The button changes its action after a press, so a double press would undo the first.
const REPEAT_PRESS_GUARD_MS = 1200;

/** Returns whether `tapStore`, of useTapRecording, got its last record too recently for another. */
export function useIsPressGuarded(tapStore) {
  const lastRecord = useStore(tapStore, (state) => state.lastRecord);
  const [expiredRecord, setExpiredRecord] = useState(null);

  useEffect(() => {
    if (!lastRecord) return undefined;
    const timer = setTimeout(() => setExpiredRecord(lastRecord), REPEAT_PRESS_GUARD_MS);
    return () => clearTimeout(timer);
  }, [lastRecord]);

  return lastRecord !== null && lastRecord !== expiredRecord;
}
