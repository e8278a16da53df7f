import { setImmediate } from 'node:timers/promises';

import { createSerialQueue } from './createSerialQueue.js';

test('starts a task only after the previous one has settled', async () => {
  const enqueue = createSerialQueue();
  const events = [];
  async function runTask(name) {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
  }

  await Promise.all(['first', 'second'].map((name) => enqueue(() => runTask(name))));

  expect(events).toEqual(['start first', 'end first', 'start second', 'end second']);
});

test("a task's error reaches only its own caller", async () => {
  const enqueue = createSerialQueue();

  const failingPromise = enqueue(() => Promise.reject(new Error('Task failed')));
  const nextPromise = enqueue(() => 'result');

  await expect(failingPromise).rejects.toThrow('Task failed');
  await expect(nextPromise).resolves.toBe('result');
});
