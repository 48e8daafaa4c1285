import { readdir, realpath, rm } from 'node:fs/promises';
import path from 'node:path';
import {
  readLibraryMarker,
  writeLibraryMarker,
} from '../../settings/libraryMarker.js';
import { SetupError } from '../../SetupError.js';
import { createOutputRoot } from '../durableOutput.js';
import { foldName } from '../fileNames.js';
import { isInside, isUnusedDirectory, iterateFilePaths } from '../files.js';
import { ORIGINALS_DIRECTORY } from '../originals.js';
import { SNAPSHOTS_DIRECTORY } from './backupManifest.js';
import { iterateChecksums } from './checksumList.js';

/** Claims an unused `directory` for `libraryId`, and refuses any other's. */
export async function prepareBackupDirectory(config, directory, libraryId) {
  await createOutputRoot(directory);
  const dataDirectory = await realpath(config.dataDirectory);
  if (isInside(await realpath(directory), dataDirectory)) {
    throw new SetupError(
      `${directory} is inside DATA_DIR. Pass a directory on another disk.`,
    );
  }
  const markerId = await readLibraryMarker(directory);
  if (markerId && markerId !== libraryId) {
    throw new SetupError(
      `${directory} belongs to library ${markerId}, and this is library ${libraryId}. Pass a new directory.`,
    );
  }
  if (!markerId) {
    if (!(await isUnusedDirectory(directory))) {
      throw new SetupError(
        `${directory} is neither empty nor a backup. Pass a new directory.`,
      );
    }
    await writeLibraryMarker(directory, libraryId);
  }
}

export async function deleteOtherSnapshots(directory, snapshotName) {
  const snapshotsPath = path.join(directory, SNAPSHOTS_DIRECTORY);
  for (const name of await readdir(snapshotsPath)) {
    if (name !== snapshotName) {
      await rm(path.join(snapshotsPath, name), { recursive: true });
    }
  }
}

/** Deletes the files that the checksum list lacks, and returns their count. */
export async function pruneOriginals(directory, checksumsPath) {
  const keptKeys = new Set();
  for await (const { originalPath } of iterateChecksums(checksumsPath)) {
    keptKeys.add(foldName(originalPath));
  }
  let prunedCount = 0;
  for await (const filePath of iterateFilePaths(
    directory,
    ORIGINALS_DIRECTORY,
  )) {
    if (!keptKeys.has(foldName(filePath))) {
      await rm(path.join(directory, filePath), { force: true });
      prunedCount += 1;
    }
  }
  return prunedCount;
}
