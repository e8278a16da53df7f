import { z } from 'zod';

import { createPersistedStore } from './createPersistedStore.js';

function createStorage(storedValue = null) {
  const storage = {
    storedValue,
    getItem: async () => storage.storedValue,
    setItem: async (key, value) => void (storage.storedValue = value),
  };
  return storage;
}

function createQueryStore(storage) {
  return createPersistedStore({
    storage,
    name: 'query',
    version: 1,
    fieldSchemas: { radiusKm: z.number(), freeOnly: z.boolean() },
    initialState: { radiusKm: 25, freeOnly: false, isLoading: false },
  });
}

async function readHydratedState(store) {
  await store.hydration;
  return store.getState();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('only the fields of fieldSchemas are stored, with the format version', async () => {
  const storage = createStorage();
  const store = createQueryStore(storage);
  await store.hydration;

  await store.setState({ radiusKm: 50, isLoading: true });

  expect(JSON.parse(storage.storedValue)).toEqual({
    version: 1,
    state: { radiusKm: 50, freeOnly: false },
  });
});

test('an unreadable field gets its initial value and the others are restored', async () => {
  const storage = createStorage('{"version":1,"state":{"radiusKm":"far","freeOnly":true}}');

  expect(await readHydratedState(createQueryStore(storage))).toMatchObject({
    radiusKm: 25,
    freeOnly: true,
  });
});

test.each(['{"version":1,"sta', 'null', '42', '{"version":1,"state":null}'])(
  'the stored text %j hydrates to the initial state',
  async (storedValue) => {
    const store = createQueryStore(createStorage(storedValue));

    expect(await readHydratedState(store)).toMatchObject({ radiusKm: 25, isHydrated: true });
  },
);

test('a change before hydration keeps the other stored fields', async () => {
  const storage = createStorage('{"version":1,"state":{"radiusKm":10,"freeOnly":true}}');
  const store = createQueryStore(storage);

  store.setState({ radiusKm: 50 });
  await store.hydration;

  expect(JSON.parse(storage.storedValue).state).toEqual({ radiusKm: 50, freeOnly: true });
});

test('the state changes in memory when storage is full', async () => {
  const storage = { ...createStorage(), setItem: () => Promise.reject(new Error('SQLITE_FULL')) };
  const store = createQueryStore(storage);
  await store.hydration;

  await store.setState({ radiusKm: 50 });

  expect(store.getState().radiusKm).toBe(50);
});
