import { USER_KEY } from './session';

/** Keeps this browser tab's session and outbox equal to those of the other tabs. */
export function followOtherTabs({ services, session, outbox }) {
  return services.appShell.subscribeToOtherTabs((changedKeys) => {
    if (changedKeys.includes(USER_KEY)) session.restoreSession();
    if (changedKeys.some((key) => key.startsWith('outbox'))) outbox.refreshRecords();
  });
}
