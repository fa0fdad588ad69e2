import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useProject } from './useProject';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

const POLL_INTERVAL_MS = 10_000;
// Two earlier expiries: for a screen that needs the roster now, and for a network return or a write.
const REQUESTED_AGE_PER_PAGE_MS = 1000;
const INVALIDATED_AGE_PER_PAGE_MS = 10_000;

/**
 * Returns the people whom the user may clock, as a query for QueryState that also works offline:
 * `{data, error, fetchedAt, refetch, clockStates}`. Search it with `searchRoster(data, text, limit)`;
 * `data.shiftById` resolves a person's `shift_ids`. `clockStates` is null until loaded, and then
 * `{clockInByUserId, fetchedAt}`, without this device's unsent taps.
 */
export function useRoster() {
  const { roster, cache } = useRuntime();
  const { projectId } = useProject();
  const scope = `${useUser().id}:${projectId}`;
  const state = useStore(roster.store, (current) => (current.scope === scope ? current : null));

  useEffect(() => {
    roster.selectRoster(scope, projectId);
    roster.refreshRoster(REQUESTED_AGE_PER_PAGE_MS);
    const timer = setInterval(() => roster.refreshRoster(), POLL_INTERVAL_MS);
    const unsubscribe = cache.subscribeToInvalidation((topics) => {
      if (!topics) roster.refreshRoster(INVALIDATED_AGE_PER_PAGE_MS);
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [roster, cache, scope, projectId]);

  return {
    data: state?.directory ?? undefined,
    error: state?.errorByPart.directory ?? null,
    fetchedAt: state?.directory?.fetchedAt,
    clockStates: state?.clockStates ?? null,
    refetch: () => roster.refreshRoster(0),
    refetchUnlessRecent: () => roster.refreshRoster(REQUESTED_AGE_PER_PAGE_MS),
  };
}
