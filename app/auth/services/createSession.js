import { ApiError } from '@cercavila/functions/domain';
import { focusManager } from '@tanstack/react-query';
import { onAuthStateChanged, signOut as signOutOfFirebase } from 'firebase/auth';
import { shallow } from 'zustand/shallow';

import { showToast } from '../../common/utils/showToast.js';
import { toSessionError } from '../utils/authErrors.js';
import { createSessionStore } from './createSessionStore.js';
import { createSignInGate } from './createSignInGate.js';
import { createUserDataCleaner } from './createUserDataCleaner.js';
import { guardUserRestoration } from './guardUserRestoration.js';

/** Returns the session: who is signed in, their ID token, and the lifetime of their local data. */
export function createSession({ auth, storage, queryClient, i18n, requestTimeoutMs }) {
  const store = createSessionStore(storage);
  const signInGate = createSignInGate({ auth, requestTimeoutMs });
  const removeRestorationGuard = guardUserRestoration(auth);
  const { clearUserData, subscribe } = createUserDataCleaner({ store, queryClient });
  let cachedToken = null;

  async function startSession({ uid, email, emailVerified }) {
    const { user: storedUser, dataOwnerId } = store.getState();
    if (dataOwnerId && dataOwnerId !== uid) await clearUserData();
    const user = { id: uid, email: email ?? '' };
    store.setState({
      user: shallow(user, storedUser) ? storedUser : user,
      isEmailVerified: emailVerified,
      dataOwnerId: uid,
      isSignOutPending: false,
    });
    refreshCachedToken();
  }

  // Not awaited: Firebase queues a sign-out behind a restoration, which can stall for 60 s.
  function endSession() {
    cachedToken = null;
    store.setState({ user: null, isEmailVerified: false, isSignOutPending: true });
    signOutOfFirebase(auth).then(
      () => store.setState({ isSignOutPending: false }),
      (error) => console.warn('Failed to remove the stored Firebase user', error),
    );
  }

  /** Ends a session that the server no longer accepts. The user's local data stays. */
  function expire() {
    if (!store.getState().user) return;
    endSession();
    showToast(i18n.t('errors.unauthenticated'), { tone: 'warning' });
  }

  async function signOut() {
    endSession();
    await clearUserData();
  }

  async function restoreSession() {
    await store.hydration;
    if (store.getState().isSignOutPending) endSession();
    if (store.getState().isDataClearPending) await clearUserData();
    await auth.authStateReady();
    removeRestorationGuard();
    if (auth.currentUser && !store.getState().isSignOutPending) {
      await startSession(auth.currentUser);
    }
  }

  /** Returns the result of `operation(firebaseUser)`, or rejects with an ApiError. */
  async function runAsUser(operation) {
    await restoration;
    const { currentUser } = auth;
    if (!currentUser || currentUser.uid !== store.getState().user?.id) {
      throw new ApiError('unauthenticated', 'No user is signed in');
    }
    try {
      return await operation(currentUser);
    } catch (cause) {
      const error = toSessionError(cause);
      if (error.status === 401 && currentUser === auth.currentUser) expire();
      throw error;
    }
  }

  function getIdToken({ forceRefresh = false } = {}) {
    return runAsUser(async (user) => {
      const idToken = await user.getIdToken(forceRefresh);
      if (user.uid === store.getState().user?.id) cachedToken = idToken;
      return idToken;
    });
  }

  // Public calls work without a token, and the next member call reports the same failure.
  function refreshCachedToken() {
    Promise.allSettled([getIdToken()]);
  }

  const restoration = restoreSession();
  const disposers = [
    signInGate.dispose,
    removeRestorationGuard,
    focusManager.subscribe((isFocused) => isFocused && refreshCachedToken()),
    onAuthStateChanged(auth, () => restoration.then(() => !auth.currentUser && expire())),
  ];

  return {
    store,
    runAsUser,
    getIdToken,
    getCachedIdToken: () => cachedToken,
    expire,
    signOut,
    /** Starts the session of `authenticate()` unless it times out or `signal` aborts first. */
    async signIn(authenticate, signal) {
      const user = await signInGate.runAttempt(authenticate, signal);
      await startSession(user);
      return user;
    },
    /** `listener` runs on sign-out and before another user's session, never on expiry. */
    onUserDataClear: subscribe,
    dispose: () => disposers.forEach((dispose) => dispose()),
  };
}
