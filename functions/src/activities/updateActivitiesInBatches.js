import { invalidateShards } from '../search/shardVersions.js';

// A commit may touch 10 MiB of documents, and an activity takes at most 50 KB.
const BATCH_SIZE = 200;

/**
 * Updates activities, one transaction a batch, until none matches. The changes must take an
 * activity out of the query, so a run that was interrupted can simply be repeated.
 *
 * @param {(transaction) => Promise<{ query, changes }>} planBatch Called in each transaction.
 * @returns {Promise<number>} The number of updated activities.
 */
export async function updateActivitiesInBatches(db, planBatch) {
  async function updateBatch(transaction) {
    const { query, changes } = await planBatch(transaction);
    const { docs } = await transaction.get(query.select().limit(BATCH_SIZE));
    docs.forEach(({ ref }) => transaction.update(ref, changes));
    const activityIds = docs.map(({ id }) => id);
    invalidateShards(db, transaction, activityIds);
    return docs.length;
  }

  let totalCount = 0;
  let batchCount;
  do {
    batchCount = await db.runTransaction(updateBatch);
    totalCount += batchCount;
  } while (batchCount === BATCH_SIZE);
  return totalCount;
}
