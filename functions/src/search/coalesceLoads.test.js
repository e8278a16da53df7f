import { setImmediate as flushPromises } from 'node:timers/promises';

import { coalesceLoads } from './coalesceLoads.js';

/** Starts a load of shard `aa` that stays pending. Every later load resolves to its shards. */
async function startPendingLoad() {
  const firstLoad = {};
  const loadShards = jest
    .fn(async (shards) => shards)
    .mockReturnValueOnce(
      new Promise((resolve, reject) => Object.assign(firstLoad, { resolve, reject })),
    );
  const queueLoad = coalesceLoads(loadShards);
  firstLoad.promise = queueLoad(['aa']);
  await flushPromises();
  return { firstLoad, loadShards, queueLoad };
}

test('a call starts no load while another is running', async () => {
  const { loadShards, queueLoad } = await startPendingLoad();

  queueLoad(['bb']);
  await flushPromises();

  expect(loadShards.mock.calls).toEqual([[['aa']]]);
});

test('calls during a load share the next one, also for a shard of the running load', async () => {
  const { firstLoad, queueLoad } = await startPendingLoad();

  const promise = queueLoad(['aa', 'bb']);
  expect(queueLoad(['bb', 'cc'])).toBe(promise);
  firstLoad.resolve(['aa']);

  expect(await promise).toEqual(['aa', 'bb', 'cc']);
});

test('a rejected load fails its own callers only', async () => {
  const { firstLoad, queueLoad } = await startPendingLoad();
  const promise = queueLoad(['bb']);

  firstLoad.reject(new Error('UNAVAILABLE'));

  await expect(firstLoad.promise).rejects.toThrow('UNAVAILABLE');
  expect(await promise).toEqual(['bb']);
});
