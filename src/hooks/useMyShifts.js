import { useProject } from './useProject';
import { useQuery } from './useQuery';

/** Returns the useQuery result of GET /me/shifts for the open project, without unsent taps. */
export function useMyShifts() {
  const { projectId } = useProject();
  return useQuery(
    '/me/shifts',
    { query: { project_id: projectId } },
    { topics: ['schedule', 'hours'] },
  );
}
