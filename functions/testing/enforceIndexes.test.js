import { setUpBackend } from './setUpBackend.js';

const backend = setUpBackend();

test.each([
  ['an equality on an exempted field', (query) => query.where('title', '==', 'Fira')],
  ['an order by an exempted field', (query) => query.orderBy('updatedAt').limit(1)],
  [
    'an equality with an inequality',
    (query) => query.where('town', '==', 'Vic').where('startAt', '>', '2027'),
  ],
  [
    'the reverse order of a composite index',
    (query) => query.where('organiserId', '==', 'owner').orderBy('updatedAt', 'asc'),
  ],
])('a test backend refuses %s', async (_, buildQuery) => {
  const query = buildQuery(backend.db.collection('activities'));

  await expect(
    backend.db.runTransaction(async (transaction) => transaction.get(query)),
  ).rejects.toThrow('has no index');
  expect(() => query.get()).toThrow('has no index');
});
