import { useStore } from 'zustand';
import { usePendingRecords } from '../../hooks/usePendingRecords';
import { useRuntime } from '../../hooks/useRuntime';
import { isSyncFailing } from '../../services/clockSync';

/** Returns whether the user has unsent records after three failed retries. */
export function useIsSyncFailing() {
  const hasPendingRecords = usePendingRecords().length > 0;
  return useStore(useRuntime().clockSync.store, isSyncFailing) && hasPendingRecords;
}
