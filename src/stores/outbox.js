import { createStore } from 'zustand/vanilla';
import { isRefusedRecord } from '../utils/clockRecords';
import { HOUR_MS } from '../utils/duration';
import { createRecordCollection } from './recordCollection';

const ACCEPTED_RETENTION = { maxAgeMs: 24 * HOUR_MS, maxCount: 2000 };
const REFUSED_RETENTION = { maxAgeMs: 30 * 24 * HOUR_MS, maxCount: 1000 };

function listExpiredRecords(records, { maxAgeMs, maxCount }) {
  const oldestKeptAt = Date.now() - maxAgeMs;
  return records.filter(
    (record, index) => record.answeredAt < oldestKeptAt || index < records.length - maxCount,
  );
}

/**
 * The clock records of every user of this device; docs/clocking.md gives the stored format.
 * `store` has three lists in creation order:
 *
 * - `records`: `{key, ownerId, details, payload}` that the server has not answered. `payload` is one
 *   item of POST /time-entries/sync, and `details` describes it without other data at hand.
 * - `answeredRecords`: recent records with their `answer` (the item of the response), `answeredAt`,
 *   and their former key as `outboxKey`.
 * - `photos`: `{key, ownerId, details, payload, photoName}` that wait for their upload.
 */
export function createOutbox({ storage, createId, freeStorage }) {
  const store = createStore(() => ({ records: [], answeredRecords: [], photos: [] }));
  const createCollection = (field, keyPrefix) =>
    createRecordCollection({ storage, freeStorage, store, field, keyPrefix });
  const pending = createCollection('records', 'outbox:');
  const answered = createCollection('answeredRecords', 'answered:');
  const photos = createCollection('photos', 'photo-upload:');

  async function addRecord(collection, fields) {
    const record = collection.createRecord(createId(), fields);
    await collection.addRecords([record]);
    return record;
  }

  function removeExpiredAnswers() {
    const { answeredRecords } = store.getState();
    const accepted = answeredRecords.filter((record) => !isRefusedRecord(record));
    return answered.removeRecords([
      ...listExpiredRecords(accepted, ACCEPTED_RETENTION),
      ...listExpiredRecords(answeredRecords.filter(isRefusedRecord), REFUSED_RETENTION),
    ]);
  }

  return {
    store,

    /** Rereads the storage, which browser tabs share. */
    async refreshRecords() {
      // In this order a record that another tab has settled is never missing from both lists.
      await answered.reloadRecords();
      await Promise.all([pending.reloadRecords(), photos.reloadRecords()]);
    },

    /** Resolves once the record is on the device's storage; only then may a screen confirm it. */
    enqueueRecord: ({ ownerId, details, payload }) =>
      addRecord(pending, { ownerId, details, payload }),

    /** Moves `records` to `answeredRecords`; `answers` has the server's result for each. */
    async settleRecords(records, answers) {
      const answeredRecords = records.map((record, index) => ({
        ...record,
        key: `answered:${record.key}`,
        outboxKey: record.key,
        answer: answers[index],
        answeredAt: Date.now(),
      }));
      // The server holds these records now, so a full storage must not keep them in the queue.
      const wereStored = await answered.addRecords(answeredRecords).then(
        () => true,
        () => false,
      );
      await pending.removeRecords(records);
      if (!wereStored) await answered.addRecords(answeredRecords.filter(isRefusedRecord));
      await removeExpiredAnswers();
    },

    dismissAnsweredRecords: answered.removeRecords,

    enqueuePhoto: (fields) => addRecord(photos, fields),
    removePhoto: (photo) => photos.removeRecords([photo]),

    /** Drops the records of a practice project that is being deleted. */
    async removeProjectRecords(projectId) {
      const isOfProject = ({ payload }) => payload.project_id === projectId;
      await pending.removeRecords(store.getState().records.filter(isOfProject));
      await answered.removeRecords(store.getState().answeredRecords.filter(isOfProject));
    },
  };
}
