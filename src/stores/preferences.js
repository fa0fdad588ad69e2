import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'preferences';

/** Small settings that persist on the device, such as the theme and remembered filters. */
export function createPreferences(storage) {
  const store = createStore(() => ({}));

  return {
    store,

    async restorePreferences() {
      store.setState(JSON.parse(await storage.getItem(STORAGE_KEY)) ?? {});
    },

    /** Resolves to whether the value was stored; it applies to this run either way. */
    setPreference(key, value) {
      store.setState({ [key]: value });
      return storage.setItem(STORAGE_KEY, JSON.stringify(store.getState())).then(
        () => true,
        () => false,
      );
    },
  };
}
