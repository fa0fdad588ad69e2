import { useState } from 'react';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFetchTime } from '../../../hooks/useFetchTime';
import { useProject } from '../../../hooks/useProject';
import { useQuery } from '../../../hooks/useQuery';

export const SECTIONS = ['exception', 'ready', 'working', 'approved', 'rejected'];

const NO_FILTERS = { day: null, companyId: null, status: null, search: '' };

/**
 * Returns `{filters, changeFilters, clearFilters, pendingDays, isReady, scopeQuery}`. The day starts
 * as the earliest with something to review. `filters.status` is a section, 'corrected', 'events' or
 * 'unclocked'. `pendingDays` is undefined until it has loaded. `scopeQuery` holds the parameters that
 * every list shares.
 */
export function useHoursFilters() {
  const { projectId } = useProject();
  const [mountedAt] = useState(Date.now);
  const [chosen, setChosen] = useState({ ...NO_FILTERS, day: undefined });
  const search = useDebouncedValue(chosen.search.trim());
  const daysQuery = useQuery(
    '/time-entries/pending-days',
    { query: { project_id: projectId } },
    { topics: ['hours'] },
  );
  const pendingDays = daysQuery.data?.days;
  const daysFetchedAt = useFetchTime(daysQuery, { isEnabled: chosen.day === undefined });
  const changeFilters = (changes) => setChosen((current) => ({ ...current, ...changes }));

  const day = chosen.day === undefined ? (pendingDays?.[0]?.day ?? null) : chosen.day;
  // The first fresh answer fixes the day, so that approving it does not switch to the next.
  if (daysFetchedAt >= mountedAt) changeFilters({ day });

  return {
    filters: { ...chosen, day },
    changeFilters,
    clearFilters: () => setChosen(NO_FILTERS),
    pendingDays,
    isReady: Boolean(daysQuery.data || daysQuery.error),
    scopeQuery: {
      project_id: projectId,
      day: day ?? undefined,
      company: chosen.companyId ?? undefined,
      search: search || undefined,
    },
  };
}
