import { randomBytes } from 'node:crypto';

import { COLLECTIONS, FORMAT_VERSION } from '../collections.js';

/** Every value of getShard: `00` to `ff`. */
export const SHARDS = Array.from({ length: 256 }, (_, index) =>
  index.toString(16).padStart(2, '0'),
);

export function getShard(activityId) {
  return activityId.slice(0, 2);
}

export function getShardVersionsRef(db) {
  return db.collection(COLLECTIONS.searchIndex).doc('shardVersions');
}

/** Returns `{ shard: version }`. A shard that was never written has no version. */
export async function readShardVersions(db) {
  const snapshot = await getShardVersionsRef(db).get();
  return snapshot.get('versions') ?? {};
}

/**
 * Makes every instance reload the shards of activityIds. Every commit that changes published data
 * calls this. The write is blind: reading the document in a transaction makes writers contend.
 *
 * @param {FirebaseFirestore.Transaction | FirebaseFirestore.WriteBatch} writer
 */
export function invalidateShards(db, writer, activityIds) {
  if (activityIds.length === 0) return;
  const version = randomBytes(6).toString('base64url');
  const versions = Object.fromEntries(activityIds.map((id) => [getShard(id), version]));
  writer.set(getShardVersionsRef(db), { formatVersion: FORMAT_VERSION, versions }, { merge: true });
}
