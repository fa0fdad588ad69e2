import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useProject } from '../../hooks/useProject';

/** Pages the handovers that await the user's approval. */
export function useHandovers() {
  const params = { query: { project_id: useProject().projectId } };
  return usePagedQuery('/handovers', params, { topics: ['schedule'] });
}
