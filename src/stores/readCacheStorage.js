const KEY_PREFIX = 'cache:';
const INDEX_KEY = 'cache-index';
const MAX_ENTRY_LENGTH = 500_000;
const MAX_TOTAL_LENGTH = 3_000_000;

/** Persists cached reads within a size bound, evicting the least recently written. */
export function createReadCacheStorage(storage) {
  // Maps each stored key to its length, oldest first.
  let lengthByKey = new Map();

  async function removeEntries(keys) {
    keys.forEach((key) => lengthByKey.delete(key));
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => KEY_PREFIX + key));
    await storage.setItem(INDEX_KEY, JSON.stringify([...lengthByKey]));
  }

  function listOverflowKeys() {
    let totalLength = 0;
    return [...lengthByKey.keys()].reverse().filter((key) => {
      totalLength += lengthByKey.get(key);
      return totalLength > MAX_TOTAL_LENGTH;
    });
  }

  return {
    async restoreIndex() {
      lengthByKey = new Map(JSON.parse(await storage.getItem(INDEX_KEY)));
    },

    /** Resolves to `[key, entry]` for each of `keys` that is stored. */
    async loadEntries(keys) {
      const storedKeys = keys.filter((key) => lengthByKey.has(key));
      if (storedKeys.length === 0) return [];
      const pairs = await storage.multiGet(storedKeys.map((key) => KEY_PREFIX + key));
      return pairs
        .filter(([, entryJson]) => entryJson !== null)
        .map(([key, entryJson]) => [key.slice(KEY_PREFIX.length), JSON.parse(entryJson)]);
    },

    async saveEntry(key, entry) {
      const entryJson = JSON.stringify(entry);
      if (entryJson.length > MAX_ENTRY_LENGTH) return removeEntries([key]);
      lengthByKey.delete(key);
      lengthByKey.set(key, entryJson.length);
      // The index is written first, so no entry is ever stored without being listed.
      await removeEntries(listOverflowKeys());
      return storage.setItem(KEY_PREFIX + key, entryJson);
    },

    removeEntries,
    removeAllEntries: () => removeEntries([...lengthByKey.keys()]),
  };
}
