import { z } from 'zod';

import { createPersistedStore } from '../../common/services/createPersistedStore.js';

/**
 * Returns the store that knows the signed-in `user` without waiting for Firebase.
 * `dataOwnerId` is the user whose data is on the phone; it outlives a lapsed session.
 * `isSignOutPending` is true from a sign-out until Firebase has removed its stored user.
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
    },
    initialState: {
      user: null,
      isEmailVerified: false,
      dataOwnerId: null,
      isSignOutPending: false,
    },
  });
}
