import { useEffect } from 'react';
import { useProject } from '../../hooks/useProject';
import { useRuntime } from '../../hooks/useRuntime';
import { usePermission } from '../../hooks/useUser';
import { startLiveUpdates } from '../../services/liveUpdates';
import { liveStatusStore } from '../../stores/liveStatus';
import { MINUTE_MS } from '../../utils/duration';
import { useRollCallPrefetch } from './rollCall/useRollCall';

const STAFF_POLL_INTERVAL_MS = 10_000;
const CREW_POLL_INTERVAL_MS = MINUTE_MS;
const ROLL_CALL_PREFETCH_INTERVAL_MS = 3 * MINUTE_MS;

/** Runs the live connection of the open project, and keeps its roll call ready for use offline. */
export function OnSiteOverlay() {
  const runtime = useRuntime();
  const projectId = useProject()?.projectId;
  const isStaff = usePermission('schedule.view');
  const canViewPresence = usePermission('presence.view');

  useEffect(() => {
    if (!projectId) return undefined;
    return startLiveUpdates(runtime, {
      projectId,
      pollIntervalMs: isStaff ? STAFF_POLL_INTERVAL_MS : CREW_POLL_INTERVAL_MS,
      onStatusChange: (status) => liveStatusStore.setState({ status }),
    });
  }, [runtime, projectId, isStaff]);

  return projectId && canViewPresence ? <RollCallPrefetch /> : null;
}

function RollCallPrefetch() {
  useRollCallPrefetch(ROLL_CALL_PREFETCH_INTERVAL_MS);
  return null;
}
