import { createHash, randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createMissingOriginalError } from './mediaErrors.js';

const HASH_CHUNK_BYTES = 256 * 1024;
const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;

function getTemporaryDirectory({ dataDirectory }) {
  return path.join(dataDirectory, 'tmp');
}

export function getUploadDirectory({ dataDirectory }) {
  return path.join(dataDirectory, 'uploads');
}

export function getUploadPath(config, uploadId) {
  return path.join(getUploadDirectory(config), uploadId);
}

export function getOriginalPath({ dataDirectory }, { originalPath }) {
  return path.join(dataDirectory, originalPath);
}

const RENDITION_SUFFIXES = {
  image: { thumbnail: 'thumbnail.webp', display: 'display.jpg' },
  video: { thumbnail: 'thumbnail.webp', display: 'display.mp4' },
};

function joinRenditionPath({ dataDirectory }, id, suffix) {
  // A UUIDv7 begins with its time; its random end spreads files evenly.
  return path.join(
    dataDirectory,
    'renditions',
    id.slice(-2),
    `${id}-${suffix}`,
  );
}

export function getRenditionPath(config, { id, kind }, variant) {
  return joinRenditionPath(config, id, RENDITION_SUFFIXES[kind][variant]);
}

export function listPossibleRenditionPaths(config, photoId) {
  return Object.values(RENDITION_SUFFIXES)
    .flatMap(Object.values)
    .map(suffix => joinRenditionPath(config, photoId, suffix));
}

/** A `catch` handler that turns a missing file into null. */
export function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

export async function hasFile(filePath) {
  return (await fs.stat(filePath).catch(ignoreMissingFile)) !== null;
}

/** Returns the path of a photo's original, which must exist. */
export async function locateOriginal(config, photo) {
  const originalPath = getOriginalPath(config, photo);
  if (!(await hasFile(originalPath))) {
    throw createMissingOriginalError(photo);
  }
  return originalPath;
}

/** Returns the file's SHA-256 as a Buffer. */
export async function hashFile(filePath) {
  const hash = createHash('sha256');
  // A read stream would allocate a buffer for every chunk.
  const buffer = Buffer.allocUnsafe(HASH_CHUNK_BYTES);
  const handle = await fs.open(filePath);
  try {
    let bytesRead;
    do {
      ({ bytesRead } = await handle.read({ buffer }));
      hash.update(buffer.subarray(0, bytesRead));
    } while (bytesRead > 0);
  } finally {
    await handle.close();
  }
  return hash.digest();
}

/** Flushes a file's content, or a directory's entries, to the disk. */
export async function flushToDisk(targetPath) {
  const handle = await fs.open(targetPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/**
 * Calls `operation` with an unused path on DATA_DIR's file system, and then
 * deletes whatever it left there.
 */
export async function withTemporaryPath(config, operation) {
  const directory = getTemporaryDirectory(config);
  await fs.mkdir(directory, { recursive: true });
  const temporaryPath = path.join(directory, randomUUID());
  try {
    return await operation(temporaryPath);
  } finally {
    await fs.rm(temporaryPath, { force: true });
  }
}

/** Copies a file, without using space where the file system can share blocks. */
export function copyFile(sourcePath, targetPath) {
  return fs.copyFile(sourcePath, targetPath, constants.COPYFILE_FICLONE);
}

/** Renames a flushed file so that `targetPath` survives a power failure. */
export async function moveDurably(sourcePath, targetPath) {
  const directory = path.dirname(targetPath);
  const firstCreatedDirectory = await fs.mkdir(directory, { recursive: true });
  await fs.rename(sourcePath, targetPath);

  // Each new directory is itself an entry of its parent.
  const lastChangedDirectory = path.dirname(
    firstCreatedDirectory ?? targetPath,
  );
  let changedDirectory = targetPath;
  do {
    changedDirectory = path.dirname(changedDirectory);
    await flushToDisk(changedDirectory);
  } while (changedDirectory !== lastChangedDirectory);
}

/** Writes each of `renditions` (variant to bytes) so that none is seen partial. */
export async function writeRenditions(config, photo, renditions) {
  for (const [variant, content] of Object.entries(renditions)) {
    const targetPath = getRenditionPath(config, photo, variant);
    await withTemporaryPath(config, async temporaryPath => {
      // Unflushed, the file could be empty after a power failure.
      await fs.writeFile(temporaryPath, content, { flush: true });
      await fs.mkdir(path.dirname(targetPath), { recursive: true });
      await fs.rename(temporaryPath, targetPath);
    });
  }
}

/** Deletes the files of `directory` last modified over `ageMs` ago. */
export async function deleteFilesOlderThan(directory, ageMs) {
  const fileNames = await fs.readdir(directory).catch(ignoreMissingFile);
  for (const fileName of fileNames ?? []) {
    const filePath = path.join(directory, fileName);
    const stats = await fs.stat(filePath).catch(ignoreMissingFile);
    if (stats && Date.now() - stats.mtimeMs > ageMs) {
      await fs.rm(filePath, { force: true });
    }
  }
}

/** Deletes what a killed process left behind. */
export function deleteStaleTemporaryFiles(config) {
  return deleteFilesOlderThan(
    getTemporaryDirectory(config),
    TEMPORARY_FILE_LIFETIME_MS,
  );
}
