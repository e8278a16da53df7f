import { updateUserSchema } from '@cercavila/functions/domain';
import { z } from 'zod';

import { createPersistedStore } from '../../common/services/createPersistedStore.js';

export const EMPTY_ACCOUNT_STATE = {
  cachedUser: null,
  pendingChanges: null,
  providerProfile: null,
};

/**
 * Returns the store of the last user that the server returned (`cachedUser`), the body of an
 * updateUser call that has not succeeded yet (`pendingChanges`), and a name that an identity
 * provider sent for a sign-in that has not succeeded yet (`providerProfile`).
 */
export function createAccountStore(storage) {
  return createPersistedStore({
    storage,
    name: 'account',
    version: 1,
    fieldSchemas: {
      cachedUser: z
        .looseObject({ id: z.string(), displayName: z.string(), isOrganiser: z.boolean() })
        .nullable(),
      pendingChanges: updateUserSchema.nullable(),
      providerProfile: z.object({ subject: z.string(), displayName: z.string() }).nullable(),
    },
    initialState: EMPTY_ACCOUNT_STATE,
  });
}
