import { SHARDS } from './shardVersions.js';

async function mergeLoads(loadsByShard) {
  const entryLists = await Promise.all(
    Array.from(loadsByShard, async ([shard, { promise }]) => (await promise).get(shard)),
  );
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

  function evictLoad(rejectedPromise) {
    for (const [shard, { promise }] of loadsByShard) {
      if (promise === rejectedPromise) loadsByShard.delete(shard);
    }
    entriesPromise = null;
  }

  function startLoad(shards, versions) {
    const promise = loadShards(shards);
    shards.forEach((shard) => loadsByShard.set(shard, { version: versions[shard], promise }));
    entriesPromise = null;
    // The error reaches the callers through mergeLoads.
    promise.catch(() => evictLoad(promise));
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
