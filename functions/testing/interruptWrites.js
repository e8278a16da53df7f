import { WriteBatch } from 'firebase-admin/firestore';

/**
 * Runs the operation as a server that crashes after `writeCount` writes to Firestore or Auth: each
 * later write throws. Resolves to true if the operation attempted such a write.
 */
export async function interruptWrites({ db, auth }, writeCount, operation) {
  let attemptCount = 0;
  const spies = [
    [db, 'runTransaction'],
    [db, 'bulkWriter'],
    [WriteBatch.prototype, 'commit'],
    [auth, 'deleteUser'],
  ].map(([target, methodName]) => {
    const write = target[methodName];
    return jest.spyOn(target, methodName).mockImplementation(function (...args) {
      attemptCount += 1;
      if (attemptCount > writeCount) throw new Error(`Interrupted after ${writeCount} writes`);
      return write.apply(this, args);
    });
  });
  try {
    await operation();
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
  return attemptCount > writeCount;
}
