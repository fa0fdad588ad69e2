import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useQuery } from '../../../hooks/useQuery';
import { SECTIONS } from './useHoursFilters';

const isPending = (query) => query.isPreviousData || (!query.data && !query.error);

/** Returns the screen's reads. `main` is the one that the list pages, and refreshes them all. */
export function useHoursQueries({ filters: { status }, scopeQuery, isReady }) {
  const options = { topics: ['hours'], isEnabled: isReady, keepsPreviousData: true };
  const entryQuery = { ...scopeQuery, status: status === 'corrected' ? status : undefined };
  const section = SECTIONS.includes(status) ? status : undefined;

  const summary = useQuery('/time-entries/summary', { query: entryQuery }, options);
  const lists = {
    entries: usePagedQuery('/time-entries', { query: { ...entryQuery, section } }, options),
    events: usePagedQuery('/clock-events', { query: scopeQuery }, options),
    unclocked: usePagedQuery(
      '/unclocked-assignments',
      { query: scopeQuery },
      { ...options, topics: ['hours', 'schedule'] },
    ),
  };
  const queries = [summary, ...Object.values(lists)];
  const main = lists[status] ?? lists.entries;

  return {
    ...lists,
    summary,
    entryQuery,
    hasPendingList: Object.values(lists).some(isPending),
    main: {
      ...main,
      // A failed side read must not pass for "nothing to check".
      error: main.error ?? queries.find((query) => query.error)?.error ?? null,
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    },
  };
}
