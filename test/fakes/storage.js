/** An AsyncStorage in memory. While `isFull` is set, writes fail. */
export function createFakeStorage() {
  const values = new Map();
  const storage = {
    values,
    isFull: false,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(pairs) {
      if (pairs.length === 0) throw new Error('AsyncStorage refuses an empty multiSet');
      if (storage.isFull) throw new Error('database or disk is full');
      pairs.forEach(([key, value]) => values.set(key, value));
    },
  };
  return storage;
}
