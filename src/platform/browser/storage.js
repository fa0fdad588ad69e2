import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

const store = createStore('tentpole', 'storage');

/** The AsyncStorage methods that the app uses, on IndexedDB: localStorage stops at 5 MB. */
export const storage = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys(store),
  multiSet: (pairs) => setMany(pairs, store),
  multiRemove: (removedKeys) => delMany(removedKeys, store),

  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys, store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
};
