import { SHARDS } from './shardVersions.js';

async function mergeLoads(loadsByShard) {
  const entryLists = await Promise.all(Array.from(loadsByShard.values(), ({ promise }) => promise));
  return entryLists.flat().sort((first, second) => first.startMs - second.startMs);
}

/**
 * Caches each shard's load under the version that was read before the load began, so a cached load
 * holds every commit up to that version. Concurrent callers share a pending load.
 *
 * @param {(shards: string[]) => Promise<Map<string, IndexEntry[]>>} loadShards
 */
export function createShardCache(loadShards) {
  const loadsByShard = new Map();
  let entriesPromise = null;

  function cacheLoad(shard, load) {
    loadsByShard.set(shard, load);
    entriesPromise = null;
    // This only evicts the load. Its error reaches the callers through mergeLoads.
    load.promise.catch(() => {
      if (loadsByShard.get(shard) === load) loadsByShard.delete(shard);
      entriesPromise = null;
    });
  }

  function startLoad(shards, versions) {
    const loadPromise = loadShards(shards);
    for (const shard of shards) {
      // Holding loadPromise itself would keep the replaced entries of other shards in memory.
      const promise = loadPromise.then((entriesByShard) => entriesByShard.get(shard));
      cacheLoad(shard, { version: versions[shard], promise });
    }
  }

  /** Resolves to all entries by start; to the same array while `versions` has the same values. */
  function getEntries(versions) {
    const changedShards = SHARDS.filter(
      (shard) => loadsByShard.get(shard)?.version !== versions[shard],
    );
    if (changedShards.length > 0) startLoad(changedShards, versions);
    entriesPromise ??= mergeLoads(loadsByShard);
    return entriesPromise;
  }

  return { getEntries };
}
