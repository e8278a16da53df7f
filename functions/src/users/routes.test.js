import { setUpBackend } from '../../testing/setUpBackend.js';

const backend = setUpBackend();

test('getUser creates the record from the ID token', async () => {
  const member = await backend.createMember({ displayName: 'Anna Puig' });

  const { body } = await backend.callRoute('getUser', {}, member);

  expect(body.user).toMatchObject({ id: member.id, email: member.email, displayName: 'Anna Puig' });
});
