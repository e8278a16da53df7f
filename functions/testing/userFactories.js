import { randomUUID } from 'node:crypto';

import { FORMAT_VERSION } from '../src/collections.js';
import { getAuthEmulatorUrl } from '../src/emulators.js';
import {
  buildUserDocument,
  getOrganiserProfileRef,
  getUserRef,
} from '../src/users/userDocument.js';

/** Creates an account in the Auth emulator. Returns `{ id, email, password, displayName, idToken }`. */
export async function createMember(overrides = {}) {
  const account = {
    email: `anna.${randomUUID().slice(0, 8)}@example.cat`,
    password: randomUUID(),
    displayName: 'Anna Puig',
    ...overrides,
  };
  const response = await fetch(
    `${getAuthEmulatorUrl()}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...account, returnSecureToken: true }),
    },
  );
  const { localId, idToken, error } = await response.json();
  if (error) throw new Error(`accounts:signUp failed for ${account.email}: ${error.message}`);
  return { ...account, id: localId, idToken };
}

/** Creates a member with an organiser profile. Returns the member plus `profile`. */
export async function createOrganiser({ db, clock }, profileOverrides = {}, memberOverrides = {}) {
  const member = await createMember(memberOverrides);
  const profile = {
    userId: member.id,
    name: 'Ateneu de Cardona',
    kind: 'association',
    town: 'Cardona',
    website: null,
    ...profileOverrides,
  };
  await db
    .batch()
    .set(getUserRef(db, member.id), {
      ...buildUserDocument(member, clock.now()),
      isOrganiser: true,
    })
    .set(getOrganiserProfileRef(db, member.id), { ...profile, formatVersion: FORMAT_VERSION })
    .commit();
  return { ...member, profile };
}
