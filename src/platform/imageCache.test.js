import FastImage from '@d11/react-native-fast-image';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { OfflineManager } from '@maplibre/maplibre-react-native';
import { existsSync, rmSync, truncateSync } from 'node:fs';
import { dirname } from 'node:path';

import { createFile } from '../../test/fakes/nativeFiles';
import { MAP_TILE_DIRECTORY } from './directories';
import { imageCache } from './imageCache';
import { clearMapTileCache } from './mapTileCache.android';
import { limitMapTileCache, MAX_TILE_CACHE_BYTES } from './mapTileCache.ios';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/fakes/nativeFiles').createNativeFiles(),
);
jest.mock('@d11/react-native-fast-image', () => ({
  clearDiskCache: jest.fn(),
  clearMemoryCache: jest.fn(),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: { clearAmbientCache: jest.fn() },
}));

afterEach(() =>
  rmSync(dirname(CachesDirectoryPath), { force: true, recursive: true }),
);

test('measures images and map tiles', async () => {
  createFile(`${CachesDirectoryPath}/com.hackemist.SDImageCache/a/b`, '123');
  createFile(`${MAP_TILE_DIRECTORY}/0/0/0`, '45');
  expect(await imageCache.getSizeBytes()).toBe(5);
});

test('measures zero before anything is cached', async () => {
  expect(await imageCache.getSizeBytes()).toBe(0);
});

test('clears images from memory and disk', async () => {
  await imageCache.clear();
  expect(FastImage.clearMemoryCache).toHaveBeenCalled();
  expect(FastImage.clearDiskCache).toHaveBeenCalled();
});

test('clears map tiles on iOS', async () => {
  const path = createFile(`${MAP_TILE_DIRECTORY}/0/0/0`);
  await imageCache.clear();
  expect(existsSync(path)).toBe(false);
});

test.each([
  ['keeps', 'at', MAX_TILE_CACHE_BYTES, true],
  ['deletes', 'above', MAX_TILE_CACHE_BYTES + 1, false],
])(
  '%s iOS map tiles %s their limit',
  async (_verb, _relation, sizeBytes, isKept) => {
    const path = createFile(`${MAP_TILE_DIRECTORY}/0/0/0`);
    truncateSync(path, sizeBytes);
    await limitMapTileCache();
    expect(existsSync(path)).toBe(isKept);
  },
);

test('clears map tiles on Android', async () => {
  await clearMapTileCache();
  expect(OfflineManager.clearAmbientCache).toHaveBeenCalled();
});
