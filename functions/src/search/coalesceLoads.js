import { createSerialQueue } from '../createSerialQueue.js';

/**
 * Returns a loadShards that runs one load at a time, and merges the calls that arrive meanwhile
 * into the next. Each commit of an import changes most shards: without this, full loads overlap
 * and each holds a copy of the index in memory. A call never joins a load that has already begun.
 */
export function coalesceLoads(loadShards) {
  const enqueue = createSerialQueue();
  const queuedShards = new Set();
  let queuedLoadPromise = null;

  function loadQueuedShards() {
    const shards = [...queuedShards];
    queuedShards.clear();
    return loadShards(shards);
  }

  return function queueLoad(shards) {
    if (queuedShards.size === 0) queuedLoadPromise = enqueue(loadQueuedShards);
    shards.forEach((shard) => queuedShards.add(shard));
    return queuedLoadPromise;
  };
}
