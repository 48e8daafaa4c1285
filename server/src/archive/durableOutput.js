import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { flushToDisk } from '../media/storage.js';

const PARTIAL_SUFFIX = '.partial';

/** Creates `directory` for its owner only, since it will hold private photos. */
function createPrivateDirectory(directory) {
  return mkdir(directory, { recursive: true, mode: 0o700 });
}

/**
 * Calls `write(partialPath)`, so that `targetPath` is never seen incomplete.
 * The file survives a power failure once the caller has flushed its directory.
 */
export async function writeAtomically(targetPath, write) {
  const partialPath = targetPath + PARTIAL_SUFFIX;
  // A leftover copy of a read-only file cannot be overwritten.
  await rm(partialPath, { force: true });
  try {
    await write(partialPath);
    await flushToDisk(partialPath);
    await rename(partialPath, targetPath);
  } catch (error) {
    await rm(partialPath, { force: true });
    throw error;
  }
}

/** Creates and flushes each directory below `root` once, not once for each file. */
export function createOutputTree(root) {
  const directories = new Set([path.resolve(root)]);

  return {
    async createParentDirectory(filePath) {
      let directory = path.resolve(filePath, '..');
      if (!directories.has(directory)) {
        await createPrivateDirectory(directory);
      }
      // A new directory is itself an entry of its parent.
      while (!directories.has(directory)) {
        directories.add(directory);
        directory = path.dirname(directory);
      }
    },

    async flushDirectories() {
      for (const directory of directories) {
        await flushToDisk(directory);
      }
    },
  };
}

/** Creates the root of an output tree, so that it survives a power failure. */
export async function createOutputRoot(root) {
  const firstCreatedDirectory = await createPrivateDirectory(root);
  if (firstCreatedDirectory) {
    const ancestors = createOutputTree(path.dirname(firstCreatedDirectory));
    await ancestors.createParentDirectory(root);
    await ancestors.flushDirectories();
  }
}
