import { BATCH_SIZE, createBatchRunner } from './createBatchRunner.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runBatches writes no faster than maxWritesPerSecond', async () => {
  const items = new Array(2 * BATCH_SIZE).fill(0);
  const writeBatch = jest.fn();
  const runBatches = createBatchRunner({
    totalCount: items.length,
    concurrency: 1,
    maxWritesPerSecond: BATCH_SIZE,
  });

  runBatches(items, writeBatch);

  await jest.advanceTimersByTimeAsync(999);
  expect(writeBatch).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(writeBatch).toHaveBeenCalledTimes(2);
});

test('runBatches starts no batch after one has failed', async () => {
  const items = new Array(4 * BATCH_SIZE).fill(0);
  const writeBatch = jest.fn().mockRejectedValueOnce(new Error('Unavailable'));
  const runBatches = createBatchRunner({ totalCount: items.length, concurrency: 2 });

  await expect(runBatches(items, writeBatch)).rejects.toThrow('Unavailable');

  await jest.runAllTimersAsync();
  expect(writeBatch).toHaveBeenCalledTimes(2);
});
