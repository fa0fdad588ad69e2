const KEY_PREFIX = 'roster:';
// Android reads at most about 2 MB a key.
const ITEMS_PER_CHUNK = 500;

/**
 * Persists snapshots `{scope, fetchedAt, lists}` by name, where `lists` maps names to long arrays.
 * The chunks are written under new keys and the manifest last, so a process that is terminated
 * during a save still has the previous snapshot.
 */
export function createRosterStorage({ storage, createId }) {
  let lastWrite = Promise.resolve();

  /** Runs writes in turn: each deletes the chunks that its own manifest does not list. */
  function enqueueWrite(write) {
    // The server has the roster, so a failed write only leaves the stored copy older.
    lastWrite = lastWrite.then(write).catch(() => {});
    return lastWrite;
  }

  async function removeKeys(prefix, keptKeys = []) {
    const keys = await storage.getAllKeys();
    await storage.multiRemove(
      keys.filter((key) => key.startsWith(prefix) && !keptKeys.includes(key)),
    );
  }

  async function writeChunks(prefix, items) {
    const keys = [];
    for (let index = 0; index < items.length; index += ITEMS_PER_CHUNK) {
      const key = prefix + createId();
      await storage.setItem(key, JSON.stringify(items.slice(index, index + ITEMS_PER_CHUNK)));
      keys.push(key);
    }
    return keys;
  }

  async function readChunks(keys) {
    const items = [];
    for (const key of keys) items.push(...JSON.parse(await storage.getItem(key)));
    return items;
  }

  async function readManifest(name) {
    return JSON.parse(await storage.getItem(KEY_PREFIX + name));
  }

  async function writeSnapshot(name, { lists, ...fields }) {
    const chunkPrefix = `${KEY_PREFIX}${name}:`;
    try {
      const chunkKeys = {};
      for (const [listName, items] of Object.entries(lists)) {
        chunkKeys[listName] = await writeChunks(chunkPrefix, items);
      }
      await storage.setItem(KEY_PREFIX + name, JSON.stringify({ ...fields, chunkKeys }));
    } finally {
      const manifest = await readManifest(name);
      await removeKeys(chunkPrefix, Object.values(manifest?.chunkKeys ?? {}).flat());
    }
  }

  async function readSnapshot(name, scope) {
    await lastWrite;
    const manifest = await readManifest(name);
    if (manifest?.scope !== scope) return null;
    const { chunkKeys, ...fields } = manifest;
    const lists = {};
    for (const [listName, keys] of Object.entries(chunkKeys)) {
      lists[listName] = await readChunks(keys);
    }
    return { ...fields, lists };
  }

  return {
    /** Resolves to null without a complete snapshot of `scope`. */
    loadSnapshot: (name, scope) => readSnapshot(name, scope).catch(() => null),
    saveSnapshot: (name, snapshot) => enqueueWrite(() => writeSnapshot(name, snapshot)),
    removeSnapshots: () => enqueueWrite(() => removeKeys(KEY_PREFIX)),
  };
}
