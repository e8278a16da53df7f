import * as Location from 'expo-location';

function toCoordinates(position) {
  return position && { lat: position.coords.latitude, lng: position.coords.longitude };
}

export const deviceLocation = {
  /** Resolves to `granted`, `denied` or `undetermined`, without asking the user. */
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,

  /** Resolves to true if the user grants the permission. */
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,

  /**
   * Rejects if location services are off, and can stay pending where there is no signal.
   * With mayPrompt, Android first offers to turn the services on. isPrecise asks for 10 m, not 100.
   */
  async getCurrentCoordinates({ mayPrompt = true, isPrecise = false } = {}) {
    const accuracy = isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced;
    const options = { accuracy, mayShowUserSettingsDialog: mayPrompt };
    return toCoordinates(await Location.getCurrentPositionAsync(options));
  },

  /** Resolves to null if the phone has no recent position. */
  getLastKnownCoordinates: async () => toCoordinates(await Location.getLastKnownPositionAsync()),
};
