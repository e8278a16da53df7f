// 200 activities with the longest texts stay under the emulator's 4 MiB a commit.
export const BATCH_SIZE = 200;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/**
 * Returns `runBatches(items, writeBatch)`, which calls writeBatch on `concurrency` batches of items
 * at a time, at no more than maxWritesPerSecond, and resolves to the results.
 */
export function createBatchRunner({
  totalCount,
  concurrency = 4,
  maxWritesPerSecond = Infinity,
  onProgress,
}) {
  let completedCount = 0;
  return async function runBatches(items, writeBatch) {
    const results = [];
    for (const chunk of splitIntoChunks(items, concurrency * BATCH_SIZE)) {
      const throttle = sleep((1000 * chunk.length) / maxWritesPerSecond);
      results.push(...(await Promise.all(splitIntoChunks(chunk, BATCH_SIZE).map(writeBatch))));
      completedCount += chunk.length;
      await onProgress?.({ completedCount, totalCount });
      await throttle;
    }
    return results;
  };
}
