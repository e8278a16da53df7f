import { isInRegion } from '@cercavila/functions/domain';

import { runWithTimeout } from '../../common/utils/runWithTimeout.js';

// Includes the time that the user takes to answer Android's "turn on location" dialog.
export const LOCATE_TIMEOUT_MS = 10_000;

async function readCoordinates(location) {
  const getCoordinates = () => location.getCurrentCoordinates({ isPrecise: true });
  try {
    return { coordinates: await runWithTimeout(LOCATE_TIMEOUT_MS, getCoordinates) };
  } catch (error) {
    // getCurrentCoordinates rejects when location services are off.
    if (error.code !== 'timeout') return { failure: 'disabled' };
    const coordinates = await location.getLastKnownCoordinates();
    return coordinates ? { coordinates } : { failure: 'timeout' };
  }
}

/**
 * Resolves to `{ coordinates }`, or to a `{ failure }` of `denied`, `disabled`, `timeout` or
 * `outsideRegion`.
 */
export async function locateDevice(location) {
  if (!(await location.requestPermission())) return { failure: 'denied' };
  const result = await readCoordinates(location);
  return result.coordinates && !isInRegion(result.coordinates)
    ? { failure: 'outsideRegion' }
    : result;
}
