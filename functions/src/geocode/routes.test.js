import { setUpBackend } from '../../testing/setUpBackend.js';

const backend = setUpBackend();

const THEATRE = {
  addressText: 'Teatre l’Atlàntida, Carrer Nou 4',
  town: 'Vic',
  lat: 41.92,
  lng: 2.25,
};

async function geocode(body) {
  return (await backend.callRoute('geocode', body)).body.results;
}

test('geocode finds a town for a visitor', async () => {
  const [result] = await geocode({ searchText: 'mataro' });

  expect(result).toEqual({
    label: 'Mataró',
    town: 'Mataró',
    lat: expect.closeTo(41.54, 1),
    lng: expect.closeTo(2.44, 1),
    kind: 'municipality',
    detail: 'Maresme',
  });
});

test('geocode names the town of coordinates', async () => {
  expect(await geocode({ lat: 41.375, lng: 2.135 })).toMatchObject([{ town: 'Barcelona' }]);
});

test('geocode offers the venue of several activities once', async () => {
  await backend.createPublishedActivities([
    THEATRE,
    THEATRE,
    { ...THEATRE, addressText: THEATRE.addressText.toUpperCase() },
  ]);

  const results = await geocode({ searchText: 'atlantida vic' });

  expect(results.filter(({ kind }) => kind === 'venue')).toEqual([
    {
      label: THEATRE.addressText,
      town: 'Vic',
      lat: 41.92,
      lng: 2.25,
      kind: 'venue',
      detail: 'Vic',
    },
  ]);
});

test('geocode ranks a venue after its town and before a bare address', async () => {
  await backend.createPublishedActivity(THEATRE);

  const [firstForTown] = await geocode({ searchText: 'vic' });
  const [firstForStreet] = await geocode({ searchText: 'Carrer Nou 4, Vic' });

  expect([firstForTown.kind, firstForStreet.kind]).toEqual(['municipality', 'venue']);
});

test('geocode ranks a venue before towns that match only with a typo', async () => {
  await backend.createPublishedActivity({ addressText: 'MACBA', town: 'Barcelona' });

  expect((await geocode({ searchText: 'macba' }))[0].label).toBe('MACBA');
});

test('geocode offers a venue published after an earlier search', async () => {
  await geocode({ searchText: 'atlantida' });
  await backend.createPublishedActivity(THEATRE);

  expect(await geocode({ searchText: 'atlantida' })).toHaveLength(1);
});

test('geocode omits the venues of drafts and of approximate locations', async () => {
  await backend.createPublishedActivities([
    { ...THEATRE, status: 'draft' },
    { ...THEATRE, isLocationApproximate: true },
  ]);

  expect(await geocode({ searchText: 'atlantida' })).toEqual([]);
});

test.each([
  ['lng', { lat: 41.4 }],
  ['lat', { lat: 91, lng: 2 }],
  ['searchText', { searchText: 'a'.repeat(201) }],
])('geocode rejects an invalid %s', async (field, requestBody) => {
  const { status, body } = await backend.callRoute('geocode', requestBody);

  expect(status).toBe(400);
  expect(Object.keys(body.error.fieldErrors)).toEqual([field]);
});
