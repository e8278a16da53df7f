import { getDistanceKm, isInRegion } from '@cercavila/functions/domain';

import { createPersistedStore } from '../../common/services/createPersistedStore.js';
import { CENTRE_ORIGIN, originSchema } from '../utils/origin.js';

export const POSITION_TIMEOUT_MS = 5000;
// A new origin reloads the list from its top, so positioning noise must not count as a move.
const MIN_MOVE_KM = 0.3;

/**
 * Keeps the search origin. `store` holds `{ origin, locationStatus }`, where locationStatus is
 * `pending`, `located`, `denied`, `outsideRegion` or `unavailable`.
 */
export function createOriginTracker({ storage, location }) {
  const store = createPersistedStore({
    storage,
    name: 'searchOrigin',
    version: 1,
    fieldSchemas: { origin: originSchema },
    initialState: { origin: CENTRE_ORIGIN, locationStatus: 'pending' },
  });
  const isOriginPicked = () => store.getState().origin.source === 'picked';
  let fallbackTimer;
  let isAwaitingPosition = false;

  function setStateUnlessPicked(state) {
    if (!isOriginPicked()) store.setState(state);
  }

  function applyPosition(coordinates) {
    if (!isInRegion(coordinates)) {
      setStateUnlessPicked({ origin: CENTRE_ORIGIN, locationStatus: 'outsideRegion' });
      return;
    }
    const { origin } = store.getState();
    const hasMoved = origin.source !== 'device' || getDistanceKm(origin, coordinates) > MIN_MOVE_KM;
    setStateUnlessPicked({
      origin: hasMoved ? { source: 'device', ...coordinates } : origin,
      locationStatus: 'located',
    });
  }

  /** Resolves to null if the read fails, as it does with location services off. */
  function readPosition(positionPromise) {
    return positionPromise.catch((error) => {
      console.warn('Failed to read the position', error);
      return null;
    });
  }

  async function applyFallback() {
    const coordinates = await readPosition(location.getLastKnownCoordinates());
    if (!isAwaitingPosition) return;
    if (coordinates) applyPosition(coordinates);
    else setStateUnlessPicked({ locationStatus: 'unavailable' });
  }

  async function locateDevice() {
    isAwaitingPosition = true;
    clearTimeout(fallbackTimer);
    fallbackTimer = setTimeout(applyFallback, POSITION_TIMEOUT_MS);
    // Closing Android's "turn on location" dialog resumes the app, which would open it again.
    const coordinates = await readPosition(location.getCurrentCoordinates({ mayPrompt: false }));
    clearTimeout(fallbackTimer);
    if (!coordinates) return applyFallback();
    isAwaitingPosition = false;
    applyPosition(coordinates);
  }

  /** Moves the origin to the phone's position, unless the user picked one. */
  async function refreshOrigin({ mayRequestPermission }) {
    await store.hydration;
    if (isOriginPicked()) return;

    let permissionStatus = await location.getPermissionStatus();
    if (permissionStatus === 'undetermined') {
      if (!mayRequestPermission) return;
      permissionStatus = (await location.requestPermission()) ? 'granted' : 'denied';
    }
    if (permissionStatus === 'granted') await locateDevice();
    else setStateUnlessPicked({ origin: CENTRE_ORIGIN, locationStatus: 'denied' });
  }

  /** With isDeviceLocation, the origin follows the phone again. */
  function pickOrigin({ lat, lng, label, isDeviceLocation }) {
    store.setState(
      isDeviceLocation
        ? { origin: { source: 'device', lat, lng }, locationStatus: 'located' }
        : { origin: { source: 'picked', lat, lng, label } },
    );
  }

  return { store, refreshOrigin, pickOrigin, dispose: () => clearTimeout(fallbackTimer) };
}
