import { useCallback } from 'react';
import { useProject } from './useProject';
import { useRuntime } from './useRuntime';
import { useUser } from './useUser';

/**
 * Returns `recordClockEvent(payloadFields, {personName})`, which stores one record in the outbox,
 * starts a sync and resolves to the record. It rejects when the device's storage is full; the
 * caller must then not confirm the tap.
 *
 * `payloadFields` are fields of the API's ClockRecord. The defaults are a new `id`, kind `clock`,
 * the open project, the signed-in user, source `self`, and the current time as `updated_at`.
 */
export function useRecordClockEvent() {
  const { outbox, clockSync, services } = useRuntime();
  const user = useUser();
  const { project } = useProject();

  return useCallback(
    async (payloadFields, { personName = user.display_name, ...details } = {}) => {
      const givenFields = Object.entries(payloadFields).filter(([, value]) => value != null);
      const record = await outbox.enqueueRecord({
        ownerId: user.id,
        details: {
          ...details,
          personName,
          projectName: project.name,
          timeZone: project.time_zone,
          isPractice: project.is_practice,
        },
        payload: {
          id: services.createId(),
          kind: 'clock',
          project_id: project.id,
          user_id: user.id,
          source: 'self',
          updated_at: new Date().toISOString(),
          ...Object.fromEntries(givenFields),
        },
      });
      clockSync.sendRecords();
      return record;
    },
    [outbox, clockSync, services, user, project],
  );
}
