// 200 activities with the longest texts stay under the emulator's 4 MiB a commit.
export const BATCH_SIZE = 200;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

function* generateBatches(items) {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    yield items.slice(startIndex, startIndex + BATCH_SIZE);
  }
}

/**
 * Returns `runBatches(items, writeBatch)`, which keeps `concurrency` calls of writeBatch in flight,
 * at no more than maxWritesPerSecond, and resolves to their results in order of completion.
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
    // A worker that throws closes the shared generator, which stops the others.
    const batches = generateBatches(items);
    async function runWorker() {
      for (const batch of batches) {
        const throttle = sleep((1000 * concurrency * batch.length) / maxWritesPerSecond);
        results.push(await writeBatch(batch));
        completedCount += batch.length;
        await onProgress?.({ completedCount, totalCount });
        await throttle;
      }
    }
    await Promise.all(Array.from({ length: concurrency }, runWorker));
    return results;
  };
}
