import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { COLLECTIONS } from './collections.js';
import { FIRESTORE_EMULATOR_PORT } from './emulators.js';

// The document's id and every owner field name this user.
const OWNER_ID = 'owner';
const DOCUMENT = {
  userId: OWNER_ID,
  ownerId: OWNER_ID,
  organiserId: OWNER_ID,
  status: 'published',
  isOrganiser: false,
};

const OPERATIONS = {
  get: (db, name) => db.collection(name).doc(OWNER_ID).get(),
  list: (db, name) => db.collection(name).get(),
  listOwn: (db, name) => db.collection(name).where('userId', '==', OWNER_ID).get(),
  listGroup: (db, name) => db.collectionGroup(name).get(),
  create: (db, name) => db.collection(name).add(DOCUMENT),
  update: (db, name) => db.collection(name).doc(OWNER_ID).update({ title: 'Changed' }),
  delete: (db, name) => db.collection(name).doc(OWNER_ID).delete(),
};

let environment;
let dbByRole;

beforeAll(async () => {
  // The SDK logs a warning for every denied write.
  setLogLevel('error');
  environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
    firestore: {
      host: '127.0.0.1',
      port: FIRESTORE_EMULATOR_PORT,
      rules: readFileSync(require.resolve('../../firestore.rules'), 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    await Promise.all(
      Object.values(COLLECTIONS).map((name) => db.collection(name).doc(OWNER_ID).set(DOCUMENT)),
    );
  });
  dbByRole = {
    visitor: environment.unauthenticatedContext().firestore(),
    member: environment.authenticatedContext('other-member').firestore(),
    owner: environment.authenticatedContext(OWNER_ID, { email_verified: true }).firestore(),
  };
});

afterAll(async () => {
  await environment.clearFirestore();
  await environment.cleanup();
});

function expectDenied(operationPromise) {
  return expect(operationPromise).rejects.toMatchObject({ code: 'permission-denied' });
}

describe.each(['visitor', 'member', 'owner'])('a client of the %s', (role) => {
  describe.each([...Object.values(COLLECTIONS), 'unknownCollection'])('in %s', (name) => {
    test.each(Object.keys(OPERATIONS))('cannot %s', async (operationName) => {
      await expectDenied(OPERATIONS[operationName](dbByRole[role], name));
    });
  });
});

test('a member cannot make themselves an organiser', async () => {
  const userRef = dbByRole.owner.collection(COLLECTIONS.users).doc(OWNER_ID);

  await expectDenied(userRef.update({ isOrganiser: true }));
});

test('a new member cannot create their record as an organiser', async () => {
  const userRef = dbByRole.member.collection(COLLECTIONS.users).doc('other-member');

  await expectDenied(userRef.set({ id: 'other-member', isOrganiser: true }));
});

test('a suspended organiser cannot delete their suspension', async () => {
  await expectDenied(dbByRole.owner.collection(COLLECTIONS.suspensions).doc(OWNER_ID).delete());
});
