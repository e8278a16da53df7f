/* global importInNode */

/**
 * Returns fakes that really decode and encode: `manipulator` of expo-image-manipulator's
 * ImageManipulator, and `loadImage` of expo-image's Image.loadAsync.
 */
export function createNodeImageModules(fileSystem) {
  const importCodec = () => importInNode('@cercavila/dev/testing/imageCodec.js');

  function createImageRef(pixels, { width, height }) {
    async function saveAsync(options) {
      const { encodeImage } = await importCodec();
      const bytes = await encodeImage(pixels, { width, height, ...options });
      return { uri: fileSystem.writeCacheFile(bytes), width, height };
    }
    return { pixels, width, height, saveAsync, release() {} };
  }

  async function loadImage(uri, options) {
    const { decodeImage } = await importCodec();
    const pixels = await decodeImage(await fileSystem.readBytes(uri), options);
    return createImageRef(pixels, pixels.info);
  }

  function manipulate(source) {
    const input = typeof source === 'string' ? loadImage(source) : source;
    let outputSize = null;
    return {
      resize(size) {
        outputSize = size;
        return this;
      },
      async renderAsync() {
        const { pixels } = await input;
        return createImageRef(pixels, outputSize ?? pixels.info);
      },
      release() {},
    };
  }

  return { manipulator: { manipulate }, loadImage };
}
