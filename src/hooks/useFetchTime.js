import { useFocusedStore } from './useFocusedStore';
import { useRuntime } from './useRuntime';

/**
 * Returns when the data of `query` was requested, in epoch milliseconds; undefined without data or
 * unless `isEnabled`. It changes on every refetch, so it is kept out of the query, whose reader then
 * renders only when the data differs.
 */
export function useFetchTime(query, { isEnabled = true } = {}) {
  return useFocusedStore(useRuntime().cache.store, (entries) =>
    // The result of useRoster is not in the read cache, and has its own time.
    isEnabled ? (entries[query.key] ?? query).fetchedAt : undefined,
  );
}
