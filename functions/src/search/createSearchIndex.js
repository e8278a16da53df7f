import { coalesceLoads } from './coalesceLoads.js';
import { createShardCache } from './createShardCache.js';
import { loadShards } from './loadShards.js';
import { readShardVersions } from './shardVersions.js';

function buildView(cachedEntries, nowMs) {
  const entries = cachedEntries.filter(({ endMs }) => endMs >= nowMs);
  return {
    cachedEntries,
    entries,
    activities: entries.map(({ activity }) => activity),
    earliestEndMs: entries.reduce((minimum, { endMs }) => Math.min(minimum, endMs), Infinity),
  };
}

/**
 * Returns one instance's in-memory copy of the published, unexpired activities, sorted by start.
 * Each call reads the shard versions, so its result holds every write that has returned. Both
 * methods resolve to the same array until the data changes; callers must not modify it.
 */
export function createSearchIndex({ db, clock }) {
  const shardCache = createShardCache(coalesceLoads((shards) => loadShards({ db, clock }, shards)));
  let view = null;

  async function getView() {
    const cachedEntries = await shardCache.getEntries(await readShardVersions(db));
    const nowMs = clock.now().getTime();
    if (view?.cachedEntries !== cachedEntries || view.earliestEndMs < nowMs) {
      view = buildView(cachedEntries, nowMs);
    }
    return view;
  }

  return {
    getEntries: async () => (await getView()).entries,
    getActivities: async () => (await getView()).activities,
  };
}
