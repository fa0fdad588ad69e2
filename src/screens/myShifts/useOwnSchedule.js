import { useOwnEntries } from '../../hooks/useOwnEntries';

/** Returns useOwnEntries as one query, whose `data` is `{shifts, entries}`. */
export function useOwnSchedule() {
  const { query, shifts, entries } = useOwnEntries();
  return { ...query, data: query.data && { shifts, entries } };
}
