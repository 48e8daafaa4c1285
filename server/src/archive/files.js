import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../http/ApiError.js';
import {
  copyFile,
  flushToDisk,
  ignoreMissingFile,
  moveDurably,
} from '../media/storage.js';
import { isSystemName } from './fileNames.js';

const PARTIAL_SUFFIX = '.partial';

/** True if `candidatePath` is `directory` or is below it. Both are absolute. */
export function isInside(candidatePath, directory) {
  return path.relative(directory, candidatePath).split(path.sep)[0] !== '..';
}

/** True if `directory` does not exist, or holds only system files. */
export async function isUnusedDirectory(directory) {
  const names = await readdir(directory).catch(ignoreMissingFile);
  return (names ?? []).every(isSystemName);
}

/** Creates `directory` for its owner only, since it will hold private photos. */
export function createPrivateDirectory(directory) {
  return mkdir(directory, { recursive: true, mode: 0o700 });
}

/** Returns the paths of the files below `root`/`directory`, relative to `root`. */
export async function listFiles(root, directory) {
  const entries = await readdir(path.join(root, directory), {
    withFileTypes: true,
  }).catch(ignoreMissingFile);
  const pathLists = [];
  for (const entry of entries ?? []) {
    const entryPath = path.posix.join(directory, entry.name);
    const target = entry.isSymbolicLink()
      ? await stat(path.join(root, entryPath)).catch(ignoreMissingFile)
      : entry;
    pathLists.push(
      target?.isDirectory() ? await listFiles(root, entryPath) : [entryPath],
    );
  }
  return pathLists.flat();
}

/** Calls `write(partialPath)`, so that `targetPath` is never seen incomplete. */
export async function writeAtomically(targetPath, write) {
  const partialPath = targetPath + PARTIAL_SUFFIX;
  await createPrivateDirectory(path.dirname(targetPath));
  // A leftover copy of a read-only file cannot be overwritten.
  await rm(partialPath, { force: true });
  try {
    await write(partialPath);
    await flushToDisk(partialPath);
    await moveDurably(partialPath, targetPath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

export function copyAtomically(sourcePath, targetPath) {
  return writeAtomically(targetPath, partialPath =>
    copyFile(sourcePath, partialPath),
  );
}

export async function assertFileSize(filePath, maxSizeBytes) {
  const { size } = await stat(filePath);
  if (size > maxSizeBytes) {
    throw new ApiError(
      'INVALID_INPUT',
      `${size} bytes exceed the limit of ${maxSizeBytes}`,
    );
  }
}

/** Parses a UTF-8 JSON file, with or without a byte order mark. */
export async function readJsonFile(filePath, maxSizeBytes) {
  await assertFileSize(filePath, maxSizeBytes);
  const content = await readFile(filePath);
  try {
    return JSON.parse(
      new TextDecoder('utf-8', { fatal: true }).decode(content),
    );
  } catch (error) {
    throw new ApiError('INVALID_INPUT', `Not JSON in UTF-8: ${error.message}`);
  }
}

export function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}
