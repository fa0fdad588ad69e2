import { useMemo } from 'react';
import { isPhotoRecord, isRefusedRecord } from '../utils/clockRecords';
import { useAnsweredRecords } from './useAnsweredRecords';
import { usePendingRecords } from './usePendingRecords';

/**
 * Returns, in creation order, the signed-in user's records that a server read made at `fetchedAt`
 * may lack: those still pending, and those accepted since. Laying them over the cached read shows
 * a tap at once and without flicker. After a lost response the read may already hold a pending one.
 */
export function useUnsettledRecords(fetchedAt = 0) {
  const pendingRecords = usePendingRecords();
  const answeredRecords = useAnsweredRecords();

  return useMemo(() => {
    const recentRecords = answeredRecords.filter((record) => record.answeredAt > fetchedAt);
    const answeredKeys = new Set(recentRecords.map((record) => record.outboxKey));
    return [
      ...recentRecords.filter((record) => !isRefusedRecord(record)),
      ...pendingRecords.filter((record) => !answeredKeys.has(record.key)),
    ].filter((record) => !isPhotoRecord(record));
  }, [pendingRecords, answeredRecords, fetchedAt]);
}
