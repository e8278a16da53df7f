import { randomUUID } from 'node:crypto';

import { readAllDocuments } from '../../testing/readAllDocuments.js';
import { setUpBackend } from '../../testing/setUpBackend.js';

const backend = setUpBackend();
let member;

async function sendSuggestion(overrides) {
  const body = { id: randomUUID(), message: 'Afegiu l’agenda de Cardona.', ...overrides };
  return (await backend.callRoute('sendSuggestion', body, member)).status;
}

const sendConcurrently = (count, overrides) =>
  Promise.all(Array.from({ length: count }, () => sendSuggestion(overrides)));
const readSuggestions = async () => Object.values(await readAllDocuments(backend));

beforeEach(async () => {
  member = await backend.createMember();
});

test('20 concurrent suggestions store exactly 5', async () => {
  const statuses = await sendConcurrently(20);

  expect(statuses.sort()).toEqual([...Array(5).fill(200), ...Array(15).fill(429)]);
  expect(await readSuggestions()).toHaveLength(5);
});

test('concurrent requests with one id store one suggestion', async () => {
  const statuses = await sendConcurrently(3, { id: randomUUID() });

  expect(statuses).toEqual([200, 200, 200]);
  expect(await readSuggestions()).toHaveLength(1);
});

test('a repeated id stores the edited message, also at the limit', async () => {
  const id = randomUUID();
  await sendSuggestion({ id });
  await sendConcurrently(4);

  expect(await sendSuggestion({ id, message: 'An edited message' })).toBe(200);

  const matches = (await readSuggestions()).filter((suggestion) => suggestion.id === id);
  expect(matches).toMatchObject([{ userId: member.id, message: 'An edited message' }]);
});

test('the limit resets at midnight in Madrid', async () => {
  await sendConcurrently(5);

  backend.clock.setNow('2027-01-13T22:59:59Z');
  expect(await sendSuggestion()).toBe(429);

  backend.clock.setNow('2027-01-13T23:00:00Z');
  expect(await sendSuggestion()).toBe(200);
});
