export const TEST_LOGINS = {
  member: { email: 'anna@example.cat', password: 'cercavila-dev', displayName: 'Anna Puig' },
  organiser: { email: 'jordi@example.cat', password: 'cercavila-dev', displayName: 'Jordi Serra' },
};

export async function seedTestLogins(backend) {
  return {
    member: await backend.createMember(TEST_LOGINS.member),
    organiser: await backend.createOrganiser({}, TEST_LOGINS.organiser),
  };
}
