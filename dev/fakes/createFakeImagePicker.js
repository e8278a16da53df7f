/**
 * Returns a fake expo-image-picker. Its `state` decides what the user does: whether permissions are
 * granted, which image is picked (null cancels), and which one Android has pending.
 */
export function createFakeImagePicker() {
  const state = { isGranted: true, image: null, pendingImage: null };
  const toResult = (image) => ({ canceled: !image, assets: image && [image] });
  const requestPermission = async () => ({ granted: state.isGranted });
  const launchPicker = async () => toResult(await state.image);

  return {
    state,
    requestCameraPermissionsAsync: requestPermission,
    requestMediaLibraryPermissionsAsync: requestPermission,
    launchCameraAsync: launchPicker,
    launchImageLibraryAsync: launchPicker,
    async getPendingResultAsync() {
      const { pendingImage } = state;
      state.pendingImage = null;
      return pendingImage && toResult(pendingImage);
    },
  };
}
