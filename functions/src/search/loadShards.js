import { COLLECTIONS } from '../collections.js';
import { buildIndexEntry } from './indexEntry.js';

// Firestore's limit for the values of an `in` filter.
const MAX_IN_FILTER_VALUES = 30;

/** Returns a Map from each of the shards to the entries of its published, unexpired activities. */
export async function loadShards({ db, clock }, shards) {
  const allShardsQuery = db
    .collection(COLLECTIONS.activities)
    .where('status', '==', 'published')
    .where('expiresAt', '>=', clock.now().toISOString());
  const query =
    shards.length > MAX_IN_FILTER_VALUES
      ? allShardsQuery
      : allShardsQuery.where('shard', 'in', shards);

  const entriesByShard = new Map(shards.map((shard) => [shard, []]));
  for (const snapshot of (await query.get()).docs) {
    const activity = snapshot.data();
    entriesByShard.get(activity.shard)?.push(buildIndexEntry(activity));
  }
  return entriesByShard;
}
