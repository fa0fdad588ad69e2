const FORMAT_VERSION = 1;

function parseRecord(value) {
  try {
    const record = JSON.parse(value);
    return record?.formatVersion === FORMAT_VERSION ? [record] : [];
  } catch {
    // An unreadable value stays in storage and must not hold back the other records.
    return [];
  }
}

const compareSequence = (first, second) => first.sequence - second.sequence;

/**
 * Mirrors the storage keys that begin with `keyPrefix` in `store[field]`, ordered by `sequence`.
 * Each record has its own key, so adding one is one small write however many there are, and
 * browser tabs that share the storage cannot overwrite each other's records.
 */
export function createRecordCollection({ storage, freeStorage, store, field, keyPrefix }) {
  const recordByKey = new Map();
  let lastSequence = 0;

  function publishRecords() {
    store.setState({ [field]: [...recordByKey.values()].sort(compareSequence) });
  }

  function setRecords(records) {
    const published = store.getState()[field];
    const isNewest = records.length === 1 && records[0].sequence > published.at(-1)?.sequence;
    for (const record of records) {
      recordByKey.set(record.key, record);
      lastSequence = Math.max(lastSequence, record.sequence);
    }
    // Appending a new tap spares a sort of the whole queue.
    if (isNewest && recordByKey.size === published.length + 1) {
      store.setState({ [field]: published.concat(records) });
    } else {
      publishRecords();
    }
  }

  async function writeRecords(records) {
    const pairs = records.map((record) => [record.key, JSON.stringify(record)]);
    try {
      await storage.multiSet(pairs);
    } catch {
      await freeStorage();
      await storage.multiSet(pairs);
    }
  }

  return {
    createRecord(id, fields) {
      // The sequence never decreases, also when the device's clock is set back.
      lastSequence = Math.max(lastSequence + 1, Date.now());
      return {
        formatVersion: FORMAT_VERSION,
        key: keyPrefix + id,
        sequence: lastSequence,
        ...fields,
      };
    },

    /** Rejects, and adds nothing, when the storage refuses the write. */
    async addRecords(records) {
      // AsyncStorage throws for an empty multiSet.
      if (records.length === 0) return;
      await writeRecords(records);
      setRecords(records);
    },

    async removeRecords(records) {
      if (records.length === 0) return;
      await storage.multiRemove(records.map(({ key }) => key));
      records.forEach(({ key }) => recordByKey.delete(key));
      publishRecords();
    },

    /** Takes over what an earlier run or another browser tab has added or removed. */
    async reloadRecords() {
      const knownKeys = [...recordByKey.keys()];
      const allKeys = await storage.getAllKeys();
      const storedKeys = new Set(allKeys.filter((key) => key.startsWith(keyPrefix)));
      const addedKeys = [...storedKeys].filter((key) => !recordByKey.has(key));
      const removedKeys = knownKeys.filter((key) => !storedKeys.has(key));
      if (addedKeys.length === 0 && removedKeys.length === 0) return;
      const pairs = addedKeys.length > 0 ? await storage.multiGet(addedKeys) : [];
      removedKeys.forEach((key) => recordByKey.delete(key));
      publishRecords();
      setRecords(pairs.flatMap(([, value]) => parseRecord(value)));
    },
  };
}
