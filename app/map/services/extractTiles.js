import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

import tileArchive from '../assets/tiles.zip';

// Holds the number of tiles. It is written last, so an interrupted extraction has none.
const MANIFEST_NAME = 'tile-count.txt';
// File.write is synchronous, so the JavaScript thread is released after each batch.
const BATCH_SIZE = 16;

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Android frees space by deleting single files of the cache, so the files are counted. */
function isComplete(directory) {
  const manifest = new File(directory, MANIFEST_NAME);
  return manifest.exists && Number(manifest.textSync()) === directory.info().files.length - 1;
}

async function writeTiles(asset, directory, onProgress) {
  // The module's own Asset would keep the URI of a cached copy that the system has deleted since.
  const { localUri } = await new Asset(asset).downloadAsync();
  const entries = Object.entries(unzipSync(await new File(localUri).bytes()));

  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    onProgress(index / entries.length);
    await yieldToEventLoop();
    for (const [fileName, bytes] of entries.slice(index, index + BATCH_SIZE)) {
      new File(directory, fileName).write(bytes);
    }
  }
  new File(directory, MANIFEST_NAME).write(String(entries.length));
}

/**
 * Extracts the bundled tiles to the cache, unless they are all there. Resolves to the URI of their
 * directory, which ends in a slash. `onProgress(fraction)` is called only during an extraction.
 */
export async function extractTiles(onProgress) {
  const asset = Asset.fromModule(tileArchive);
  const rootDirectory = new Directory(Paths.cache, 'map-tiles');
  const directory = new Directory(rootDirectory, asset.hash);
  if (!isComplete(directory)) {
    if (rootDirectory.exists) rootDirectory.delete();
    directory.create({ intermediates: true });
    await writeTiles(asset, directory, onProgress);
  }
  return directory.uri;
}
