import { beforeAuthStateChanged, signOut } from 'firebase/auth';

import { runWithTimeout } from '../../common/utils/runWithTimeout.js';

/**
 * Firebase's sign-in calls cannot be aborted and wait for 60 s. The gate keeps a call that was
 * cancelled, or that outlasted requestTimeoutMs, from signing its user in afterwards.
 */
export function createSignInGate({ auth, requestTimeoutMs }) {
  let activeAttempt = null;
  let acceptedUserId = null;

  const dispose = beforeAuthStateChanged(auth, (user) => {
    if (user && (!activeAttempt || activeAttempt.signal.aborted)) {
      throw new Error('No sign-in attempt is active');
    }
  });

  // A response passes the gate also while a later attempt is active, and can then still be late.
  async function signOutUnacceptedUser(user) {
    await Promise.allSettled([activeAttempt?.result]);
    if (auth.currentUser === user && user.uid !== acceptedUserId) await signOut(auth);
  }

  async function waitForUser(request, signal) {
    const { user } = await runWithTimeout(requestTimeoutMs, () => request);
    if (signal.aborted) throw new Error('The sign-in attempt was cancelled');
    acceptedUserId = user.uid;
    return user;
  }

  /** Returns the Firebase user of `authenticate()`, which resolves to a UserCredential. */
  async function runAttempt(authenticate, signal) {
    const request = authenticate();
    const attempt = { signal, result: waitForUser(request, signal) };
    activeAttempt = attempt;
    acceptedUserId = null;
    Promise.allSettled([request]).then(([{ value }]) => value && signOutUnacceptedUser(value.user));
    try {
      return await attempt.result;
    } finally {
      if (activeAttempt === attempt) activeAttempt = null;
    }
  }

  return { runAttempt, dispose };
}
