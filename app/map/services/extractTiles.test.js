// jest-expo backs expo-file-system with the package's own in-memory mock.
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { strToU8, zipSync } from 'fflate';

import { extractTiles } from './extractTiles.js';

const TILE_COUNT = 40;

function bundleArchive(hash) {
  const entries = Array.from({ length: TILE_COUNT }, (_, y) => [`7-64-${y}.png`, strToU8(hash)]);
  const archive = new File(Paths.document, `${hash}.zip`);
  archive.write(zipSync(Object.fromEntries(entries), { level: 0 }));
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ name: 'tiles', type: 'zip', hash, uri: archive.uri });
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: archive.uri });
}

function expectTiles(directoryUri, expectedContent) {
  const tiles = new Directory(directoryUri).list().filter(({ name }) => name.endsWith('.png'));
  expect(tiles.map((tile) => tile.textSync())).toEqual(Array(TILE_COUNT).fill(expectedContent));
}

beforeEach(() => {
  Paths.cache.list().forEach((entry) => entry.delete());
  bundleArchive('first');
});

test('writes every tile of the archive', async () => {
  expectTiles(await extractTiles(jest.fn()), 'first');
});

test('releases the event loop between batches', async () => {
  const events = [];

  await extractTiles((fraction) => {
    events.push(fraction);
    setTimeout(() => events.push('timer'));
  });

  expect(events).toEqual([0, 'timer', 0.4, 'timer', 0.8, 'timer']);
});

test('extracts only once', async () => {
  await extractTiles(jest.fn());
  const onProgress = jest.fn();

  await extractTiles(onProgress);

  expect(onProgress).not.toHaveBeenCalled();
});

test('repeats an extraction that stopped halfway', async () => {
  const interruptedExtraction = extractTiles((fraction) => {
    if (fraction > 0.5) throw new Error('Killed');
  });
  await expect(interruptedExtraction).rejects.toThrow('Killed');

  expectTiles(await extractTiles(jest.fn()), 'first');
});

test.each([
  ['one tile', (directoryUri) => new File(directoryUri, '7-64-3.png')],
  ['the directory', (directoryUri) => new Directory(directoryUri)],
])('restores the tiles after the system deletes %s', async (name, getEntry) => {
  getEntry(await extractTiles(jest.fn())).delete();

  expectTiles(await extractTiles(jest.fn()), 'first');
});

test('replaces the tiles of an older archive', async () => {
  const oldDirectoryUri = await extractTiles(jest.fn());
  bundleArchive('second');

  expectTiles(await extractTiles(jest.fn()), 'second');
  expect(new Directory(oldDirectoryUri).exists).toBe(false);
});
