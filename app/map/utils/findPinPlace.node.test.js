import { findTown, KM_PER_LATITUDE_DEGREE } from '@cercavila/functions/domain';

import { findPinPlace } from './findPinPlace.js';

const LLEIDA = findTown('Lleida');

test.each([
  ['venue', 0.3, 'Suggestion'],
  ['venue', 1, 'Lleida'],
  ['address', 2, 'Suggestion'],
  ['coordinates', 0, 'Suggestion'],
  ['coordinates', 0.1, 'Lleida'],
])('a %s moved by %d km is named %s', (kind, distanceKm, expectedLabel) => {
  const coordinates = { lat: LLEIDA.lat - distanceKm / KM_PER_LATITUDE_DEGREE, lng: LLEIDA.lng };

  const place = findPinPlace(coordinates, { ...LLEIDA, label: 'Suggestion', kind });

  expect(place).toMatchObject({ label: expectedLabel, town: 'Lleida' });
});

test.each([
  ['Salt', 'Carrer Major 1'],
  ['Olot', 'Olot'],
])('an address of Girona moved to %s takes that town, and is named %s', (town, expectedLabel) => {
  const address = { ...findTown('Girona'), label: 'Carrer Major 1', kind: 'address' };

  expect(findPinPlace(findTown(town), address)).toMatchObject({ label: expectedLabel, town });
});
