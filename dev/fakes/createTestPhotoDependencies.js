import { createImageConverter } from '@cercavila/app/organiser/services/createImageConverter.js';
import { createPhotoStore } from '@cercavila/app/organiser/services/createPhotoStore.js';

import { createFakeImagePicker } from './createFakeImagePicker.js';
import { createMemoryFileSystem } from './createMemoryFileSystem.js';
import { createNodeImageModules } from './createNodeImageModules.js';

/** Returns the app's own converter and PhotoStore, on fakes of the native modules. */
export function createTestPhotoDependencies() {
  const fileSystem = createMemoryFileSystem();
  return {
    imagePicker: createFakeImagePicker(),
    imageConverter: createImageConverter({
      ...createNodeImageModules(fileSystem),
      isJpegBackgroundBlack: true,
    }),
    fileSystem,
    createPhotoStore,
  };
}
