import { usePreference } from '../../hooks/usePreference';
import { useProject, useProjectSelection } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { useMutation } from '../../hooks/useMutation';

// Doing a step's task changes one of these.
const TOPICS = ['project', 'schedule', 'presence', 'hours'];

export function usePracticeTourQuery({ isEnabled } = {}) {
  return useQuery('/practice', {}, { isEnabled, topics: TOPICS });
}

/** Returns `enterProject(practiceProjectId)`, and `leaveProject()` to go back to the real one. */
export function usePracticeNavigation() {
  const openProject = useProject()?.project;
  const { selectProject } = useProjectSelection();
  const [realProjectId, setRealProjectId] = usePreference('projectIdBeforeTour', null);
  return {
    enterProject(projectId) {
      if (!openProject?.is_practice) setRealProjectId(openProject?.id ?? null);
      selectProject(projectId);
    },
    leaveProject: () => selectProject(realProjectId),
  };
}

/** `mutate(stepName, isSkipped)` skips a step or takes it up again. */
export function useSkipStep() {
  return useMutation((api, step, isSkipped) =>
    api.post('/practice/progress', { body: { step, is_skipped: isSkipped } }),
  );
}

/** Returns whether the user has closed the card that ends the tour, and its setter. */
export function useHasClosedTour() {
  return usePreference('hasClosedTour', false);
}

/** Returns the key of a step's text. The clocking step has one for each method. */
export function getStepKey(step, clockMethod) {
  return step.name === 'clock_in' ? `clock_${clockMethod}` : step.name;
}
