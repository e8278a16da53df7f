/**
 * Returns a loadShards that runs one load at a time, and merges the calls that arrive meanwhile
 * into the next. Each commit of an import changes most shards: without this, full loads overlap
 * and each holds a copy of the index in memory. A call never joins a load that has already begun.
 */
export function coalesceLoads(loadShards) {
  const queuedShards = new Set();
  let lastLoadPromise = null;

  function loadQueuedShards() {
    const shards = [...queuedShards];
    queuedShards.clear();
    return loadShards(shards);
  }

  return function queueLoad(shards) {
    if (queuedShards.size === 0) {
      lastLoadPromise = Promise.allSettled([lastLoadPromise]).then(loadQueuedShards);
    }
    shards.forEach((shard) => queuedShards.add(shard));
    return lastLoadPromise;
  };
}
