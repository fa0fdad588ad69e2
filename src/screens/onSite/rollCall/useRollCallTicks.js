import { useMemo } from 'react';
import { usePreference } from '../../../hooks/usePreference';
import { useProject } from '../../../hooks/useProject';
import { HOUR_MS } from '../../../utils/duration';

// Ticks from yesterday's drill must not mark anybody safe today.
const TICK_LIFETIME_MS = 6 * HOUR_MS;

/** The people ticked off on this device. `startedAt` is undefined until the first tick. */
export function useRollCallTicks(now) {
  const [storedTicks, setTicks] = usePreference(`rollCallTicks:${useProject().projectId}`, null);
  const ticks = storedTicks && now - storedTicks.changedAt < TICK_LIFETIME_MS ? storedTicks : null;
  const safeIds = useMemo(() => new Set(ticks?.userIds), [ticks]);

  function toggleTick(userId) {
    const userIds = safeIds.has(userId)
      ? [...safeIds].filter((id) => id !== userId)
      : [...safeIds, userId];
    const changedAt = Date.now();
    setTicks({ startedAt: ticks?.startedAt ?? changedAt, changedAt, userIds });
  }

  return { safeIds, startedAt: ticks?.startedAt, toggleTick, clearTicks: () => setTicks(null) };
}
