import { LIMITS } from '@cercavila/functions/domain';

import { createHiddenOrganisers } from './createHiddenOrganisers.js';

function createFullService() {
  const service = createHiddenOrganisers({ storage: { getItem: () => null, setItem: () => {} } });
  for (let index = 0; index < LIMITS.maxHiddenOrganisers; index += 1) {
    service.hideOrganiser({ id: `organiser-${index}`, name: 'Ateneu' });
  }
  return service;
}

test.each([
  ['refuses a further organiser', 'another-organiser', false],
  ['accepts a hidden organiser again', 'organiser-0', true],
])('at the limit, hideOrganiser %s', (name, id, expectedResult) => {
  const { store, hideOrganiser } = createFullService();

  expect(hideOrganiser({ id, name: 'Ateneu' })).toBe(expectedResult);
  expect(store.getState().organisers).toHaveLength(LIMITS.maxHiddenOrganisers);
});

test('an unreadable stored organiser is dropped, and the others stay hidden', async () => {
  const organiser = { id: 'organiser-0', name: 'Ateneu' };
  const storedText = JSON.stringify({ state: { organisers: [{ id: 7 }, organiser] }, version: 1 });
  const storage = { getItem: async () => storedText, setItem: () => {} };
  const { store } = createHiddenOrganisers({ storage });

  await store.hydration;

  expect(store.getState().organisers).toEqual([organiser]);
});
