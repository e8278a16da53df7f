import { createShardCache } from './createShardCache.js';

/** Returns a cache and the list of its loads, each pending until the test settles it. */
function createCacheWithPendingLoads() {
  const loads = [];
  const loadShards = (shards) =>
    new Promise((resolve, reject) => {
      const resolveLoad = (entriesByShard) => resolve(new Map(Object.entries(entriesByShard)));
      loads.push({ shards, resolve: resolveLoad, reject });
    });
  return { cache: createShardCache(loadShards), loads };
}

const [firstEntry, secondEntry, thirdEntry] = [1, 2, 3].map((startMs) => ({ startMs }));

test('concurrent calls share one load', async () => {
  const { cache, loads } = createCacheWithPendingLoads();

  const promises = [cache.getEntries({ aa: 'v1' }), cache.getEntries({ aa: 'v1' })];
  loads[0].resolve({ aa: [firstEntry] });

  expect(await Promise.all(promises)).toEqual([[firstEntry], [firstEntry]]);
  expect(loads).toHaveLength(1);
});

test('only the shard whose version differs is reloaded, and is merged by start', async () => {
  const { cache, loads } = createCacheWithPendingLoads();
  cache.getEntries({ aa: 'v1', bb: 'v1' });
  loads[0].resolve({ aa: [secondEntry], bb: [] });

  const promise = cache.getEntries({ aa: 'v1', bb: 'v2' });
  loads[1].resolve({ bb: [thirdEntry, firstEntry] });

  expect(loads[1].shards).toEqual(['bb']);
  expect(await promise).toEqual([firstEntry, secondEntry, thirdEntry]);
});

test('a slow load of an older version does not replace a newer one', async () => {
  const { cache, loads } = createCacheWithPendingLoads();
  const olderPromise = cache.getEntries({ aa: 'v1' });
  const newerPromise = cache.getEntries({ aa: 'v2' });

  loads[1].resolve({ aa: [secondEntry] });
  await newerPromise;
  loads[0].resolve({ aa: [firstEntry] });
  await olderPromise;

  expect(await cache.getEntries({ aa: 'v2' })).toEqual([secondEntry]);
});

test('a rejected load fails its callers and is retried by the next call', async () => {
  const { cache, loads } = createCacheWithPendingLoads();
  const failedPromise = cache.getEntries({ aa: 'v1' });
  loads[0].reject(new Error('UNAVAILABLE'));
  await expect(failedPromise).rejects.toThrow('UNAVAILABLE');

  const retryPromise = cache.getEntries({ aa: 'v1' });
  loads[1].resolve({ aa: [firstEntry] });

  expect(await retryPromise).toEqual([firstEntry]);
});

test('a rejected load does not evict a newer load of its shard', async () => {
  const { cache, loads } = createCacheWithPendingLoads();
  const failedPromise = cache.getEntries({ aa: 'v1' });
  cache.getEntries({ aa: 'v2' });
  loads[1].resolve({ aa: [secondEntry] });

  loads[0].reject(new Error('UNAVAILABLE'));
  await expect(failedPromise).rejects.toThrow('UNAVAILABLE');
  const promise = cache.getEntries({ aa: 'v2' });

  expect(loads).toHaveLength(2);
  expect(await promise).toEqual([secondEntry]);
});

test('a shard whose version was deleted is reloaded', async () => {
  const { cache, loads } = createCacheWithPendingLoads();
  cache.getEntries({ aa: 'v1' });
  loads[0].resolve({ aa: [firstEntry] });

  const promise = cache.getEntries({});
  loads[1].resolve({ aa: [] });

  expect(await promise).toEqual([]);
});
