import { REGION_CENTRE } from '@cercavila/functions/domain';

import { LOCATE_TIMEOUT_MS, locateDevice } from './locateDevice.js';

const VIC = { lat: 41.93, lng: 2.25 };
const WORKING_LOCATION = {
  requestPermission: async () => true,
  getCurrentCoordinates: async () => REGION_CENTRE,
  getLastKnownCoordinates: async () => VIC,
};
const NO_SIGNAL = { getCurrentCoordinates: () => new Promise(() => {}) };

jest.useFakeTimers();

test.each([
  ['a position', {}, { coordinates: REGION_CENTRE }],
  ['no permission', { requestPermission: async () => false }, { failure: 'denied' }],
  [
    'location services off',
    { getCurrentCoordinates: () => Promise.reject(new Error('Services are disabled')) },
    { failure: 'disabled' },
  ],
  [
    'a position in London',
    { getCurrentCoordinates: async () => ({ lat: 51.5, lng: 0 }) },
    { failure: 'outsideRegion' },
  ],
  ['no signal and a last known position', NO_SIGNAL, { coordinates: VIC }],
  [
    'no signal and no last known position',
    { ...NO_SIGNAL, getLastKnownCoordinates: async () => null },
    { failure: 'timeout' },
  ],
])('locateDevice with %s', async (name, overrides, expectedResult) => {
  const resultPromise = locateDevice({ ...WORKING_LOCATION, ...overrides });
  await jest.advanceTimersByTimeAsync(LOCATE_TIMEOUT_MS);

  expect(await resultPromise).toEqual(expectedResult);
});
