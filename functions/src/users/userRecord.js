import { isDeepStrictEqual } from 'node:util';

import { serialiseUser } from './serialiseUser.js';
import {
  buildUserDocument,
  getOrganiserProfileRef,
  getUserRef,
  runMemberTransaction,
} from './userDocument.js';

/** The first token after sign-up has no name yet, so a later one fills an empty displayName. */
function applyTokenClaims(storedUser, caller, now) {
  const newUser = buildUserDocument(caller, now);
  return {
    ...newUser,
    ...storedUser,
    email: newUser.email,
    displayName: storedUser?.displayName || newUser.displayName,
  };
}

function saveUser(context, caller, changes) {
  return runMemberTransaction(context, caller, (transaction, storedUser) => {
    const user = { ...applyTokenClaims(storedUser, caller, context.clock.now()), ...changes };
    transaction.set(getUserRef(context.db, caller.id), user);
    return user;
  });
}

async function buildUserResponse(db, user) {
  const profileSnapshot = user.isOrganiser ? await getOrganiserProfileRef(db, user.id).get() : null;
  return { user: serialiseUser(user, profileSnapshot?.data()) };
}

/** Writes only if the record is missing or behind the token, and never during account deletion. */
export async function getUser(context, caller) {
  const { db, clock } = context;
  const storedUser = (await getUserRef(db, caller.id).get()).data();
  const user = applyTokenClaims(storedUser, caller, clock.now());
  const shouldSave = !user.isDeleting && !isDeepStrictEqual(user, storedUser);
  return buildUserResponse(db, shouldSave ? await saveUser(context, caller, {}) : user);
}

export async function updateUser(context, caller, changes) {
  return buildUserResponse(context.db, await saveUser(context, caller, changes));
}
