import { randomUUID } from 'node:crypto';
import {
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { ignoreMissingFile } from '../../media/storage.js';

// About 300 MB. Without a limit, a client could store all 45 million tiles.
const MAX_CACHED_TILES = 10_000;
const WRITES_PER_EVICTION = 250;

let writeCount = 0;

function getCacheDirectory(config) {
  return path.join(config.dataDirectory, 'cache', 'tiles');
}

/** Returns `{ content, ageMs }`, or null when `key` is not cached. */
export function readCachedTile(config, key) {
  const filePath = path.join(getCacheDirectory(config), key);
  return Promise.all([readFile(filePath), stat(filePath)]).then(
    ([content, { mtimeMs }]) => ({ content, ageMs: Date.now() - mtimeMs }),
    ignoreMissingFile,
  );
}

/** Deletes the oldest cached tiles in excess of `maxTileCount`. */
export async function evictOldestTiles(config, maxTileCount) {
  const directory = getCacheDirectory(config);
  const fileNames = await readdir(directory);
  if (fileNames.length <= maxTileCount) {
    return;
  }
  const files = [];
  for (const fileName of fileNames) {
    const filePath = path.join(directory, fileName);
    // Another process may evict a file at any time.
    const stats = await stat(filePath).catch(ignoreMissingFile);
    files.push({ filePath, mtimeMs: stats?.mtimeMs ?? 0 });
  }
  files.sort((a, b) => b.mtimeMs - a.mtimeMs);
  for (const { filePath } of files.slice(maxTileCount)) {
    await rm(filePath, { force: true });
  }
}

/** Stores a tile atomically, so that a reader never sees part of a file. */
export async function writeCachedTile(config, key, content) {
  const directory = getCacheDirectory(config);
  const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, path.join(directory, key));
  } finally {
    await rm(temporaryPath, { force: true });
  }
  if (writeCount++ % WRITES_PER_EVICTION === 0) {
    await evictOldestTiles(config, MAX_CACHED_TILES);
  }
}
