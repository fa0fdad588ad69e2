import { useEffect, useState } from 'react';
import { useRecordAnswer } from '../../hooks/useAnsweredRecords';
import { useServices } from '../../hooks/useRuntime';

/**
 * Returns the double clock-in to show, `{openClockIn, refusedRecord}`, or null. `refusedRecord` is
 * set when the server refused it, and absent when this device knew of the open entry.
 */
export function useDoubleClockIn(lastRecord, openEntry) {
  const { haptics } = useServices();
  const answer = useRecordAnswer(lastRecord);
  const [blockingEntryId, setBlockingEntryId] = useState(null);
  const [dismissedRecord, setDismissedRecord] = useState(null);

  let doubleClockIn = null;
  if (answer?.outcome === 'conflict' && dismissedRecord !== lastRecord) {
    doubleClockIn = { openClockIn: answer.open_entry_clock_in, refusedRecord: lastRecord };
  } else if (openEntry && openEntry.id === blockingEntryId) {
    doubleClockIn = { openClockIn: openEntry.clock_in };
  }

  const isShown = doubleClockIn !== null;
  useEffect(() => {
    if (isShown) haptics.signalWarning();
  }, [isShown, haptics]);

  return {
    doubleClockIn,
    showDoubleClockIn: () => setBlockingEntryId(openEntry.id),
    dismissDoubleClockIn() {
      setBlockingEntryId(null);
      if (answer) setDismissedRecord(lastRecord);
    },
  };
}
