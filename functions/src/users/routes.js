import { emptyBodySchema, updateUserSchema } from '../domain/index.js';
import { getOrganiserProfileRef, getUserRef, runMemberTransaction } from './userDocument.js';

async function saveUser(context, caller, changes) {
  const user = await runMemberTransaction(context, caller, (transaction, storedUser) => {
    const nextUser = { ...storedUser, ...changes };
    transaction.set(getUserRef(context.db, caller.id), nextUser);
    return nextUser;
  });
  const profile = await getOrganiserProfileRef(context.db, caller.id).get();
  return { user: { ...user, organiserProfile: profile.data() ?? null } };
}

export function createUserRoutes(context) {
  return [
    {
      name: 'getUser',
      access: 'member',
      schema: emptyBodySchema,
      handle: ({ caller }) => saveUser(context, caller, {}),
    },
    {
      name: 'updateUser',
      access: 'member',
      schema: updateUserSchema,
      handle: ({ caller, body }) => saveUser(context, caller, body),
    },
  ];
}
