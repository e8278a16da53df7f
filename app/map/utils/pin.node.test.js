import { findTown, KM_PER_LATITUDE_DEGREE, searchPlaces } from '@cercavila/functions/domain';

import { createDevicePin, createInitialPin, createMovedPin, createSuggestionPin } from './pin.js';

const LLEIDA = findTown('Lleida');

function getCoordinatesSouthOfLleida(distanceKm) {
  return { lat: LLEIDA.lat - distanceKm / KM_PER_LATITUDE_DEGREE, lng: LLEIDA.lng };
}

function createSearchedPin(searchText, previousPin) {
  return createSuggestionPin(searchPlaces(searchText)[0], previousPin);
}

test.each([
  ['municipality', true],
  ['neighbourhood', true],
  ['locality', true],
  ['address', true],
  ['venue', false],
  ['coordinates', false],
])('a suggestion of kind %s has isApproximate %s', (kind, expectedValue) => {
  expect(createSuggestionPin({ ...LLEIDA, kind }).isApproximate).toBe(expectedValue);
});

test.each([
  ['venue', 0.3, 'Suggestion', false],
  ['venue', 1, 'Lleida', false],
  ['address', 2, 'Suggestion', true],
  ['municipality', 1, 'Lleida', false],
  ['coordinates', 0, 'Suggestion', false],
  ['coordinates', 0.1, 'Lleida', false],
])(
  'a %s moved by %d km is named %s, with isApproximate %s',
  (kind, distanceKm, label, isApproximate) => {
    const previousPin = createSuggestionPin({ ...LLEIDA, label: 'Suggestion', kind });

    const pin = createMovedPin(getCoordinatesSouthOfLleida(distanceKm), previousPin);

    expect(pin).toMatchObject({ place: { label, town: 'Lleida' }, isApproximate });
  },
);

test.each([
  ['Salt', 'Carrer Major 1'],
  ['Olot', 'Olot'],
])('an address of Girona moved to %s takes that town, and is named %s', (town, expectedLabel) => {
  const pin = createMovedPin(findTown(town), createSearchedPin('Carrer Major 1, Girona'));

  expect(pin.place).toMatchObject({ label: expectedLabel, town });
});

test.each([
  ['pasted coordinates', (addressPin) => createSearchedPin('41.61402, 0.62581', addressPin)],
  [
    'the device location',
    (addressPin) => createDevicePin({ lat: 41.61402, lng: 0.62581 }, addressPin),
  ],
])('an address keeps its label and becomes exact with %s', (name, createExactPin) => {
  const pin = createExactPin(createSearchedPin('Carrer Major 1, Lleida'));

  expect(pin).toMatchObject({
    coordinates: { lat: 41.61402, lng: 0.62581 },
    place: { label: 'Carrer Major 1', kind: 'address' },
    isApproximate: false,
  });
});

test('pasted coordinates of another town replace the address', () => {
  const pin = createSearchedPin('41.93, 2.25', createSearchedPin('Carrer Major 1, Lleida'));

  expect(pin.place).toMatchObject({ kind: 'coordinates', town: 'Vic' });
});

test.each([
  ['Carrer Major 1', true, 'Carrer Major 1'],
  ['Carrer Major 1', false, 'Carrer Major 1'],
  ['', true, 'Lleida'],
  ['', false, 'Lleida'],
])(
  'a saved location with address "%s" keeps isApproximate %s',
  (addressText, isApproximate, label) => {
    const pin = createInitialPin({ coordinates: LLEIDA, addressText, isApproximate });

    expect(pin).toMatchObject({ place: { label }, isApproximate });
  },
);
