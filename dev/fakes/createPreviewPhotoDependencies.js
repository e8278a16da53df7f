import { createImageConverter } from '@cercavila/app/organiser/services/createImageConverter.js';
import { createPhotoStore } from '@cercavila/app/organiser/services/createPhotoStore.js';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { browserFileSystem } from './browserFileSystem.js';

/** In a browser, Expo's picker is a file input and its manipulator is a canvas. */
export function createPreviewPhotoDependencies() {
  return {
    // A copy, so that a screenshot scene can replace its functions.
    imagePicker: { ...ImagePicker },
    imageConverter: createImageConverter({
      manipulator: ImageManipulator,
      loadImage: Image.loadAsync,
      isJpegBackgroundBlack: true,
    }),
    fileSystem: browserFileSystem,
    createPhotoStore,
  };
}
