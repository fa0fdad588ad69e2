import { useEffect } from 'react';
import { useRuntime } from '../../hooks/useRuntime';

/** Rereads the user when the project changes, so that the app offers what their role now allows. */
export function UserRefresher() {
  const { cache, session } = useRuntime();
  useEffect(
    () =>
      cache.subscribeToInvalidation((topics) => {
        // Offline, the stored user stays in effect.
        if (topics?.includes('project')) session.refreshUser().catch(() => {});
      }),
    [cache, session],
  );
  return null;
}
