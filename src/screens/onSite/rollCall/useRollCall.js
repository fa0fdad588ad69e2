import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useCachedRead } from '../../../hooks/useCachedRead';
import { useFetchTime } from '../../../hooks/useFetchTime';
import { useProject } from '../../../hooks/useProject';
import { useRepeatedCall } from '../../../hooks/useRepeatedCall';
import { useRuntime } from '../../../hooks/useRuntime';
import { useUnsettledRecords } from '../../../hooks/useUnsettledRecords';
import { listPeople } from './rollCallRows';

// The whole list is too large to refetch on every clock-in, so it follows no live topic.
const REFETCH_INTERVAL_MS = 15_000;

function useRollCallLoader() {
  const { api } = useRuntime();
  const { projectId } = useProject();
  const load = useCallback(async () => {
    const rollCall = await api.get('/roll-call', { query: { project_id: projectId } });
    // Pairs instead of objects fit half as many people again into the offline cache.
    const toPair = (user) => [user.user_id, user.display_name];
    return {
      ...rollCall,
      groups: rollCall.groups.map((group) => ({ ...group, users: group.users.map(toPair) })),
    };
  }, [api, projectId]);
  return { requestKey: `rollCall:${projectId}`, load };
}

/** Keeps the roll call in the cache, because an evacuation may begin without a network. */
export function useRollCallPrefetch(intervalMs) {
  const { cache } = useRuntime();
  const { requestKey, load } = useRollCallLoader();
  // Disabled, so that it does not refetch after every write as a visible read does.
  const { key, refetch } = useCachedRead(requestKey, load, { isEnabled: false });
  useEffect(() => {
    refetch();
    return cache.retainEntry(key);
  }, [cache, key, refetch]);
  useRepeatedCall(refetch, intervalMs);
}

/** Returns the `query`, the `people` including this device's unsent taps, and `unnamedCount`. */
export function useRollCall() {
  const { projectId } = useProject();
  const { requestKey, load } = useRollCallLoader();
  const query = useCachedRead(requestKey, load);
  const records = useUnsettledRecords(useFetchTime(query));
  const { data } = query;
  useRepeatedCall(query.refetch, REFETCH_INTERVAL_MS, useIsFocused());

  const people = useMemo(
    () =>
      listPeople(
        data?.groups ?? [],
        records.filter(({ payload }) => payload.project_id === projectId),
      ),
    [data, records, projectId],
  );
  const unnamedCount = data?.groups.reduce(
    (count, { users }) => count - users.length,
    data.total_count,
  );
  return { query, people, unnamedCount };
}
