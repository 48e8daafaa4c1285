import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../http/ApiError.js';
import { ignoreMissingFile } from '../media/storage.js';
import { isSystemName } from './fileNames.js';

/** True if `candidatePath` is `directory` or is below it. Both are absolute. */
export function isInside(candidatePath, directory) {
  return path.relative(directory, candidatePath).split(path.sep)[0] !== '..';
}

/** True if `directory` does not exist, or holds only system files. */
export async function isUnusedDirectory(directory) {
  const names = await readdir(directory).catch(ignoreMissingFile);
  return (names ?? []).every(isSystemName);
}

/** Yields the paths of the files below `root`/`directory`, relative to `root`. */
export async function* iterateFilePaths(root, directory) {
  const entries = await readdir(path.join(root, directory), {
    withFileTypes: true,
  }).catch(ignoreMissingFile);
  for (const entry of entries ?? []) {
    const entryPath = path.posix.join(directory, entry.name);
    const target = entry.isSymbolicLink()
      ? await stat(path.join(root, entryPath)).catch(ignoreMissingFile)
      : entry;
    if (target?.isDirectory()) {
      yield* iterateFilePaths(root, entryPath);
    } else {
      yield entryPath;
    }
  }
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
