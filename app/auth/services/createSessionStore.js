import { z } from 'zod';

import { createPersistedStore } from '../../common/services/createPersistedStore.js';

/**
 * Returns the store that knows the signed-in `user` without waiting for Firebase.
 * `dataOwnerId` is the user whose data is on the phone; it outlives a lapsed session.
 * `isSignOutPending` is true from a sign-out until Firebase has removed its stored user, and
 * `isDataClearPending` until the user's data is gone. The next start finishes what is pending.
 */
export function createSessionStore(storage) {
  return createPersistedStore({
    storage,
    name: 'session',
    version: 1,
    fieldSchemas: {
      user: z.object({ id: z.string(), email: z.string() }).nullable(),
      isEmailVerified: z.boolean(),
      dataOwnerId: z.string().nullable(),
      isSignOutPending: z.boolean(),
      isDataClearPending: z.boolean(),
    },
    initialState: {
      user: null,
      isEmailVerified: false,
      dataOwnerId: null,
      isSignOutPending: false,
      isDataClearPending: false,
    },
  });
}
