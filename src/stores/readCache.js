import { createStore } from 'zustand/vanilla';
import { createReadCacheStorage } from './readCacheStorage';

const MAX_UNUSED_ENTRIES = 50;

// The server has every cached read, so a failed cache read or write loses nothing.
const ignoreStorageError = () => null;

const isEqualJson = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Server reads by key. `store` maps each key to `{data, fetchedAt, error}`. */
export function createReadCache(storage) {
  const store = createStore(() => ({}));
  const cacheStorage = createReadCacheStorage(storage);
  const runningRequests = new Map();
  const readerCounts = new Map();
  const keysToRestore = new Set();
  const invalidationListeners = new Set();
  // Increases when the cache is cleared, so that an earlier request cannot refill it.
  let generation = 0;

  function updateEntry(key, changes) {
    store.setState((entries) => ({ [key]: { ...entries[key], ...changes } }));
  }

  async function runRequest(key, load) {
    const requestGeneration = generation;
    // The start of the request: the data holds every change made before it, but none for certain after.
    const fetchedAt = Date.now();
    try {
      const loadedData = await load(store.getState()[key]?.data);
      if (requestGeneration !== generation) return;
      // Equal data keeps its identity, so that its readers do not render again.
      const cachedData = store.getState()[key]?.data;
      const data = isEqualJson(cachedData, loadedData) ? cachedData : loadedData;
      const entry = { data, fetchedAt, error: null };
      updateEntry(key, entry);
      cacheStorage.saveEntry(key, entry).catch(ignoreStorageError);
    } catch (error) {
      if (requestGeneration !== generation) return;
      const isDenied = error.isAccessDenied;
      updateEntry(key, isDenied ? { error, data: undefined, isDenied } : { error });
      if (isDenied) cacheStorage.removeEntries([key]).catch(ignoreStorageError);
    }
  }

  /**
   * Stores the result of `load(currentData)` under `key`; it never rejects. Requests for one key
   * run in turn, and calls that wait with the same `load` share the next request.
   */
  async function fetchEntry(key, load) {
    if (runningRequests.has(key)) {
      await runningRequests.get(key).promise;
      const next = runningRequests.get(key);
      if (next) return next.load === load ? next.promise : fetchEntry(key, load);
    }
    const promise = runRequest(key, load).then(() => runningRequests.delete(key));
    runningRequests.set(key, { load, promise });
    return promise;
  }

  async function restoreRequestedEntries() {
    const keys = [...keysToRestore];
    keysToRestore.clear();
    const storedPairs = (await cacheStorage.loadEntries(keys).catch(ignoreStorageError)) ?? [];
    const entries = store.getState();
    const restoredPairs = storedPairs
      .filter(([key]) => entries[key]?.data === undefined && !entries[key]?.isDenied)
      .map(([key, { data, fetchedAt }]) => [key, { ...entries[key], data, fetchedAt }]);
    if (restoredPairs.length > 0) store.setState(Object.fromEntries(restoredPairs));
  }

  /** The reads that a screen mounts together share one storage read, and so one render. */
  function requestRestore(key) {
    if (keysToRestore.size === 0) queueMicrotask(restoreRequestedEntries);
    keysToRestore.add(key);
  }

  function evictUnusedEntries() {
    const unusedKeys = [...readerCounts.keys()].filter((key) => readerCounts.get(key) === 0);
    if (unusedKeys.length <= MAX_UNUSED_ENTRIES) return;
    const { [unusedKeys[0]]: _evicted, ...remaining } = store.getState();
    readerCounts.delete(unusedKeys[0]);
    store.setState(remaining, true);
  }

  return {
    store,
    fetchEntry,
    isFetching: (key) => runningRequests.has(key),
    restoreIndex: () => cacheStorage.restoreIndex().catch(ignoreStorageError),
    /** Frees device storage; the entries in memory stay. */
    evictStoredEntries: cacheStorage.removeAllEntries,

    /** Keeps `key` in memory until the returned function is called. */
    retainEntry(key) {
      readerCounts.set(key, (readerCounts.get(key) ?? 0) + 1);
      if (store.getState()[key]?.data === undefined) requestRestore(key);
      return () => {
        readerCounts.set(key, readerCounts.get(key) - 1);
        evictUnusedEntries();
      };
    },

    /** Makes visible reads refetch: those that follow one of `topics`, or all without it. */
    invalidateReads(topics) {
      invalidationListeners.forEach((listener) => listener(topics));
    },

    subscribeToInvalidation(listener) {
      invalidationListeners.add(listener);
      return () => invalidationListeners.delete(listener);
    },

    clearEntries() {
      generation += 1;
      store.setState({}, true);
      return cacheStorage.removeAllEntries().catch(ignoreStorageError);
    },
  };
}
