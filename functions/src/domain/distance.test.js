import { getDistanceKm, isInRegion } from './distance.js';

const BARCELONA = { lat: 41.3874, lng: 2.1686 };
const GIRONA = { lat: 41.9794, lng: 2.8214 };
const MADRID = { lat: 40.4168, lng: -3.7038 };

test('getDistanceKm returns the great-circle distance', () => {
  expect(getDistanceKm(BARCELONA, GIRONA)).toBeCloseTo(85.3, 1);
});

test('getDistanceKm returns 0 for equal coordinates', () => {
  expect(getDistanceKm(GIRONA, GIRONA)).toBe(0);
});

test.each([
  [GIRONA, true],
  [MADRID, false],
])('isInRegion(%j) is %s', (coordinates, expected) => {
  expect(isInRegion(coordinates)).toBe(expected);
});
