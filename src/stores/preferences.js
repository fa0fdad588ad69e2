import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'preferences';

/** Small settings that persist on the device, such as the theme and remembered filters. */
export function createPreferences(storage) {
  const store = createStore(() => ({}));
  let lastWrite = Promise.resolve();

  const loadValues = async () => JSON.parse(await storage.getItem(STORAGE_KEY)) ?? {};

  /** Merges into the stored values, which another browser tab may have changed. */
  async function writeValue(key, value) {
    try {
      await storage.setItem(STORAGE_KEY, JSON.stringify({ ...(await loadValues()), [key]: value }));
      return true;
    } catch {
      return false;
    }
  }

  return {
    store,

    async restorePreferences() {
      store.setState(await loadValues());
    },

    /** Resolves to whether the value was stored; it applies to this run either way. */
    setPreference(key, value) {
      store.setState({ [key]: value });
      lastWrite = lastWrite.then(() => writeValue(key, value));
      return lastWrite;
    },
  };
}
