/**
 * Returns `enqueue(task)`, which calls the task after every earlier one has settled, and returns
 * the promise of its result.
 */
export function createSerialQueue() {
  let lastTaskSettled = Promise.resolve();

  return function enqueue(task) {
    const resultPromise = lastTaskSettled.then(() => task());
    lastTaskSettled = Promise.allSettled([resultPromise]);
    return resultPromise;
  };
}
