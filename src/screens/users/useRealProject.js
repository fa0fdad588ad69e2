import { useProject } from '../../hooks/useProject';

/** Like useProject, but null in a practice project, which real people never join. */
export function useRealProject() {
  const openProject = useProject();
  return openProject?.project.is_practice ? null : openProject;
}
