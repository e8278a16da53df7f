const importSampleImages = () => importInNode('@cercavila/dev/testing/sampleImages.js');

/** Writes one of SAMPLE_IMAGES to the fake file system, and returns it as the picker would. */
export async function createPickedImage(fileSystem, sampleName) {
  const { mimeType, bytes } = await (await importSampleImages()).createSampleImage(sampleName);
  return { uri: fileSystem.writeCacheFile(bytes), mimeType };
}

/** Downloads a photo, and returns `{ format, width, height, hasExif, dominantColor }`. */
export async function inspectPhoto(url) {
  const bytes = await (await fetch(url)).arrayBuffer();
  return (await importSampleImages()).inspectImage(bytes);
}
