import { emptyBodySchema, organiserProfileSchema, updateUserSchema } from '../domain/index.js';
import { deleteOwnAccount } from './deleteAccount.js';
import { saveOrganiserProfile } from './saveOrganiserProfile.js';
import { getUser, updateUser } from './userRecord.js';

export function createUserRoutes(context) {
  return [
    {
      name: 'getUser',
      access: 'member',
      schema: emptyBodySchema,
      handle: ({ caller }) => getUser(context, caller),
    },
    {
      name: 'updateUser',
      access: 'member',
      schema: updateUserSchema,
      handle: ({ caller, body }) => updateUser(context, caller, body),
    },
    {
      name: 'saveOrganiserProfile',
      access: 'member',
      schema: organiserProfileSchema,
      handle: ({ caller, body }) => saveOrganiserProfile(context, caller, body),
    },
    {
      name: 'deleteAccount',
      // It verifies the token itself, because a retry carries the token of a deleted account.
      access: 'public',
      schema: emptyBodySchema,
      handle: ({ authenticate }) => deleteOwnAccount(context, authenticate),
    },
  ];
}
