import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { joinDetails } from '../../utils/joinDetails';

/** Returns a function that gives "Bartender · Harbour Bar" for a shift or a time entry. */
export function useDescribeWork() {
  const { jobRoleById, postById } = useProject();
  return ({ job_role_id: roleId, post_id: postId }) =>
    joinDetails(
      jobRoleById.get(roleId)?.name ?? t('myShifts.unplanned'),
      postById.get(postId)?.name,
    );
}
