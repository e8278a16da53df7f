import { getDistanceKm, isInRegion, REGION_CENTRE } from '@cercavila/functions/domain';
import fc from 'fast-check';

import { createViewport, getSearchArea } from './camera.js';
import { getCoordinatesAtOffset, TILE_POINTS, toPosition } from './projection.js';
import { CAMERA_BOUNDS } from './tileSet.js';

const SIZE = { width: 390, height: 540 };
const BARCELONA = { lat: 41.3874, lng: 2.1686 };
const TOULOUSE = { lat: 43.6, lng: 1.44 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

test('toPosition follows the standard XYZ tile scheme', () => {
  const { x, y } = toPosition(BARCELONA, 12);

  expect([Math.floor(x / TILE_POINTS), Math.floor(y / TILE_POINTS)]).toEqual([2072, 1529]);
});

test.each([
  ['a zoom above the maximum', { ...BARCELONA, zoom: 18 }, { ...BARCELONA, zoom: 12 }],
  ['a zoom below the minimum', { ...BARCELONA, zoom: 2 }, { ...BARCELONA, zoom: 7 }],
  ['the zoom outside Catalonia', { ...TOULOUSE, zoom: 12 }, { ...TOULOUSE, zoom: 9 }],
  [
    'a distant centre',
    { lat: 51.5, lng: -3, zoom: 8 },
    { lat: CAMERA_BOUNDS.north, lng: CAMERA_BOUNDS.west, zoom: 8 },
  ],
])('createViewport clamps %s', (name, target, expectedCamera) => {
  expect(createViewport(target, SIZE)).toEqual({ ...expectedCamera, ...SIZE });
});

test('createViewport centres on any coordinates in the region', () => {
  const regionCoordinates = fc
    .record({ lat: between(39.9, 43.7), lng: between(-1, 4.1) })
    .filter(isInRegion);

  fc.assert(
    fc.property(regionCoordinates, (coordinates) => {
      expect(createViewport({ ...coordinates, zoom: 11 }, SIZE)).toMatchObject(coordinates);
    }),
  );
});

test.each([5, 25, 100])('createViewport fits a radius of %d km to the width', (radiusKm) => {
  const viewport = createViewport({ ...REGION_CENTRE, radiusKm }, SIZE);

  const rightEdge = getCoordinatesAtOffset(viewport, { x: SIZE.width / 2, y: 0 });
  expect(radiusKm / getDistanceKm(REGION_CENTRE, rightEdge)).toBeCloseTo(0.9);
  expect(getSearchArea(viewport)).toEqual({ ...REGION_CENTRE, radiusKm });
});

test('getSearchArea limits radiusKm to what a search accepts', () => {
  expect(getSearchArea({ ...BARCELONA, ...SIZE, zoom: 7 }).radiusKm).toBe(100);
});
