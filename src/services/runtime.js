import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createOutbox } from '../stores/outbox';
import { createPreferences } from '../stores/preferences';
import { createReadCache } from '../stores/readCache';
import { createSession } from './session';

/** Builds the app's stores and long-lived services on top of the device's `services`. */
export function createRuntime(services) {
  const { storage, createId } = services;
  const session = createSession(services);
  const preferences = createPreferences(storage);
  const cache = createReadCache(storage);
  const outbox = createOutbox({ storage, createId, freeStorage: cache.evictStoredEntries });
  const networkStore = createStore(() => ({ isOnline: true }));

  function refreshFromServer() {
    if (!session.store.getState().user) return;
    cache.invalidateReads();
    // Offline, the stored user stays in effect.
    session.refreshUser().catch(() => {});
  }

  return {
    services,
    session,
    api: session.api,
    preferences,
    cache,
    outbox,
    networkStore,

    async restoreState() {
      await Promise.all([
        preferences.restorePreferences(),
        cache.restoreIndex(),
        outbox.restoreRecords(),
        session.restoreSession(),
      ]);
      refreshFromServer();
    },

    /** Returns the function that stops it. */
    startBackgroundWork() {
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') refreshFromServer();
      });
      const stopFunctions = [
        () => appStateSubscription.remove(),
        services.network.subscribe((isOnline) => networkStore.setState({ isOnline })),
        networkStore.subscribe(({ isOnline }, previous) => {
          if (isOnline && !previous.isOnline) refreshFromServer();
        }),
        session.store.subscribe(({ user }, previous) => {
          if (previous.user && previous.user.id !== user?.id) cache.clearEntries();
        }),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
