import { useOwnEntries } from '../../hooks/useOwnEntries';
import { useProject } from '../../hooks/useProject';

/** Returns a query whose `data` is the open project's `{shifts, entries}`, with unsent taps applied. */
export function useOwnSchedule() {
  const { projectId } = useProject();
  const { query, shifts, entries } = useOwnEntries();
  const projectEntries = entries.filter((entry) => entry.project_id === projectId);
  return { ...query, data: query.data && { shifts, entries: projectEntries } };
}
