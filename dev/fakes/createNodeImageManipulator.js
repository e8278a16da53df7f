/* global importInNode */

/** Returns a fake of expo-image-manipulator's ImageManipulator that really decodes and encodes. */
export function createNodeImageManipulator(fileSystem) {
  const importCodec = () => importInNode('@cercavila/dev/testing/imageCodec.js');

  async function decodeFile(uri) {
    const { decodeImage } = await importCodec();
    return decodeImage(await fileSystem.readBytes(uri));
  }

  function createImageRef(pixels, { width, height }) {
    async function saveAsync(options) {
      const { encodeImage } = await importCodec();
      const bytes = await encodeImage(pixels, { width, height, ...options });
      return { uri: fileSystem.writeCacheFile(bytes), width, height };
    }
    return { width, height, saveAsync, release() {} };
  }

  function manipulate(uri) {
    const decoding = decodeFile(uri);
    let outputSize = null;
    return {
      resize(size) {
        outputSize = size;
        return this;
      },
      async renderAsync() {
        const pixels = await decoding;
        return createImageRef(pixels, outputSize ?? pixels.info);
      },
      release() {},
    };
  }

  return { manipulate };
}
