import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

const store = createStore('tentpole', 'storage');
const changeChannel = new BroadcastChannel('tentpole-storage');

/** The AsyncStorage methods that the app uses, on IndexedDB: localStorage stops at 5 MB. */
export const storage = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => storage.multiSet([[key, value]]),
  removeItem: (key) => storage.multiRemove([key]),
  getAllKeys: () => keys(store),

  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys, store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },

  async multiSet(pairs) {
    await setMany(pairs, store);
    changeChannel.postMessage(pairs.map(([key]) => key));
  },

  async multiRemove(removedKeys) {
    await delMany(removedKeys, store);
    changeChannel.postMessage(removedKeys);
  },
};

/** Calls `listener(keys)` after another tab has written them; returns the function that stops it. */
export function subscribeToOtherTabs(listener) {
  const handleMessage = (event) => listener(event.data);
  changeChannel.addEventListener('message', handleMessage);
  return () => changeChannel.removeEventListener('message', handleMessage);
}
