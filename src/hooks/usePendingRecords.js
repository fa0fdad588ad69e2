import { useMemo } from 'react';
import { useFocusedStore } from './useFocusedStore';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

/** Returns the signed-in user's outbox records, in creation order. */
export function usePendingRecords() {
  const userId = useUser().id;
  const records = useFocusedStore(useRuntime().outbox.store, (state) => state.records);
  return useMemo(() => records.filter((record) => record.ownerId === userId), [records, userId]);
}
