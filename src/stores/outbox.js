import { createStore } from 'zustand/vanilla';

const KEY_PREFIX = 'outbox:';
const FORMAT_VERSION = 1;

/**
 * The clock records that the server has not answered yet, of every user of this device. Each has
 * its own storage key, so a tap costs one small write however long the queue is.
 *
 * `store` has `{records}` in creation order. A record is
 * `{formatVersion, key, sequence, ownerId, details, payload}`: `payload` is one item of
 * POST /time-entries/sync, and `details` describes it to people without other data at hand.
 */
export function createOutbox({ storage, createId, freeStorage }) {
  const store = createStore(() => ({ records: [] }));
  let lastSequence = 0;

  async function writeRecord(record) {
    const write = () => storage.setItem(record.key, JSON.stringify(record));
    try {
      await write();
    } catch {
      await freeStorage();
      await write();
    }
  }

  return {
    store,

    async restoreRecords() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const records = (await storage.multiGet(keys)).map(([, value]) => JSON.parse(value));
      records.sort((first, second) => first.sequence - second.sequence);
      lastSequence = records.at(-1)?.sequence ?? 0;
      store.setState({ records });
    },

    /** Resolves once the record is on the device's storage; only then may a screen confirm it. */
    async enqueueRecord({ ownerId, details, payload }) {
      // The sequence never decreases, also when the device's clock is set back.
      lastSequence = Math.max(lastSequence + 1, Date.now());
      const key = KEY_PREFIX + createId();
      const record = {
        formatVersion: FORMAT_VERSION,
        key,
        sequence: lastSequence,
        ownerId,
        details,
        payload,
      };
      await writeRecord(record);
      store.setState(({ records }) => ({ records: [...records, record] }));
      return record;
    },

    async removeRecords(removedRecords) {
      const keys = new Set(removedRecords.map((record) => record.key));
      await storage.multiRemove([...keys]);
      store.setState(({ records }) => ({ records: records.filter(({ key }) => !keys.has(key)) }));
    },
  };
}
