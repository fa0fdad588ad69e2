import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useProject } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { usePermission } from '../../hooks/useUser';

function useReadArguments() {
  const params = { query: { project_id: useProject().projectId } };
  return [params, { topics: ['schedule'], isEnabled: usePermission('shifts.claim') }];
}

export function useOpenShifts() {
  return usePagedQuery('/open-shifts', ...useReadArguments());
}

/** Returns a Map from assignment id to the status of the user's offer, or undefined until it loads. */
export function useOwnOfferStatuses() {
  const { data } = useQuery('/me/shift-offers', ...useReadArguments());
  return data && new Map(data.items.map((offer) => [offer.assignment_id, offer.status]));
}

/** Returns 'requested', 'eligible' or 'ineligible' for an OpenShift of the API. */
export function getEligibility(openShift) {
  if (openShift.handover_id) return 'requested';
  return openShift.obstacles.length === 0 ? 'eligible' : 'ineligible';
}
