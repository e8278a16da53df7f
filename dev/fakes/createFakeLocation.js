import { REGION_CENTRE } from '@cercavila/functions/domain';

/**
 * Returns a fake deviceLocation whose user answers the permission dialog with isGranted.
 * `moveTo(coordinates)` changes its position.
 */
export function createFakeLocation({ isGranted = true, coordinates = REGION_CENTRE } = {}) {
  let permissionStatus = 'undetermined';
  let currentCoordinates = coordinates;
  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      permissionStatus = isGranted ? 'granted' : 'denied';
      return isGranted;
    },
    getCurrentCoordinates: async () => currentCoordinates,
    getLastKnownCoordinates: async () => null,
    moveTo(nextCoordinates) {
      currentCoordinates = nextCoordinates;
    },
  };
}
