import { useCallback } from 'react';
import { useCachedRead } from './useCachedRead';
import { useRuntime } from './useRuntime';

/**
 * Reads a GET route through the cache, and returns `{data, error, isPreviousData, refetch}`.
 * useFetchTime gives the age of the data.
 *
 * @param params `{path, query}`.
 * @param options `topics`: the live topics that change this data. `isEnabled`. `keepsPreviousData`:
 *   while new params load, show the last result, as a search field needs.
 */
export function useQuery(pathTemplate, params = {}, options = {}) {
  const { api } = useRuntime();
  const paramsJson = JSON.stringify(params);
  const load = useCallback(
    () => api.get(pathTemplate, JSON.parse(paramsJson)),
    [api, pathTemplate, paramsJson],
  );
  return useCachedRead(pathTemplate + paramsJson, load, options);
}
