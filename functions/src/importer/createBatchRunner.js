// 200 activities with the longest texts stay under the emulator's 4 MiB a commit.
export const BATCH_SIZE = 200;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * Returns `runBatches(items, writeBatch)`, which calls writeBatch on each slice of items in turn,
 * at no more than maxWritesPerSecond, and resolves to the results.
 */
export function createBatchRunner({ totalCount, maxWritesPerSecond = Infinity, onProgress }) {
  let completedCount = 0;
  return async function runBatches(items, writeBatch) {
    const results = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
      const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
      const minDurationMs = (1000 * batch.length) / maxWritesPerSecond;
      const [result] = await Promise.all([writeBatch(batch), sleep(minDurationMs)]);
      results.push(result);
      completedCount += batch.length;
      await onProgress?.({ completedCount, totalCount });
    }
    return results;
  };
}
