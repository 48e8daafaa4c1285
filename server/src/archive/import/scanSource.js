import { readdir, realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../../SetupError.js';
import { isSidecarName, isSystemName } from '../fileNames.js';
import { isInside } from '../files.js';
import { describeReadError } from './skipReason.js';

// Puts scan2.jpg before scan10.jpg.
const { compare: compareNames } = new Intl.Collator('en', { numeric: true });

/**
 * Returns the sorted `{ mediaNames, sidecarNames, directoryNames }` of
 * `directory`, and calls `skip(path, reason)` for every other entry.
 */
export async function listEntries(directory, skip) {
  const entries = await readdir(directory, { withFileTypes: true });
  const names = { mediaNames: [], sidecarNames: [], directoryNames: [] };
  for (const entry of entries.sort((a, b) => compareNames(a.name, b.name))) {
    const { name } = entry;
    const entryPath = path.join(directory, name);
    const target = entry.isSymbolicLink()
      ? await stat(entryPath).catch(() => null)
      : entry;
    if (isSystemName(name)) {
      skip(entryPath, 'Hidden, system or cache data');
    } else if (!target) {
      skip(entryPath, 'A broken symbolic link');
    } else if (target.isDirectory()) {
      names.directoryNames.push(name);
    } else if (!target.isFile()) {
      skip(entryPath, 'Not a regular file');
    } else {
      names[isSidecarName(name) ? 'sidecarNames' : 'mediaNames'].push(name);
    }
  }
  return names;
}

async function resolveRoot(root, dataDirectory) {
  let realRoot;
  try {
    await readdir(root);
    realRoot = await realpath(root);
  } catch (error) {
    throw new SetupError(
      `Cannot read the directory ${root} (${error.code}). Check the path, and that this user may read it.`,
    );
  }
  if (isInside(realRoot, dataDirectory)) {
    throw new SetupError(
      `${root} is inside DATA_DIR. Move the photos out of it, then import them.`,
    );
  }
  return realRoot;
}

/** Returns `{ directories, mediaCount }`: the directories below `root` with files. */
export async function scanSource({ config, signal, skip }, root) {
  const dataDirectory = await realpath(config.dataDirectory);
  const realRoot = await resolveRoot(root, dataDirectory);
  const visitedPaths = new Set([realRoot]);
  const source = { directories: [], mediaCount: 0 };

  function findSkipReason(directory, realPath) {
    const isLink =
      realPath !== path.join(realRoot, path.relative(root, directory));
    if (isInside(realPath, dataDirectory)) {
      return "The library's own DATA_DIR";
    }
    // A target inside the source is imported under its own name instead.
    const isRepeated =
      visitedPaths.has(realPath) ||
      isInside(realRoot, realPath) ||
      (isLink && isInside(realPath, realRoot));
    return isRepeated
      ? 'A link to a parent or to a directory that is imported'
      : null;
  }

  async function scanChild(directory) {
    const realPath = await realpath(directory);
    const reason = findSkipReason(directory, realPath);
    if (reason) {
      skip(directory, reason);
    } else {
      visitedPaths.add(realPath);
      await scanDirectory(directory);
    }
  }

  async function scanDirectory(directory) {
    const names = await listEntries(directory, skip);
    source.mediaCount += names.mediaNames.length;
    if (names.mediaNames.length + names.sidecarNames.length > 0) {
      source.directories.push(directory);
    }
    for (const name of names.directoryNames) {
      if (signal.aborted) {
        return;
      }
      const child = path.join(directory, name);
      await scanChild(child).catch(error =>
        skip(child, describeReadError(error)),
      );
    }
  }

  await scanDirectory(root);
  return source;
}
