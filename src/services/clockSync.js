import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import { limits } from '../constants/limits';
import { MINUTE_MS } from '../utils/duration';

const DEVICE_ID_KEY = 'deviceId';
const REQUEST_TIMEOUT_MS = MINUTE_MS;
const RETRY_DELAYS_MS = [2_000, 4_000, 8_000, 15_000, 30_000, MINUTE_MS];
const RETRY_JITTER = 0.25;
const RETRY_COUNT_BEFORE_BANNER = 3;
const HEARTBEAT_INTERVAL_MS = MINUTE_MS;
const IDLE_INTERVAL_MS = 5 * MINUTE_MS;
const HEARTBEAT_ROLES = ['kiosk', 'lead'];
const INITIAL_STATE = { isSyncing: false, failureCount: 0, error: null, lastSyncAt: null };

/** Returns whether the first attempt and three retries have failed. */
export function isSyncFailing({ failureCount }) {
  return failureCount > RETRY_COUNT_BEFORE_BANNER;
}

/**
 * Sends the signed-in user's outbox records in creation order. `store` has
 * `{isSyncing, failureCount, error, lastSyncAt}`.
 */
export function createClockSync({ session, outbox, cache, preferences, networkStore, createId }) {
  const store = createStore(() => INITIAL_STATE);
  let runningSync = null;
  let isRepeatRequested = false;
  let isStarted = false;
  let timer = null;

  const getUser = () => session.store.getState().user;
  const isOnline = () => networkStore.getState().isOnline;
  const sendsHeartbeat = (user) => HEARTBEAT_ROLES.includes(user.app_role);
  const listRecords = (user) =>
    outbox.store.getState().records.filter((record) => record.ownerId === user.id);

  function getDeviceId() {
    if (!preferences.store.getState()[DEVICE_ID_KEY]) {
      preferences.setPreference(DEVICE_ID_KEY, createId());
    }
    return preferences.store.getState()[DEVICE_ID_KEY];
  }

  async function postRecords(user, records, remainingCount) {
    const body = {
      device_id: getDeviceId(),
      sent_at: new Date().toISOString(),
      project_id: preferences.store.getState()[`${user.id}:projectId`] ?? undefined,
      queue_length: remainingCount,
      entries: records.map((record) => record.payload),
    };
    const response = await session.api
      .post('/time-entries/sync', { body, timeoutMs: REQUEST_TIMEOUT_MS })
      // A 409 for double clock-ins carries the same results as a 200.
      .catch((error) => (error.body?.results ? error.body : Promise.reject(error)));
    const hasEveryAnswer = records.every(
      ({ payload }, index) => response?.results?.[index]?.id === payload.id,
    );
    if (!hasEveryAnswer) throw new ApiError(0);
    return response.results;
  }

  async function sendQueue(user) {
    let records = listRecords(user);
    while (records.length > 0 && getUser()?.id === user.id) {
      const batch = records.slice(0, limits.syncBatchSize);
      const answers = await postRecords(user, batch, records.length - batch.length);
      await outbox.settleRecords(batch, answers);
      records = listRecords(user);
    }
    cache.invalidateReads(['presence', 'hours']);
  }

  async function contactServer(user, checksAccount) {
    await outbox.refreshRecords();
    if (getUser()?.id !== user.id) return;
    if (listRecords(user).length > 0) await sendQueue(user);
    else if (!checksAccount) return;
    // Either request ends the session of a deactivated user.
    else if (sendsHeartbeat(user)) await postRecords(user, [], 0);
    else await session.refreshUser();
    store.setState({ lastSyncAt: Date.now() });
  }

  async function attemptSync(user, checksAccount) {
    store.setState({ isSyncing: true });
    try {
      await contactServer(user, checksAccount);
      store.setState({ isSyncing: false, failureCount: 0, error: null });
    } catch (error) {
      const isCounted = isOnline() && getUser()?.id === user.id && listRecords(user).length > 0;
      const failureCount = isCounted ? store.getState().failureCount + 1 : 0;
      store.setState({ isSyncing: false, failureCount, error });
    }
  }

  function getNextDelay(user) {
    const { failureCount } = store.getState();
    if (failureCount > 0) {
      const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
      // The jitter spreads the devices of a whole site after an outage.
      return delayMs * (1 - Math.random() * RETRY_JITTER);
    }
    const isBusy = sendsHeartbeat(user) || listRecords(user).length > 0;
    return isBusy ? HEARTBEAT_INTERVAL_MS : IDLE_INTERVAL_MS;
  }

  function scheduleSync() {
    clearTimeout(timer);
    if (isStarted && getUser()) timer = setTimeout(syncNow, getNextDelay(getUser()));
  }

  async function runSync(checksAccount) {
    do {
      isRepeatRequested = false;
      if (getUser()) await attemptSync(getUser(), checksAccount);
    } while (isRepeatRequested);
    runningSync = null;
    scheduleSync();
  }

  function startSync(checksAccount) {
    if (!isStarted || !getUser()) return Promise.resolve();
    isRepeatRequested = runningSync !== null;
    runningSync ??= runSync(checksAccount);
    return runningSync;
  }

  /** Contacts the server also without records, and when the device reports no network. */
  function syncNow() {
    return startSync(true);
  }

  return {
    store,
    syncNow,

    /** Sends the waiting records, if there are any and the device has a network. Never rejects. */
    async sendRecords() {
      if (isOnline()) await startSync(false);
    },

    resetState: () => store.setState(INITIAL_STATE),

    /** Returns the function that stops it. */
    startTimer() {
      isStarted = true;
      scheduleSync();
      const unsubscribe = session.store.subscribe(scheduleSync);
      return () => {
        isStarted = false;
        unsubscribe();
        clearTimeout(timer);
      };
    },
  };
}
