import { useEffect } from 'react';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useProject, useProjectSelection } from '../../hooks/useProject';
import { useUser } from '../../hooks/useUser';

/** Skips the project picker for a kiosk account that has one project. */
export function KioskProjectSelector() {
  const { selectProject } = useProjectSelection();
  const isKioskAccount = useUser().app_role === 'kiosk';
  const isEnabled = useProject() === null && isKioskAccount;
  const { items } = usePagedQuery('/projects', {}, { isEnabled });
  const onlyProjectId = items.length === 1 ? items[0].id : null;

  useEffect(() => {
    if (onlyProjectId) selectProject(onlyProjectId);
  }, [onlyProjectId, selectProject]);

  return null;
}
