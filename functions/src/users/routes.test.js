import { interruptWrites } from '../../testing/interruptWrites.js';
import { searchActivities } from '../../testing/searchHelpers.js';
import { setUpBackend } from '../../testing/setUpBackend.js';
import { getUser } from './userRecord.js';

// An interruption is logged as an internal error.
jest.mock('firebase-functions/logger');

const PROFILE = { name: 'Colla Gegantera', kind: 'association', town: 'Solsona', website: null };

const backend = setUpBackend();

describe('getUser', () => {
  test('creates the record from the ID token', async () => {
    const member = await backend.createMember({ displayName: 'Anna Puig' });

    const { body } = await backend.callRoute('getUser', {}, member);

    expect(body.user).toEqual({
      id: member.id,
      email: member.email,
      displayName: 'Anna Puig',
      language: 'ca',
      isOrganiser: false,
      createdAt: backend.clock.now().toISOString(),
      organiserProfile: null,
    });
  });

  test('writes on the first call only', async () => {
    const member = await backend.createMember();
    const runTransaction = jest.spyOn(backend.db, 'runTransaction');

    await backend.callRoute('getUser', {}, member);
    backend.clock.setNow('2027-02-01T00:00:00Z');
    await backend.callRoute('getUser', {}, member);

    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  test('takes email from every token, and displayName only while it is empty', async () => {
    const { id } = await backend.createMember();
    await getUser(backend, { id, email: 'old@example.cat', displayName: '' });
    await getUser(backend, { id, email: 'old@example.cat', displayName: 'Anna' });

    const { user } = await getUser(backend, { id, email: 'new@example.cat', displayName: 'Pau' });

    expect(user).toMatchObject({ email: 'new@example.cat', displayName: 'Anna' });
  });
});

test('updateUser changes displayName and language, and no other field', async () => {
  const member = await backend.createMember();
  const changes = { displayName: ' Núria ', isOrganiser: true, email: 'other@example.cat' };

  await backend.callRoute('updateUser', changes, member);
  await backend.callRoute('updateUser', { language: 'en' }, member);

  expect((await backend.callRoute('getUser', {}, member)).body.user).toMatchObject({
    displayName: 'Núria',
    language: 'en',
    isOrganiser: false,
    email: member.email,
  });
});

describe('saveOrganiserProfile', () => {
  test('makes a member an organiser', async () => {
    const member = await backend.createMember();

    const { body } = await backend.callRoute('saveOrganiserProfile', PROFILE, member);

    expect([body.user.isOrganiser, body.user.organiserProfile]).toEqual([true, PROFILE]);
    expect((await backend.callRoute('getUser', {}, member)).body).toEqual(body);
  });

  test("renames all of the organiser's activities when retried after the first batch", async () => {
    const organiser = await backend.createOrganiser();
    await backend.createPublishedActivities([
      {},
      ...Array(450).fill({ organiserId: organiser.id }),
    ]);
    const saveProfile = () => backend.callRoute('saveOrganiserProfile', PROFILE, organiser);
    const countRenamed = async () =>
      (await searchActivities(backend, { searchText: PROFILE.name })).totalCount;

    await interruptWrites(backend, 2, saveProfile);
    expect(await countRenamed()).toBe(200);

    await saveProfile();
    expect(await countRenamed()).toBe(450);
  });
});
