import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createImageConverter } from './createImageConverter.js';
import { createPhotoStore } from './createPhotoStore.js';
import { deviceFileSystem } from './deviceFileSystem.js';

export const devicePhotoDependencies = {
  imagePicker: ImagePicker,
  imageConverter: createImageConverter({
    manipulator: ImageManipulator,
    loadImage: Image.loadAsync,
    isJpegBackgroundBlack: Platform.OS === 'android',
  }),
  fileSystem: deviceFileSystem,
  createPhotoStore,
};
