import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { createOutbox } from '../stores/outbox';
import { createPreferences } from '../stores/preferences';
import { createReadCache } from '../stores/readCache';
import { createClockSync } from './clockSync';
import { createPhotoUpload } from './photoUpload';
import { createReminders } from './reminders';
import { createRoster } from './roster';
import { createSession } from './session';

/** Builds the app's stores and long-lived services on top of the device's `services`. */
export function createRuntime(services) {
  const { storage, createId, files, photos } = services;
  const session = createSession(services);
  const preferences = createPreferences(storage);
  const cache = createReadCache(storage);
  const roster = createRoster({ api: session.api, storage, createId });
  const reminders = createReminders(services);
  const outbox = createOutbox({ storage, createId, freeStorage });
  const networkStore = createStore(() => ({ isOnline: true }));
  const clockSync = createClockSync({
    session,
    outbox,
    cache,
    preferences,
    networkStore,
    createId,
  });
  const photoUpload = createPhotoUpload({ session, outbox, clockSync, photos });
  let isRestored = false;

  function freeStorage() {
    return Promise.allSettled([cache.evictStoredEntries(), roster.evictStoredRoster()]);
  }

  function sendOutbox() {
    clockSync.sendRecords();
    photoUpload.uploadPhotos();
  }

  function refreshFromServer() {
    if (!session.store.getState().user) return;
    cache.invalidateReads();
    // Offline, the stored user stays in effect.
    session.refreshUser().catch(() => {});
    sendOutbox();
  }

  function handleForeground() {
    // Another browser tab may have clocked meanwhile. After a failure the next sync rereads.
    outbox.refreshRecords().catch(() => {});
    refreshFromServer();
  }

  function handleUserChange(user, previousUser) {
    if (previousUser) {
      cache.clearEntries();
      roster.clearRoster();
      reminders.clearReminders();
      // After a failure the files stay in the cache directory until the next sign-out.
      files.deleteDownloads().catch(() => {});
    }
    clockSync.resetState();
    if (user && isRestored) sendOutbox();
  }

  return {
    services,
    session,
    api: session.api,
    preferences,
    cache,
    outbox,
    clockSync,
    photoUpload,
    roster,
    reminders,
    networkStore,

    async restoreState() {
      await Promise.all([
        preferences.restorePreferences(),
        cache.restoreIndex(),
        outbox.refreshRecords(),
        session.restoreSession(),
      ]);
      isRestored = true;
      refreshFromServer();
    },

    /** Returns the function that stops it. */
    startBackgroundWork() {
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') handleForeground();
      });
      const stopFunctions = [
        () => appStateSubscription.remove(),
        services.network.subscribe((isOnline) => networkStore.setState({ isOnline })),
        networkStore.subscribe(({ isOnline }, previous) => {
          if (isOnline && !previous.isOnline) refreshFromServer();
        }),
        session.store.subscribe(({ user }, previous) => {
          if (user?.id !== previous.user?.id) handleUserChange(user, previous.user);
        }),
        clockSync.startTimer(),
        photoUpload.startTimer(),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },
  };
}
