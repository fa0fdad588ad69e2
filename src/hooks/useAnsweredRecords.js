import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useFocusedStore } from './useFocusedStore';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

/** Returns the signed-in user's recently answered records, refused ones included, oldest first. */
export function useAnsweredRecords() {
  const userId = useUser().id;
  const records = useFocusedStore(useRuntime().outbox.store, (state) => state.answeredRecords);
  return useMemo(() => records.filter((record) => record.ownerId === userId), [records, userId]);
}

/** Returns the server's ClockRecordResult for a result of recordClockEvent, once there is one. */
export function useRecordAnswer(record) {
  return useStore(
    useRuntime().outbox.store,
    (state) =>
      record && state.answeredRecords.find((item) => item.outboxKey === record.key)?.answer,
  );
}
