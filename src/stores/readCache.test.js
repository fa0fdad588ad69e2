import { createFakeStorage } from '../../test/fakes/storage';
import { createReadCache } from './readCache';

const storeData = (cache, key, data) => cache.fetchEntry(key, async () => data);

test('a refetch of equal data keeps its identity and renews its time', async () => {
  const cache = createReadCache(createFakeStorage());
  await storeData(cache, 'shifts', { items: [1] });
  const first = cache.store.getState().shifts;
  await jest.advanceTimersByTimeAsync(1000);

  await storeData(cache, 'shifts', { items: [1] });

  expect(cache.store.getState().shifts.data).toBe(first.data);
  expect(cache.store.getState().shifts.fetchedAt).toBe(first.fetchedAt + 1000);
});

test('stored entries that are retained together are restored in one update', async () => {
  const storage = createFakeStorage();
  const previousCache = createReadCache(storage);
  await storeData(previousCache, 'shifts', [1]);
  await storeData(previousCache, 'totals', [2]);
  await jest.advanceTimersByTimeAsync(0);
  const cache = createReadCache(storage);
  await cache.restoreIndex();
  const updates = [];
  cache.store.subscribe((entries) => updates.push(entries));

  ['shifts', 'totals', 'neverStored'].forEach(cache.retainEntry);
  await jest.advanceTimersByTimeAsync(0);

  expect(updates).toMatchObject([{ shifts: { data: [1] }, totals: { data: [2] } }]);
});
